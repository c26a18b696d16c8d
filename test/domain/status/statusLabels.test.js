import { getEndorsementStatuses } from "../../../domain/status/endorsementStatus";
import { describeStatus, formatDaysLeft, getRequirementNote, getStatusChip } from "../../../domain/status/statusLabels";
import { buildEndorsement, buildStudentRecords } from "../../support/builders";

const solo = buildEndorsement({ issuedAt: "2027-03-01" });
const classB = buildEndorsement({ code: "soloClassBAirspace", issuedAt: "2027-05-04" });
const proficiencyCheck = buildEndorsement({ code: "instrumentProficiencyCheck" });
const studentRecords = buildStudentRecords({ endorsements: [solo, classB, proficiencyCheck] });

const getStatus = (endorsement, today) => getEndorsementStatuses(studentRecords, today).get(endorsement.id);

test.each([
  ["2027-02-20", "primary", "Starts Mar 1"],
  ["2027-03-02", "neutral", "May 30"],
  ["2027-05-30", "warning", "May 30"],
  ["2027-05-31", "error", "Expired May 30"],
  ["2028-01-01", "error", "Expired May 30, 2027"],
])("on %s the solo's chip is %s and reads %s", (today, tone, label) => {
  expect(getStatusChip(getStatus(solo, today), today)).toMatchObject({ tone, label });
});

test("an endorsement that outlasts its solo says that it depends on it", () => {
  expect(getRequirementNote(classB, getStatus(classB, "2027-05-18"))).toBe("Only while the solo is current");
});

test("the chip shows no date once the required solo has lapsed", () => {
  expect(getStatusChip(getStatus(classB, "2027-05-31"), "2027-05-31")).toMatchObject({
    tone: "warning",
    label: "Solo lapsed",
  });
});

test("an endorsement whose solo has lapsed says so and is not green", () => {
  expect(describeStatus(getStatus(classB, "2027-05-31"))).toMatchObject({
    tone: "warning",
    title: "Not in effect",
    detail: "The solo has lapsed",
  });
});

test("a solo without its pre-solo test is not green", () => {
  expect(describeStatus(getStatus(solo, "2027-03-02"))).toMatchObject({
    tone: "warning",
    detail: "No pre-solo test on file",
  });
});

test("a proficiency check gives its date as a lower bound", () => {
  expect(describeStatus(getStatus(proficiencyCheck, "2027-03-02")).title).toBe("Current through at least Sep 30, 2027");
});

test.each([
  ["void", [{ ...solo, voidedAt: "2027-05-10T12:00:00.000Z" }]],
  ["not started", [buildEndorsement({ issuedAt: "2027-06-01" })]],
  ["absent", []],
])("the chip shows no date while the required solo is %s", (_, solos) => {
  const statuses = getEndorsementStatuses(buildStudentRecords({ endorsements: [...solos, classB] }), "2027-05-18");
  expect(getStatusChip(statuses.get(classB.id), "2027-05-18")).toMatchObject({ tone: "warning", label: "No solo" });
});

test.each([
  [731, "731 days left"],
  [1719, "Over 4 years left"],
])("%i remaining days read %j", (daysLeft, expectedText) => {
  expect(formatDaysLeft(daysLeft)).toBe(expectedText);
});
