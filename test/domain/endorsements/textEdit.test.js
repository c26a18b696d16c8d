import { evaluateDraft } from "../../../domain/endorsements/evaluateDraft";
import { applyTextEdit } from "../../../domain/endorsements/textEdit";
import { findTextError } from "../../../domain/endorsements/validateDraft";
import { buildDraft, buildDraftContext } from "../../support/endorsementDrafts";

const SOLO_DRAFT = buildDraft({ wordingId: "soloInitial", values: { makeModel: "Cessna 172" } });
const NIGHT_DRAFT = buildDraft({ wordingId: "soloNight", values: { makeModel: "Cessna 172", airport: "KDVT" } });

function getEntry(draft) {
  return evaluateDraft(draft, buildDraftContext()).entries[0];
}

function replaceText(draft, pattern, replacement) {
  const entry = getEntry(draft);
  return applyTextEdit(draft, entry, entry.inputText.replace(pattern, replacement));
}

function setValues(draft, values) {
  return { ...draft, values: { ...draft.values, ...values } };
}

describe("changing a field after editing the text", () => {
  const editedDraft = replaceText(SOLO_DRAFT, /$/, " Call me before each flight.");

  test("keeps the edit", () => {
    expect(getEntry(setValues(editedDraft, { makeModel: "Piper PA-28" })).inputText).toMatch(/before each flight\.$/);
  });

  test("updates the value in the text", () => {
    expect(getEntry(setValues(editedDraft, { makeModel: "Piper PA-28" })).inputText).toContain("in the Piper PA-28.");
  });

  test("fills a blank that was empty during the edit", () => {
    const draft = replaceText(buildDraft({ wordingId: "soloInitial" }), "I certify", "I hereby certify");
    expect(getEntry(setValues(draft, { makeModel: "Piper PA-28" })).inputText).toContain("in the Piper PA-28.");
  });

  test("updates only its own occurrence of a value that other fields share", () => {
    const values = { departureAirport: "KDVT", destinationAirport: "KDVT", route: "KDVT-KCGZ-KDVT" };
    const draft = replaceText(buildDraft({ wordingId: "soloCrossCountryFlight", values }), /$/, " File a flight plan.");
    expect(getEntry(setValues(draft, { destinationAirport: "KCHD" })).inputText).toContain(
      "from KDVT to KCHD. Route: KDVT-KCGZ-KDVT.",
    );
  });
});

describe("typing inside a value", () => {
  function typeLimitations(characters) {
    const clearedDraft = replaceText(SOLO_DRAFT, /none\.$/, ".");
    return [...characters].reduce((draft, character) => replaceText(draft, /\.$/, `${character}.`), clearedDraft);
  }

  test("changes the field", () => {
    expect(getEntry(replaceText(SOLO_DRAFT, "172", "172S")).endorsement.values.makeModel).toBe("Cessna 172S");
  });

  test("fills the field one keystroke at a time", () => {
    expect(getEntry(typeLimitations("max. wind 10 kt")).endorsement.values.limitations).toBe("max. wind 10 kt");
  });

  test.each(["", "day "])("leaves %j in the input as typed", (characters) => {
    expect(getEntry(typeLimitations(characters)).inputText).toContain(`Limitations: ${characters}.`);
  });
});

describe("findTextError", () => {
  test.each([
    ["a date that differs from its field", "Mar 1, 2027", "Feb 1, 2027", /“Training date” says Mar 1, 2027/],
    ["a text without the aircraft", /fly the Cessna 172/, "fly any trainer", /“Make and model” says Cessna 172/],
    ["a bracketed blank", /$/, " Runway [number] only.", /Fill in or remove \[number\]/],
    ["an unknown token", /$/, " {runway}", /Fill in or remove \{runway\}/],
    ["a token without a field", /$/, " {route}", /Fill in or remove \{route\}/],
    ["an empty text", /.*/, " ", /Enter the wording/],
    ["an overlong text", /$/, " x".repeat(5_000), /10,000 characters/],
  ])("refuses %s", (_, pattern, replacement, expectedMessage) => {
    expect(findTextError(getEntry(replaceText(NIGHT_DRAFT, pattern, replacement)))).toMatch(expectedMessage);
  });

  test("accepts an edited date once its field matches", () => {
    const draft = setValues(replaceText(NIGHT_DRAFT, "Mar 1, 2027", "Feb 1, 2027"), { trainingDate: "2027-02-01" });
    expect(findTextError(getEntry(draft))).toBeNull();
  });

  test("accepts removing the sentence of an empty optional value", () => {
    expect(findTextError(getEntry(replaceText(SOLO_DRAFT, " Limitations: none.", "")))).toBeNull();
  });
});
