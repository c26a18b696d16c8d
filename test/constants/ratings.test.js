import { PLACEHOLDERS } from "../../constants/placeholders";
import { formatRetestName, RATINGS, RATINGS_BY_ID } from "../../constants/ratings";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";

/** Returns the non-automatic placeholders of rating's default wordings that rating.defaultValues omits. */
function findNamesWithoutDefault(rating) {
  const codes = [
    ...rating.knowledgeTestCodes,
    rating.preparationCode,
    rating.recommendationCodes[0],
    "knowledgeTestDeficiencies",
  ];
  const text = codes.map((code) => BUILT_IN_WORDINGS_BY_CODE[code].body).join(" ");
  return Object.keys(PLACEHOLDERS).filter(
    (name) => text.includes(`{${name}}`) && !PLACEHOLDERS[name].isAutomatic && !rating.defaultValues[name],
  );
}

describe("RATINGS", () => {
  test("has no duplicate id", () => {
    expect(Object.values(RATINGS_BY_ID)).toEqual(RATINGS);
  });

  test.each([
    ["requiresMedical", ["sport", "sportInstructor"]],
    ["requiresKnowledgeTest", ["additionalCategoryClass", "typeRating"]],
  ])("%s is false only for %j", (field, expectedIds) => {
    expect(RATINGS.filter((rating) => !rating[field]).map((rating) => rating.id)).toEqual(expectedIds);
  });

  test("uses A.44 as the instrument rating's preparation", () => {
    expect(BUILT_IN_WORDINGS_BY_CODE[RATINGS_BY_ID.instrument.preparationCode].acNumber).toBe("A.44");
  });

  test.each([
    ["private", []],
    ["instrument", []],
    ["commercial", []],
    ["flightInstructor", []],
    ["instrumentInstructor", []],
    ["sport", []],
    ["recreational", []],
    ["sportInstructor", []],
    ["additionalCategoryClass", ["categoryClass", "pilotCertificateGrade", "pilotCertificateNumber"]],
    ["typeRating", ["typeRating"]],
  ])("%s has a default for every placeholder except %j", (id, expectedNames) => {
    expect(findNamesWithoutDefault(RATINGS_BY_ID[id])).toEqual(expectedNames);
  });
});

describe.each(RATINGS)("$id", (rating) => {
  test("has knowledgeTestCodes exactly when it requires a knowledge test", () => {
    expect(rating.knowledgeTestCodes.length > 0).toBe(rating.requiresKnowledgeTest);
  });

  test.each([
    ["knowledgeTestCodes", "knowledgeTest"],
    ["recommendationCodes", "practicalTest"],
  ])("%s names only %s wordings", (field, expectedCategory) => {
    const invalidCodes = rating[field].filter(
      (code) => BUILT_IN_WORDINGS_BY_CODE[code]?.retentionCategory !== expectedCategory,
    );
    expect(invalidCodes).toEqual([]);
  });

  test("preparationCode names a checkride prerequisites wording", () => {
    expect(BUILT_IN_WORDINGS_BY_CODE[rating.preparationCode].supersessionGroup).toBe("practicalTestPrerequisites");
  });

  test("defaultValues names only defined placeholders", () => {
    expect(Object.keys(rating.defaultValues).filter((name) => !PLACEHOLDERS[name])).toEqual([]);
  });
});

describe("formatRetestName", () => {
  test.each([
    ["knowledge", "pass the Private Pilot Airplane knowledge test."],
    ["practical", "pass the Private Pilot Airplane practical test."],
  ])("makes the retest wording name the %s test", (testType, expectedText) => {
    const testName = formatRetestName(RATINGS_BY_ID.private, testType);
    expect(BUILT_IN_WORDINGS_BY_CODE.retest.body.replace("{testName}", testName)).toContain(expectedText);
  });
});
