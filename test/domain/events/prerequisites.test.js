/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { findMissingPrerequisites } from "../../../domain/events/prerequisites";
import {
  buildCheckride,
  buildDocument,
  buildEndorsement,
  buildKnowledgeTest,
  buildStudent,
  buildStudentRecords,
} from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

function buildTestEndorsement(code, overrides) {
  return buildEndorsement({ code, rating: "private", issuedAt: "2027-01-04", ...overrides });
}

/** Starts from a private applicant with everything on file. An override of null removes that record. */
function findMissing(overrides) {
  const { student, medical, knowledgeTest, attempts, checkride, ...endorsements } = {
    student: buildStudent(),
    medical: buildDocument({ type: "medical", expiresAt: "2030-01-31" }),
    knowledgeTest: buildKnowledgeTest("2026-09-01"),
    attempts: [],
    checkride: buildCheckride("2027-01-25"),
    preparation: buildTestEndorsement("practicalTestPrerequisites"),
    recommendation: buildTestEndorsement("privatePracticalTest"),
    review: buildTestEndorsement("knowledgeTestDeficiencies"),
    ...overrides,
  };
  const studentRecords = buildStudentRecords({
    student,
    documents: [medical].filter(Boolean),
    events: [knowledgeTest, ...attempts, checkride].filter(Boolean),
    endorsements: Object.values(endorsements).filter(Boolean),
  });
  return findMissingPrerequisites(studentRecords, checkride);
}

const listMissingKinds = (overrides) => findMissing(overrides).map(({ kind }) => kind);

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("preparation trained on October 30 ends before a checkride on January 25", () => {
    const preparation = buildTestEndorsement("practicalTestPrerequisites", { issuedAt: "2026-10-30" });
    expect(findMissing({ preparation })).toMatchObject([
      { kind: "preparation", state: "expired", endDate: "2026-12-31" },
    ]);
  });

  test.each([
    ["2027-01-25", []],
    ["2027-01-24", ["medical"]],
    [null, ["medical"]],
  ])("with a medical that expires on %s, %j is missing", (expiresAt, expectedKinds) => {
    expect(listMissingKinds({ medical: buildDocument({ type: "medical", expiresAt }) })).toEqual(expectedKinds);
  });
});

test("nothing is missing when everything is on file", () => {
  expect(findMissing()).toEqual([]);
});

test.each(["medical", "knowledgeTest", "preparation", "recommendation", "review"])("reports a missing %s", (kind) => {
  expect(listMissingKinds({ [kind]: null })).toEqual([kind]);
});

test("a knowledge test that ends before the checkride is expired", () => {
  expect(findMissing({ knowledgeTest: buildKnowledgeTest("2024-12-10") })).toMatchObject([
    { kind: "knowledgeTest", endDate: "2026-12-31" },
  ]);
});

test("private records meet no instrument requirement but the medical", () => {
  const missingLabels = findMissing({ checkride: buildCheckride("2027-01-25", { rating: "instrument" }) }).map(
    ({ label }) => label,
  );
  expect(missingLabels).toEqual([
    "Instrument Rating knowledge test",
    "Checkride preparation",
    "Recommendation",
    "Review of missed questions",
  ]);
});

test.each([
  ["void", { voidedAt: "2027-01-05T12:00:00.000Z" }],
  ["dated after the checkride", { issuedAt: "2027-01-26" }],
])("a recommendation that is %s does not count", (_, overrides) => {
  expect(listMissingKinds({ recommendation: buildTestEndorsement("privatePracticalTest", overrides) })).toEqual([
    "recommendation",
  ]);
});

test("preparation without a stored rating counts for the rating that it names", () => {
  const values = { certificateSought: "private pilot airplane single engine land" };
  expect(
    findMissing({ preparation: buildTestEndorsement("practicalTestPrerequisites", { rating: null, values }) }),
  ).toEqual([]);
});

test("a student marked No medical required needs none", () => {
  expect(findMissing({ medical: null, student: buildStudent({ isMedicalRequired: false }) })).toEqual([]);
});

test("a sport checkride needs no medical", () => {
  expect(
    listMissingKinds({ medical: null, checkride: buildCheckride("2027-01-25", { rating: "sport" }) }),
  ).not.toContain("medical");
});

test("an added class needs no knowledge test or review", () => {
  const checkride = buildCheckride("2027-01-25", { rating: "additionalCategoryClass" });
  expect(listMissingKinds({ checkride })).toEqual(["preparation", "recommendation"]);
});

test("a flight instructor checkride needs two knowledge tests", () => {
  const knowledgeTest = buildKnowledgeTest("2026-09-01", { rating: "flightInstructor" });
  const checkride = buildCheckride("2027-01-25", { rating: "flightInstructor" });
  expect(listMissingKinds({ knowledgeTest, checkride })).toContain("knowledgeTest");
});

describe("the review of missed questions", () => {
  test.each([
    [100, []],
    [null, ["review"]],
  ])("with a score of %s, %j is missing", (score, expectedKinds) => {
    expect(listMissingKinds({ review: null, knowledgeTest: buildKnowledgeTest("2026-09-01", { score }) })).toEqual(
      expectedKinds,
    );
  });

  test("does not cover a test taken after it", () => {
    expect(listMissingKinds({ knowledgeTest: buildKnowledgeTest("2027-01-10") })).toEqual(["review"]);
  });

  test("is covered by A.44", () => {
    const instrument = { rating: "instrument" };
    const missing = findMissing({
      checkride: buildCheckride("2027-01-25", instrument),
      knowledgeTest: buildKnowledgeTest("2026-09-01", instrument),
      preparation: buildTestEndorsement("instrumentPracticalTestPrerequisites", instrument),
      recommendation: buildTestEndorsement("instrumentPracticalTest", instrument),
    });
    expect(missing).toEqual([]);
  });
});

describe("the retest endorsement", () => {
  const buildAttempt = (date, result) => buildCheckride(date, { result });

  test.each([
    ["fail", ["retest"]],
    ["discontinued", []],
  ])("after the result %s, %j is missing", (result, expectedKinds) => {
    expect(listMissingKinds({ attempts: [buildAttempt("2027-01-10", result)] })).toEqual(expectedKinds);
  });

  test("counts when it follows the failure", () => {
    const retest = buildTestEndorsement("retest", { issuedAt: "2027-01-12" });
    expect(findMissing({ retest, attempts: [buildAttempt("2027-01-10", "fail")] })).toEqual([]);
  });

  test("counts on the day of a first failure, whatever time the event has", () => {
    const retest = buildTestEndorsement("retest", { issuedAt: "2027-01-10", createdAt: "2027-01-10T15:10:00.000Z" });
    const attempt = buildCheckride("2027-01-10", { result: "fail", at: "2027-01-10T16:00:00.000Z" });
    expect(findMissing({ retest, attempts: [attempt] })).toEqual([]);
  });

  test("is needed again after a second failure", () => {
    const retest = buildTestEndorsement("retest", { issuedAt: "2027-01-12" });
    const attempts = [buildAttempt("2027-01-10", "fail"), buildAttempt("2027-01-15", "fail")];
    expect(listMissingKinds({ retest, attempts })).toEqual(["retest"]);
  });

  test("does not count when it is for the knowledge test", () => {
    const values = { testKind: "knowledge" };
    const retest = buildTestEndorsement("retest", { issuedAt: "2027-01-12", values });
    expect(listMissingKinds({ retest, attempts: [buildAttempt("2027-01-10", "fail")] })).toEqual(["retest"]);
  });
});
