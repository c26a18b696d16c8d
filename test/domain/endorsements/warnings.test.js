import { listRequirementWarnings } from "../../../domain/endorsements/warnings";
import { buildEndorsement, buildStudentRecords } from "../../support/builders";
import { buildEvaluation } from "../../support/endorsementDrafts";

function listWarnings(draft, endorsements = []) {
  return listRequirementWarnings(buildEvaluation(draft, { endorsements }), buildStudentRecords({ endorsements }));
}

test("names each required endorsement that is not on file", () => {
  expect(listWarnings({ wordingId: "soloInitial" })).toEqual([
    "Pre-solo knowledge test (A.3) isn’t on file.",
    "Pre-solo flight training (A.4) isn’t on file.",
  ]);
});

test.each(["firstSolo", "checkride"])("counts the endorsements of the %s bundle itself", (bundleId) => {
  expect(listWarnings({ bundleId, rating: "private" })).toEqual([]);
});

test("does not count a solo in another aircraft", () => {
  const draft = { wordingId: "soloNight", values: { makeModel: "Piper PA-28" } };
  expect(listWarnings(draft, [buildEndorsement()])).toEqual(["90-day solo (A.6 or A.7) isn’t on file."]);
});

test("checks the solo on the date of a planned flight", () => {
  const draft = { bundleId: "crossCountry", values: { flightDate: "2027-05-31" } };
  expect(listWarnings(draft, [buildEndorsement()])).toEqual([
    "90-day solo (A.6 or A.7) isn’t current on the flight date.",
  ]);
});
