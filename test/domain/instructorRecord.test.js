import { toLocalInstant } from "../../domain/dates";
import { buildInstructorRecord } from "../../domain/instructorRecord/entries";
import { buildEndorsement, buildEvent, buildSigner, buildStudent, buildStudentRecords } from "../support/builders";

const VOIDED = { voidedAt: "2027-03-02T12:00:00.000Z" };
const SIGNED_BY_OTHER = { signer: buildSigner({ name: "Pat Lee", isOtherInstructor: true }) };

function buildRecommendation(monthDay, overrides) {
  return buildEndorsement({
    code: "privatePracticalTest",
    rating: "private",
    issuedAt: `2027-${monthDay}`,
    ...overrides,
  });
}

function buildRetest(monthDay, overrides) {
  return buildRecommendation(monthDay, { code: "retest", values: { testKind: "practical" }, ...overrides });
}

function buildAttempt(monthDay, result, { hour = 9, ...overrides } = {}) {
  const at = toLocalInstant(`2027-${monthDay}`, hour).toISOString();
  return buildEvent({ type: "checkride", rating: "private", at, result, ...overrides });
}

function buildRecord(endorsements, events = []) {
  return buildInstructorRecord([buildStudentRecords({ endorsements, events })]);
}

/** Returns the results of each test entry, oldest entry first. */
function listResults(endorsements, events) {
  const { testEntries } = buildRecord(endorsements, events);
  return testEntries.map(({ attempts }) => attempts.map(({ result }) => result)).reverse();
}

describe("entries", () => {
  test("lists solo endorsements by name and date, newest first", () => {
    const { soloEntries } = buildRecord([
      buildEndorsement(),
      buildEndorsement({ code: "soloRenewal", issuedAt: "2027-05-20" }),
    ]);
    expect(soloEntries).toMatchObject([
      { student: { lastName: "Okafor" }, issuedAt: "2027-05-20" },
      { student: { lastName: "Okafor" }, issuedAt: "2027-03-01" },
    ]);
  });

  test("includes an archived student", () => {
    const studentRecords = buildStudentRecords({
      student: buildStudent({ status: "archived" }),
      endorsements: [buildEndorsement()],
    });
    expect(buildInstructorRecord([studentRecords]).soloEntries).toHaveLength(1);
  });

  test("marks a void", () => {
    expect(buildRecord([buildEndorsement(VOIDED)]).soloEntries[0].isVoid).toBe(true);
  });

  test("omits endorsements signed by another instructor", () => {
    const endorsements = [buildEndorsement(SIGNED_BY_OTHER), buildRecommendation("03-01", SIGNED_BY_OTHER)];
    expect(buildRecord(endorsements)).toEqual({ soloEntries: [], testEntries: [] });
  });

  test("omits an endorsement that is neither for solo nor for a test", () => {
    expect(buildRecord([buildEndorsement({ code: "tailwheel" })])).toEqual({ soloEntries: [], testEntries: [] });
  });

  test("lists a checkride bundle as one entry", () => {
    const codes = ["practicalTestPrerequisites", "knowledgeTestDeficiencies", "privatePracticalTest"];
    const { testEntries } = buildRecord(
      codes.map((code, index) => buildRecommendation("03-01", { code, id: `bundle-${index}` })),
    );
    expect(testEntries).toMatchObject([
      { title: "Practical test • Private Pilot", endorsements: codes.map((code) => ({ code })) },
    ]);
  });
});

describe("pairing of practical tests", () => {
  test.each([
    {
      name: "a retest gets the second attempt",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-15")],
      events: [buildAttempt("03-20", "pass"), buildAttempt("03-10", "fail")],
      expected: [["fail"], ["pass"]],
    },
    {
      name: "a discontinuance continues under the same endorsement",
      endorsements: [buildRecommendation("03-01")],
      events: [buildAttempt("03-10", "discontinued"), buildAttempt("03-20", "pass")],
      expected: [["discontinued", "pass"]],
    },
    {
      name: "a discontinued retest continues under the retest endorsement",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-12")],
      events: [buildAttempt("03-10", "fail"), buildAttempt("03-15", "discontinued"), buildAttempt("03-20", "pass")],
      expected: [["fail"], ["discontinued", "pass"]],
    },
    {
      name: "a retest signed on the day of the failure does not get that failure",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-10")],
      events: [buildAttempt("03-10", "fail")],
      expected: [["fail"], []],
    },
    {
      name: "a retest signed and failed on one day gets that failure",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-20")],
      events: [buildAttempt("03-10", "fail"), buildAttempt("03-20", "fail")],
      expected: [["fail"], ["fail"]],
    },
    {
      name: "a failure, its retest endorsement and the pass share one day",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-10")],
      events: [buildAttempt("03-10", "fail"), buildAttempt("03-10", "pass", { hour: 16 })],
      expected: [["fail"], ["pass"]],
    },
    {
      name: "a second retest is signed on the day of the second failure",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-12"), buildRetest("03-20")],
      events: [buildAttempt("03-10", "fail"), buildAttempt("03-20", "fail"), buildAttempt("03-25", "pending")],
      expected: [["fail"], ["fail"], ["pending"]],
    },
    {
      name: "a retest whose failure is not on file gets the pass alone",
      endorsements: [buildRecommendation("03-01"), buildRetest("03-15")],
      events: [buildAttempt("03-20", "pass")],
      expected: [[], ["pass"]],
    },
    {
      name: "an unused recommendation gives way to a later one",
      endorsements: [buildRecommendation("01-05"), buildRecommendation("04-01")],
      events: [buildAttempt("04-10", "pass")],
      expected: [[], ["pass"]],
    },
    {
      name: "another instructor's later recommendation gets the result",
      endorsements: [buildRecommendation("01-05"), buildRecommendation("04-01", SIGNED_BY_OTHER)],
      events: [buildAttempt("04-10", "pass")],
      expected: [[]],
    },
    {
      name: "a void gets no result",
      endorsements: [buildRecommendation("03-01"), buildRecommendation("03-02", VOIDED)],
      events: [buildAttempt("03-10", "pass")],
      expected: [["pass"], []],
    },
    {
      name: "an earlier test, another rating and another kind of test are ignored",
      endorsements: [buildRecommendation("03-01")],
      events: [
        buildAttempt("02-28", "fail", { hour: 23 }),
        buildAttempt("03-10", "pass", { rating: "instrument" }),
        buildAttempt("03-10", "pass", { type: "knowledgeTest" }),
      ],
      expected: [[]],
    },
  ])("$name", ({ endorsements, events, expected }) => {
    expect(listResults(endorsements, events)).toEqual(expected);
  });
});

describe("pairing of knowledge tests", () => {
  test("gives a knowledge retest the second knowledge test", () => {
    const endorsements = [
      buildRecommendation("03-01", { code: "privateKnowledgeTest" }),
      buildRetest("03-12", { values: { testKind: "knowledge" } }),
    ];
    const events = [
      buildAttempt("03-10", "fail", { type: "knowledgeTest" }),
      buildAttempt("03-20", "pass", { type: "knowledgeTest" }),
    ];
    expect(listResults(endorsements, events)).toEqual([["fail"], ["pass"]]);
  });

  test("gives each of a rating's two knowledge tests one attempt", () => {
    const rating = "flightInstructor";
    const endorsements = [
      buildRecommendation("03-01", { code: "instructorFundamentalsKnowledgeTest", rating }),
      buildRecommendation("03-02", { code: "instructorKnowledgeTest", rating }),
    ];
    expect(listResults(endorsements, [buildAttempt("03-10", "pass", { type: "knowledgeTest", rating })])).toEqual([
      ["pass"],
      [],
    ]);
  });
});
