import { BUILT_IN_WORDINGS, BUILT_IN_WORDINGS_BY_CODE } from "../../../constants/wordings";
import { validateEvaluation } from "../../../domain/endorsements/validateDraft";
import { buildEvaluation } from "../../support/endorsementDrafts";

/** Evaluates a solo issued on 2027-03-01, whose 90 days end on 2027-05-30. */
function evaluateSolo(limitations, endDate) {
  const values = { makeModel: "Cessna 172", limitations };
  return buildEvaluation({ wordingId: "soloInitial", values, endDates: { soloInitial: endDate } });
}

const getExpiryDate = ({ entries }) => entries[0].endorsement.expiresAt;

test.each([
  ["Expires 4/1/27", "2027-04-01"],
  ["exp. 04-01-2027", "2027-04-01"],
  ["until Thursday, April 1st", "2027-04-01"],
  ["good thru 1 Apr", "2027-04-01"],
  ["void after 2027-04-01", "2027-04-01"],
  ["valid for 30 days", "2027-03-31"],
  ["valid for two weeks", "2027-03-15"],
  ["for two weeks", "2027-03-15"],
  ["day VFR, Two  Weeks only", "2027-03-15"],
  ["good for a month", "2027-04-01"],
  ["expires in forty-five (45) days", "2027-04-15"],
  ["limited to fourteen days", "2027-03-15"],
  ["30-day limit", "2027-03-31"],
  ["today only", "2027-03-01"],
])("the limitation %j ends a solo on %s", (limitations, expectedDate) => {
  const evaluation = evaluateSolo(limitations);
  expect([getExpiryDate(evaluation), validateEvaluation(evaluation)]).toEqual([expectedDate, {}]);
});

test.each([
  "until sunset",
  "runway 7/25 only",
  "dual every 14 days",
  "dual if not flown for two weeks",
  "expires after 14 days without a flight",
  "limited to two days a week",
  "Monday through Friday",
  "valid for 90 days",
  "valid for six months",
])("the limitation %j leaves the 90 days", (limitations) => {
  const evaluation = evaluateSolo(limitations);
  expect([getExpiryDate(evaluation), validateEvaluation(evaluation)]).toEqual(["2027-05-30", {}]);
});

test.each(["until Friday", "through the end of the month", "expires 25/3/2027"])(
  "%j needs an end date",
  (limitations) => {
    expect(Object.keys(validateEvaluation(evaluateSolo(limitations)))).toEqual(["endDates.soloInitial"]);
  },
);

test("refuses an end date later than the text says", () => {
  expect(validateEvaluation(evaluateSolo("valid for two weeks", "2027-04-01"))).toEqual({
    "endDates.soloInitial": "This can’t be later than Mar 15, 2027.",
  });
});

test.each(["expires 2/1/27", "expires 12/20"])("refuses %j, which is before the issue date", (limitations) => {
  expect(Object.keys(validateEvaluation(evaluateSolo(limitations)))).toEqual(["textEdits.soloInitial"]);
});

test.each([
  "{instructorName}, Exp. {instructorCertExpiry}",
  "J. Reyes 1234567CFI Exp. 08-31-2028",
  "Shown a passport, expires 5/1/2030.",
  "Received training from Jan 5 through Feb 20.",
])("the date in %j is not a limit of the endorsement", (body) => {
  const ownWordings = [{ ...BUILT_IN_WORDINGS_BY_CODE.tailwheel, id: "own-wording", builtIn: false, body }];
  expect(buildEvaluation({ wordingId: "own-wording" }, { ownWordings }).entries[0].timeLimit).toBeNull();
});

test("no built-in text shortens its own period", () => {
  const entries = BUILT_IN_WORDINGS.flatMap(({ id }) => buildEvaluation({ wordingId: id }).entries);
  expect(entries.filter(({ endorsement, periodEnd }) => endorsement.expiresAt !== periodEnd)).toEqual([]);
});
