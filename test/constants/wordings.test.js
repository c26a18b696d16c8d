import { PLACEHOLDERS } from "../../constants/placeholders";
import { BUILT_IN_WORDINGS, BUILT_IN_WORDINGS_BY_CODE, WORDING_CATEGORIES } from "../../constants/wordings";

function extractPlaceholderNames(body) {
  return [...body.matchAll(/\{(.*?)\}/g)].map((match) => match[1]);
}

describe("BUILT_IN_WORDINGS", () => {
  test("has 82 wordings", () => {
    expect(BUILT_IN_WORDINGS).toHaveLength(82);
  });

  test("has no duplicate code", () => {
    expect(Object.values(BUILT_IN_WORDINGS_BY_CODE)).toEqual(BUILT_IN_WORDINGS);
  });

  test("is sorted numerically by acNumber", () => {
    const acNumbers = BUILT_IN_WORDINGS.map((wording) => wording.acNumber);
    const collator = new Intl.Collator("en", { numeric: true });
    expect(acNumbers).toEqual([...acNumbers].sort(collator.compare));
  });

  test("adds id, builtIn and wordingCategory to a wording", () => {
    expect(BUILT_IN_WORDINGS_BY_CODE.soloInitial).toMatchObject({
      id: "soloInitial",
      builtIn: true,
      wordingCategory: "student",
    });
  });

  test("puts the first solo and its renewal in one supersessionGroup", () => {
    const { soloInitial, soloRenewal } = BUILT_IN_WORDINGS_BY_CODE;
    expect([soloInitial.supersessionGroup, soloRenewal.supersessionGroup]).toEqual(["soloFlight", "soloFlight"]);
  });

  test.each([
    ["soloInitial", 90, "days", "trainingDate"],
    ["soloRenewal", 90, "days", "trainingDate"],
    ["soloNight", 90, "days", "trainingDate"],
    ["soloClassBAirspace", 90, "days", "issueDate"],
    ["soloControlledAirspace", 90, "days", "trainingDate"],
    ["practicalTestPrerequisites", 2, "calendarMonths", "trainingDate"],
    ["flightReview", 24, "calendarMonths", "completionDate"],
    ["instrumentProficiencyCheck", 6, "calendarMonths", "completionDate"],
  ])("%s is valid for %i %s from %s", (code, periodCount, kind, anchorField) => {
    expect(BUILT_IN_WORDINGS_BY_CODE[code].validity).toMatchObject({ kind, periodCount, anchorField });
  });

  test.each([
    ["practicalTestPrerequisites", "2 calendar months"],
    ["soloNight", "{makeModel}"],
    ["soloCrossCountryFlight", "safely in the known conditions"],
    ["soloCrossCountryFlight", "limitations set by the student's instructor are met"],
    ["additionalCategoryClass", "competent in the knowledge areas"],
    ["additionalCategoryClass", "proficient in the areas of operation"],
  ])("%s states '%s', as its regulation requires", (code, expectedText) => {
    expect(BUILT_IN_WORDINGS_BY_CODE[code].body).toContain(expectedText);
  });
});

describe.each(BUILT_IN_WORDINGS)("$acNumber $code", ({ body, citations, validity, scopeFields, requiredGroups }) => {
  test("certifies the named student in the first person", () => {
    expect(body).toMatch(/^I certify that.*\{studentName\}/);
  });

  test("cites every section in citations", () => {
    const sections = citations.map((citation) => citation.replace(/^(\d+ CFR|SFAR 73) /, ""));
    expect(sections.filter((section) => !body.includes(section))).toEqual([]);
  });

  test("names only defined placeholders", () => {
    const names = [...extractPlaceholderNames(body), ...scopeFields];
    expect(names.filter((name) => !PLACEHOLDERS[name])).toEqual([]);
  });

  test("has a date anchorField exactly when it expires", () => {
    const hasDateAnchor = PLACEHOLDERS[validity.anchorField]?.inputType === "date";
    expect(hasDateAnchor).toBe(validity.kind !== "none");
  });

  test("requires only existing supersession groups", () => {
    const groups = BUILT_IN_WORDINGS.map((wording) => wording.supersessionGroup);
    expect(requiredGroups.filter((group) => !groups.includes(group))).toEqual([]);
  });

  test("has no indefinite article directly before a placeholder", () => {
    expect(body).not.toMatch(/\ban? \{/i);
  });

  test("has no gendered pronoun", () => {
    expect(body).not.toMatch(/\b(he|she|him|her|his|hers)\b/i);
  });
});

describe("WORDING_CATEGORIES", () => {
  const categoryValues = WORDING_CATEGORIES.map((category) => category.value);

  test("lists each wordingCategory once", () => {
    const expectedValues = new Set(BUILT_IN_WORDINGS.map((wording) => wording.wordingCategory));
    expect([...categoryValues].sort()).toEqual([...expectedValues].sort());
  });

  test("starts with the most used categories", () => {
    expect(categoryValues.slice(0, 4)).toEqual(["student", "private", "instrument", "commercial"]);
  });
});

describe("PLACEHOLDERS", () => {
  test.each(Object.keys(PLACEHOLDERS))("%s has a label, an inputType and an example", (name) => {
    expect(PLACEHOLDERS[name]).toMatchObject({
      label: expect.any(String),
      inputType: expect.stringMatching(/^(text|date)$/),
      example: expect.any(String),
    });
  });

  test("makes only limitations and documentNumber optional", () => {
    const optionalNames = Object.keys(PLACEHOLDERS).filter((name) => PLACEHOLDERS[name].emptyText);
    expect(optionalNames).toEqual(["limitations", "documentNumber"]);
  });
});
