import { changeTest } from "../../../domain/endorsements/draft";
import { evaluateDraft } from "../../../domain/endorsements/evaluateDraft";
import { hasSameScope } from "../../../domain/status/scope";
import { buildEndorsement, buildEvent, buildTemplate } from "../../support/builders";
import { buildDraft, buildDraftContext, buildEvaluation } from "../../support/endorsementDrafts";

function listEndorsements(draft, context) {
  return buildEvaluation(draft, context).entries.map((entry) => entry.endorsement);
}

function listAcNumbers(draft, context) {
  return listEndorsements(draft, context).map((endorsement) => endorsement.acNumber);
}

test.each([
  ["firstSolo", null, ["A.3", "A.4", "A.6"]],
  ["soloRenewal", null, ["A.7"]],
  ["crossCountry", null, ["A.9", "A.10"]],
  ["knowledgeTest", "private", ["A.36"]],
  ["knowledgeTest", "flightInstructor", ["A.45", "A.46"]],
  ["checkride", "private", ["A.1", "A.2", "A.37"]],
  ["checkride", "instrument", ["A.44", "A.43"]],
  ["checkride", "additionalCategoryClass", ["A.1", "A.78"]],
  ["checkride", null, []],
  ["retest", "private", ["A.77"]],
])("the %s bundle for rating %s has %j", (bundleId, rating, expectedAcNumbers) => {
  expect(listAcNumbers({ bundleId, rating })).toEqual(expectedAcNumbers);
});

test("the checkride bundle uses the chosen type rating recommendation", () => {
  const draft = { bundleId: "checkride", rating: "typeRating", recommendationCode: "atpTypeRating" };
  expect(listAcNumbers(draft)).toEqual(["A.1", "A.81"]);
});

test("a bundle asks for a shared value once", () => {
  expect(buildEvaluation({ bundleId: "firstSolo" }).fieldNames).toEqual(["makeModel", "limitations", "trainingDate"]);
});

describe("omitting", () => {
  const FIRST_SOLO = { bundleId: "firstSolo", values: { makeModel: "cessna-172" } };

  test("omits a pre-solo test on file for that aircraft", () => {
    const endorsements = [buildEndorsement({ code: "preSoloKnowledge" })];
    expect(listAcNumbers(FIRST_SOLO, { endorsements })).toEqual(["A.4", "A.6"]);
  });

  test.each([
    ["for another aircraft", { values: { makeModel: "Cessna 172S" } }],
    ["void", { voidedAt: "2027-03-01T13:00:00.000Z" }],
    ["dated after the bundle", { issuedAt: "2027-03-02" }],
    ["past its end date", { issuedAt: "2027-01-01", expiresAt: "2027-02-28" }],
  ])("keeps a pre-solo test when the one on file is %s", (_, overrides) => {
    const endorsements = [buildEndorsement({ code: "preSoloKnowledge", ...overrides })];
    expect(listAcNumbers(FIRST_SOLO, { endorsements })).toContain("A.3");
  });

  test("asks for no field of an omitted wording", () => {
    const endorsements = [buildEndorsement({ code: "soloCrossCountryTraining" })];
    expect(buildEvaluation({ bundleId: "crossCountry" }, { endorsements }).fieldNames).not.toContain(
      "aircraftCategory",
    );
  });

  test("never omits a checkride endorsement", () => {
    const endorsements = [buildEndorsement({ code: "knowledgeTestDeficiencies", rating: "private" })];
    expect(listAcNumbers({ bundleId: "checkride", rating: "private" }, { endorsements })).toContain("A.2");
  });

  test("never omits a wording that is issued alone", () => {
    const endorsements = [buildEndorsement({ code: "preSoloKnowledge" })];
    expect(listAcNumbers({ wordingId: "preSoloKnowledge" }, { endorsements })).toEqual(["A.3"]);
  });
});

describe("rating", () => {
  const template = buildTemplate({ rating: "commercial" });

  test("is stored in every endorsement of a test bundle", () => {
    const endorsements = listEndorsements({ bundleId: "checkride", rating: "private" }, { template });
    expect(endorsements.map((endorsement) => endorsement.rating)).toEqual(["private", "private", "private"]);
  });

  test.each([
    ["practicalTestPrerequisites", "commercial"],
    ["homeStudyReview", "commercial"],
    ["privateKnowledgeTest", "private"],
    ["instrumentPracticalTestPrerequisites", "instrument"],
    ["instructorKnowledgeTest", null],
    ["soloInitial", null],
  ])("of %s, issued alone to a commercial student, defaults to %s", (wordingId, expectedRating) => {
    expect(listEndorsements({ wordingId }, { template })[0].rating).toBe(expectedRating);
  });

  test("replaces a typed test name when it changes", () => {
    const draft = buildDraft({ bundleId: "knowledgeTest", rating: "private", values: { testName: "Private Glider" } });
    const { values } = evaluateDraft(changeTest(draft, { rating: "commercial" }), buildDraftContext());
    expect(values.testName).toBe("Commercial Pilot Airplane");
  });

  test.each(["Instrument Airplane", "Instrument Helicopter"])("puts A.44 and A.1 for %s in one scope", (name) => {
    const [first] = listEndorsements({
      bundleId: "checkride",
      rating: "instrument",
      values: { instrumentRating: name },
    });
    const [second] = listEndorsements({
      wordingId: "practicalTestPrerequisites",
      rating: "instrument",
      values: { certificateSought: name },
    });
    expect(hasSameScope(first, second)).toBe(true);
  });
});

describe("retest", () => {
  test("stores and names the kind of test", () => {
    const [endorsement] = listEndorsements({
      wordingId: "retest",
      rating: "private",
      values: { testKind: "knowledge" },
    });
    expect(endorsement).toMatchObject({
      values: { testKind: "knowledge" },
      text: expect.stringContaining("the Private Pilot Airplane knowledge test."),
    });
  });

  test("defaults to the latest failed test", () => {
    const events = [
      buildEvent({ type: "knowledgeTest", rating: "private", result: "fail", at: "2026-05-01T12:00:00.000Z" }),
      buildEvent({ type: "checkride", rating: "instrument", result: "fail", at: "2027-02-20T12:00:00.000Z" }),
    ];
    expect(listEndorsements({ bundleId: "retest" }, { events })[0]).toMatchObject({
      rating: "instrument",
      values: { testKind: "practical" },
    });
  });
});
