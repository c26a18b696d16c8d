import { PLACEHOLDERS } from "../../../constants/placeholders";
import { BUILT_IN_WORDINGS } from "../../../constants/wordings";
import { restoreTokens } from "../../../domain/endorsements/locateValues";
import { listWordingRatings } from "../../../domain/endorsements/ratings";
import { validateEvaluation } from "../../../domain/endorsements/validateDraft";
import { buildEvaluation } from "../../support/endorsementDrafts";

const ALL_VALUES = Object.fromEntries(Object.entries(PLACEHOLDERS).map(([name, { example }]) => [name, example]));
const REQUIRED_VALUES = { ...ALL_VALUES, limitations: "", documentNumber: "" };
const RENDERING_DEFECT = /[{}[\]]|undefined|null|\d{4}-\d{2}-\d{2}| {2}| [.,]|\.\.|\b(\w+) \1\b/;

function evaluateWording(wording, values) {
  const rating = listWordingRatings(wording)[0]?.id;
  return buildEvaluation({ wordingId: wording.id, rating, values: { ...values, testKind: "practical" } });
}

describe.each(BUILT_IN_WORDINGS)("$acNumber $code", (wording) => {
  test.each([
    ["filled", ALL_VALUES],
    ["empty", REQUIRED_VALUES],
  ])("renders with no placeholder left when optional values are %s", (_, values) => {
    expect(evaluateWording(wording, values).entries[0].endorsement.text).not.toMatch(RENDERING_DEFECT);
  });

  test("can be issued once its required fields are filled", () => {
    expect(validateEvaluation(evaluateWording(wording, REQUIRED_VALUES))).toEqual({});
  });

  test("gives its body back from its rendered text", () => {
    const { text, values } = evaluateWording(wording, ALL_VALUES).entries[0].endorsement;
    expect(restoreTokens(text, wording.body, values)).toBe(wording.body);
  });
});
