import { findRetentionRequirement } from "../../../domain/students/retention";
import {
  buildEndorsement,
  buildItemProgress,
  buildSigner,
  buildStudentRecords,
  buildTemplate,
} from "../../support/builders";

const TODAY = "2027-06-01";
const SOLO = buildEndorsement({ issuedAt: "2027-03-01" });
const TSA = buildEndorsement({ issuedAt: "2027-01-10", retentionCategory: "tsa" });

test("retains a solo endorsement for 3 years", () => {
  const requirement = findRetentionRequirement(buildStudentRecords({ endorsements: [SOLO] }), TODAY);
  expect(requirement).toEqual({ endorsementCount: 1, endDate: "2030-03-01", hasTsaRecord: false });
});

test("retains a TSA endorsement for 5 years", () => {
  const requirement = findRetentionRequirement(buildStudentRecords({ endorsements: [TSA] }), TODAY);
  expect(requirement).toEqual({ endorsementCount: 1, endDate: "2032-01-10", hasTsaRecord: true });
});

test("counts the TSA period from the last training", () => {
  const itemProgress = [buildItemProgress(buildTemplate().items[0], { completedAt: "2027-05-20" })];
  const studentRecords = buildStudentRecords({ endorsements: [TSA, SOLO], itemProgress });
  expect(findRetentionRequirement(studentRecords, TODAY).endDate).toBe("2032-05-20");
});

test("ends the requirement on the day after endDate", () => {
  const studentRecords = buildStudentRecords({ endorsements: [SOLO] });
  expect(findRetentionRequirement(studentRecords, "2030-03-01")).toMatchObject({ endDate: "2030-03-01" });
  expect(findRetentionRequirement(studentRecords, "2030-03-02")).toBeNull();
});

test.each([
  ["without a retention rule", { retentionCategory: null }],
  ["signed by another instructor", { signer: buildSigner({ isOtherInstructor: true }) }],
])("ignores an endorsement %s", (_, overrides) => {
  const studentRecords = buildStudentRecords({ endorsements: [buildEndorsement(overrides)] });
  expect(findRetentionRequirement(studentRecords, TODAY)).toBeNull();
});
