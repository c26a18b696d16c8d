import { getSoloChip, listSoloSummaries } from "../../../domain/status/soloSummary";
import { buildDocument, buildEndorsement, buildStudent, buildStudentRecords } from "../../support/builders";

const solo = buildEndorsement({ issuedAt: "2027-03-01" });

const listSummaries = (overrides) =>
  listSoloSummaries(buildStudentRecords({ endorsements: [solo], ...overrides }), "2027-05-18");
const getState = (kind, overrides) =>
  listSummaries(overrides)[0].requirements.find((requirement) => requirement.kind === kind).state;

test("lists one summary for each make and model", () => {
  const renewal = buildEndorsement({
    code: "soloRenewal",
    issuedAt: "2027-05-01",
    values: { makeModel: "cessna-172" },
  });
  const piperSolo = buildEndorsement({ issuedAt: "2027-05-02", values: { makeModel: "Piper PA-28" } });
  expect(listSummaries({ endorsements: [solo, renewal, piperSolo] })).toMatchObject([
    { endorsement: renewal },
    { endorsement: piperSolo },
  ]);
});

test("a future renewal does not extend the end date", () => {
  const futureRenewal = buildEndorsement({ code: "soloRenewal", issuedAt: "2027-06-05" });
  expect(listSummaries({ endorsements: [futureRenewal, solo] })).toMatchObject([
    { status: { expiresAt: "2027-05-30" }, futureRenewal },
  ]);
});

test("a closed solo has no summary", () => {
  expect(listSummaries({ student: buildStudent({ status: "certificated" }) })).toEqual([]);
});

test.each([
  ["for the aircraft", {}, "onFile"],
  ["for another aircraft", { values: { makeModel: "Piper PA-28" } }, "missing"],
  ["that is void", { voidedAt: "2027-03-02T12:00:00.000Z" }, "missing"],
  ["that has not started", { issuedAt: "2027-06-01" }, "missing"],
  ["past its end date", { expiresAt: "2027-04-01" }, "expired"],
])("reports a pre-solo test %s", (_, overrides, expectedState) => {
  const endorsements = [solo, buildEndorsement({ code: "preSoloKnowledge", ...overrides })];
  expect(getState("preSoloKnowledge", { endorsements })).toBe(expectedState);
});

test.each([
  ["2027-05-18", "onFile"],
  ["2027-05-17", "expired"],
  [null, "undated"],
])("a medical that expires on %s is %s", (expiresAt, expectedState) => {
  expect(getState("medical", { documents: [buildDocument({ type: "medical", expiresAt })] })).toBe(expectedState);
});

test("a student marked No medical required is not missing one", () => {
  expect(getState("medical", { student: buildStudent({ isMedicalRequired: false }) })).toBe("notRequired");
});

test("a student certificate without a date is on file", () => {
  expect(getState("studentPilotCert", { documents: [buildDocument({ type: "studentPilotCert" })] })).toBe("onFile");
});

test.each([
  ["2030-01-31", "success"],
  ["2027-01-31", "neutral"],
])("with a medical that expires on %s a current solo's chip is %s", (expiresAt, expectedTone) => {
  const endorsements = ["preSoloKnowledge", "preSoloFlightTraining", "soloInitial"].map((code) =>
    buildEndorsement({ code, issuedAt: "2027-05-01" }),
  );
  const documents = [buildDocument({ type: "medical", expiresAt }), buildDocument({ type: "studentPilotCert" })];
  const [summary] = listSummaries({ endorsements, documents });
  expect(getSoloChip(summary, "2027-05-18").tone).toBe(expectedTone);
});
