import { describeExpiryReason, describeIssue } from "../../../domain/endorsements/labels";
import { buildEvaluation } from "../../support/endorsementDrafts";

const TODAY = "2027-03-01";

test.each([
  [{ wordingId: "soloInitial" }, "90 days from Mar 1 • § 61.87(n)"],
  [{ wordingId: "flightReview" }, "24 calendar months from Mar 1 • § 61.56(c)"],
  [{ wordingId: "soloCrossCountryFlight" }, "One flight • § 61.93(c)(3)"],
  [{ wordingId: "robinsonR22Solo" }, "90 days from Mar 1 • SFAR 73 2(b)(3)"],
  [{ wordingId: "soloInitial", endDates: { soloInitial: "2027-04-01" } }, "Your end date, instead of May 30"],
  [{ wordingId: "tailwheel" }, null],
])("the reason for the end of %j is %j", (draft, expectedReason) => {
  expect(describeExpiryReason(buildEvaluation(draft).entries[0], TODAY)).toBe(expectedReason);
});

test("the confirmation of a future issue date names the training date that the period counts from", () => {
  expect(describeIssue(buildEvaluation({ bundleId: "firstSolo", issuedAt: "2027-03-20" }), TODAY)).toContain(
    "Starts Mar 20, 2027, and isn’t current until then. Valid through May 30, 2027. " +
      "The period counts from the training date, Mar 1, 2027.",
  );
});
