import { getEndorsementStatuses } from "../../../domain/status/endorsementStatus";
import { canDismiss, getRenewal } from "../../../domain/status/renewal";
import { buildEndorsement, buildStudentRecords } from "../../support/builders";

const lapsedSolo = buildEndorsement({ issuedAt: "2026-01-01" });

function getStatus(endorsement, today) {
  return getEndorsementStatuses(buildStudentRecords({ endorsements: [lapsedSolo, endorsement] }), today).get(
    endorsement.id,
  );
}

test.each([
  ["an expired solo", true, { code: "soloRenewal" }, "2027-12-01"],
  ["a past proficiency check", true, { code: "instrumentProficiencyCheck" }, "2027-12-01"],
  ["a void solo", false, { voidedAt: "2027-03-01T12:00:00.000Z" }, "2027-03-01"],
  ["a single flight", false, { code: "soloCrossCountryFlight" }, "2027-03-01"],
  ["an endorsement without expiry", false, { code: "tailwheel" }, "2027-03-01"],
])("whether %s can be renewed is %s", (_, expected, overrides, today) => {
  const endorsement = buildEndorsement(overrides);
  expect(getRenewal("endorsement", endorsement, getStatus(endorsement, today)) !== null).toBe(expected);
});

test.each([
  ["soloRenewal", true],
  ["soloCrossCountryTraining", true],
  ["tailwheel", false],
])("after a lapsed solo, whether %s can be dismissed is %s", (code, expected) => {
  expect(canDismiss(getStatus(buildEndorsement({ code }), "2027-03-01"))).toBe(expected);
});
