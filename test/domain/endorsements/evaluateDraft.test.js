import * as fc from "fast-check";
import { addDaysToDate } from "../../../domain/dates";
import { buildEndorsement, buildInstructor, buildStudent } from "../../support/builders";
import { buildEvaluation } from "../../support/endorsementDrafts";

const SOLO = { wordingId: "soloInitial", values: { makeModel: "Cessna 172" } };

function getEndorsement(draft, context) {
  return buildEvaluation(draft, context).entries[0].endorsement;
}

describe("dates", () => {
  test.each([
    ["soloInitial", "2027-03-01", {}, "2027-05-30"],
    ["soloInitial", "2027-01-05", {}, "2027-04-05"],
    ["soloNight", "2027-03-11", { trainingDate: "2027-02-20" }, "2027-05-21"],
    ["practicalTestPrerequisites", "2026-11-20", { trainingDate: "2026-11-12" }, "2027-01-31"],
    ["soloCrossCountryFlight", "2027-03-01", { flightDate: "2027-03-13" }, "2027-03-13"],
    ["flightReview", "2027-02-10", {}, "2029-02-28"],
    ["preSoloKnowledge", "2027-03-01", {}, null],
  ])("%s issued on %s with %j is valid through %s", (wordingId, issuedAt, values, expectedDate) => {
    expect(getEndorsement({ wordingId, issuedAt, values }).expiresAt).toBe(expectedDate);
  });

  test("counts from today when the issue date is in the future", () => {
    expect(getEndorsement({ ...SOLO, issuedAt: "2027-03-20" })).toMatchObject({
      values: { trainingDate: "2027-03-01" },
      expiresAt: "2027-05-30",
    });
  });

  test("never counts from a training date after the issue date", () => {
    const draft = { ...SOLO, issuedAt: "2027-01-05", values: { trainingDate: "2027-02-20" } };
    expect(getEndorsement(draft).expiresAt).toBe("2027-04-05");
  });

  test("uses an earlier end date", () => {
    expect(getEndorsement({ ...SOLO, endDates: { soloInitial: "2027-04-01" } }).expiresAt).toBe("2027-04-01");
  });

  test("gives an end date to a wording that has none", () => {
    const draft = { wordingId: "tailwheel", endDates: { tailwheel: "2027-04-01" } };
    expect(getEndorsement(draft).expiresAt).toBe("2027-04-01");
  });

  test("ends a solo within 90 days of both its training and its issue, whatever the dates", () => {
    const date = fc.integer({ min: -400, max: 400 }).map((dayCount) => addDaysToDate("2027-03-01", dayCount));
    const property = fc.property(date, date, date, (issuedAt, trainingDate, endDate) => {
      const draft = { ...SOLO, issuedAt, values: { trainingDate }, endDates: { soloInitial: endDate } };
      const [expectedDate] = [addDaysToDate(issuedAt, 90), addDaysToDate(trainingDate, 90), endDate].sort();
      expect(getEndorsement(draft).expiresAt).toBe(expectedDate);
    });
    fc.assert(property, { seed: 61 });
  });
});

describe("values", () => {
  const cessnaSolo = buildEndorsement({ issuedAt: "2027-01-10", values: { limitations: "day VFR" } });
  const piperSolo = buildEndorsement({ issuedAt: "2027-02-10", values: { makeModel: "Piper PA-28" } });

  test("names the student in full", () => {
    const student = buildStudent({ middleName: "Adaeze" });
    expect(getEndorsement(SOLO, { student }).text).toContain("Maya Adaeze Okafor");
  });

  test("fills the pilot certificate number from the student", () => {
    const student = buildStudent({ certNumber: "7654321" });
    expect(getEndorsement({ wordingId: "flightReview" }, { student }).values.pilotCertificateNumber).toBe("7654321");
  });

  test("defaults to the student's last make and model", () => {
    const { values } = getEndorsement({ wordingId: "soloNight" }, { endorsements: [piperSolo, cessnaSolo] });
    expect(values.makeModel).toBe("Piper PA-28");
  });

  test("takes no default from a void endorsement", () => {
    const endorsements = [{ ...piperSolo, voidedAt: "2027-02-11T12:00:00.000Z" }, cessnaSolo];
    expect(getEndorsement({ wordingId: "soloNight" }, { endorsements }).values.makeModel).toBe("Cessna 172");
  });

  test("keeps the limitations of the solo that it supersedes", () => {
    const { values } = getEndorsement({ bundleId: "soloRenewal" }, { endorsements: [cessnaSolo] });
    expect(values.limitations).toBe("day VFR");
  });

  test("lets the instructor remove those limitations", () => {
    const draft = { bundleId: "soloRenewal", values: { limitations: "" } };
    expect(getEndorsement(draft, { endorsements: [cessnaSolo] }).text).toContain("Limitations: none.");
  });

  test.each([
    ["soloInitial", "makeModel", " Cessna\u00a0 172\u200b\n", "Cessna 172"],
    ["soloInitial", "limitations", "crosswind < 8 kt & dry. ", "crosswind < 8 kt & dry"],
    ["soloClassBAirspace", "airspace", "Phoenix Class B Airspace", "Phoenix Class B"],
  ])("%s gives the same endorsement for %s typed as %j and as %j", (wordingId, name, typedValue, cleanValue) => {
    expect(getEndorsement({ wordingId, values: { [name]: typedValue } })).toEqual(
      getEndorsement({ wordingId, values: { [name]: cleanValue } }),
    );
  });

  test("renders a value that looks like a token as text", () => {
    expect(getEndorsement({ ...SOLO, values: { limitations: "$& {makeModel}" } }).text).toContain("$& {makeModel}.");
  });

  test("collects a scope field that is not in the text", () => {
    expect(buildEvaluation({ wordingId: "instrumentProficiencyCheck" }).fieldNames).toContain("aircraftCategory");
  });
});

describe("signer", () => {
  const instructor = buildInstructor({ signatureImageId: "signature-1" });

  test("is a copy of the profile", () => {
    expect(getEndorsement(SOLO, { instructor }).signer).toEqual({
      name: "Jordan Reyes",
      certNumber: "1234567CFI",
      certExpiry: "2028-08-31",
      certExpiryKind: "recentExperience",
      signatureImageId: "signature-1",
      isOtherInstructor: false,
    });
  });

  test("has nothing of the profile when another instructor signed", () => {
    const otherInstructor = { name: "Sam Lee", certNumber: "", certExpiry: null, certExpiryKind: "none" };
    const { signer } = getEndorsement({ ...SOLO, isOtherInstructor: true, otherInstructor }, { instructor });
    expect(signer).toEqual({ ...otherInstructor, signatureImageId: null, isOtherInstructor: true });
  });
});

describe("renewal", () => {
  function renewEndorsement(endorsement) {
    return getEndorsement({ renewedEndorsementId: endorsement.id }, { endorsements: [endorsement] });
  }

  const firstSolo = buildEndorsement({ issuedAt: "2026-12-10", values: { limitations: "day VFR" } });

  test("of a first solo uses the additional 90-day wording", () => {
    expect(renewEndorsement(firstSolo).code).toBe("soloRenewal");
  });

  test("carries over make and model and limitations", () => {
    expect(renewEndorsement(firstSolo).values).toMatchObject({ makeModel: "Cessna 172", limitations: "day VFR" });
  });

  test("carries over no date", () => {
    expect(renewEndorsement(firstSolo)).toMatchObject({ issuedAt: "2027-03-01", expiresAt: "2027-05-30" });
  });

  test("rebuilds a deleted wording from the issued text, with the new date", () => {
    const endorsement = {
      ...firstSolo,
      code: "deleted-wording",
      wordingId: "deleted-wording",
      text: "Checked out in the Cessna 172 on Dec 10, 2026. Signed Dec 10, 2026.",
    };
    expect(renewEndorsement(endorsement).text).toBe(
      "Checked out in the Cessna 172 on Mar 1, 2027. Signed Mar 1, 2027.",
    );
  });
});
