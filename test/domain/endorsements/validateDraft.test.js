import { validateEvaluation } from "../../../domain/endorsements/validateDraft";
import { buildInstructor } from "../../support/builders";
import { buildEvaluation } from "../../support/endorsementDrafts";

const OTHER_INSTRUCTOR = { name: "Sam Lee", certNumber: "", certExpiry: null, certExpiryKind: "expiration" };

function validateSolo({ values, ...draft } = {}, context) {
  const allValues = { makeModel: "Cessna 172", pilotCertificateNumber: "7654321", ...values };
  return validateEvaluation(
    buildEvaluation({ wordingId: "soloInitial", values: allValues, isIssueDateChosen: true, ...draft }, context),
  );
}

test.each([
  ["an empty required field", { values: { makeModel: " " } }, "values.makeModel"],
  ["a required field of punctuation", { values: { makeModel: "--" } }, "values.makeModel"],
  ["an overlong value", { values: { limitations: "x".repeat(1_001) } }, "values.limitations"],
  ["an invalid issue date", { issuedAt: "2027-02-30" }, "issuedAt"],
  [
    "training whose period ended before the issue date",
    { values: { trainingDate: "2026-11-30" } },
    "values.trainingDate",
  ],
  ["an end date after the period", { endDates: { soloInitial: "2027-05-31" } }, "endDates.soloInitial"],
  ["an end date before the issue date", { endDates: { soloInitial: "2027-02-28" } }, "endDates.soloInitial"],
  [
    "a flight before the issue date",
    { wordingId: "recreationalSupervisedSolo", values: { flightDate: "2027-02-28" } },
    "values.flightDate",
  ],
  ["a missing Robinson review date", { wordingId: "robinsonR22PilotInCommand" }, "values.expirationDate"],
  [
    "a Robinson review due after 12 calendar months",
    { wordingId: "robinsonR22PilotInCommand", values: { expirationDate: "2028-04-01" } },
    "values.expirationDate",
  ],
  ["a test endorsement without a rating", { wordingId: "homeStudyReview", values: { testName: "PAR" } }, "rating"],
  [
    "a retest without the kind of test",
    { wordingId: "retest", rating: "private", values: { trainingType: "ground" } },
    "values.testKind",
  ],
  [
    "another instructor's endorsement with the default issue date",
    { isOtherInstructor: true, otherInstructor: OTHER_INSTRUCTOR, isIssueDateChosen: false },
    "issuedAt",
  ],
  ["another instructor without a name", { isOtherInstructor: true }, "otherInstructor.name"],
  [
    "an issue date after the other instructor's date",
    { isOtherInstructor: true, otherInstructor: { ...OTHER_INSTRUCTOR, certExpiry: "2027-02-28" } },
    "otherInstructor.certExpiry",
  ],
])("refuses %s", (_, draft, expectedPath) => {
  expect(Object.keys(validateSolo(draft))).toEqual([expectedPath]);
});

test("accepts training exactly 90 days before the issue date", () => {
  expect(validateSolo({ values: { trainingDate: "2026-12-01" } })).toEqual({});
});

test.each([
  [{ name: "" }, "Add your name to sign endorsements."],
  [{ certNumber: " " }, "Add your certificate number to sign endorsements."],
  [{ name: "", certNumber: "" }, "Add your name and certificate number to sign endorsements."],
])("refuses the profile %j", (profile, expectedMessage) => {
  expect(validateSolo({}, { instructor: buildInstructor(profile) })).toEqual({ profile: expectedMessage });
});

describe("when recent experience ended on 2027-02-28", () => {
  const context = { instructor: buildInstructor({ certExpiry: "2027-02-28" }), today: "2027-03-04" };

  test("refuses an issue date of 2027-03-04", () => {
    expect(validateSolo({}, context)).toEqual({
      profile: "Your recent experience ended on Feb 28, 2027, before this issue date.",
    });
  });

  test.each(["2027-02-20", "2027-02-28"])("accepts an issue date of %s", (issuedAt) => {
    expect(validateSolo({ issuedAt }, context)).toEqual({});
  });

  test("accepts an endorsement that another instructor signed", () => {
    expect(validateSolo({ isOtherInstructor: true, otherInstructor: OTHER_INSTRUCTOR }, context)).toEqual({});
  });
});
