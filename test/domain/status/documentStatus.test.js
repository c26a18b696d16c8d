import * as fc from "fast-check";
import { getDocumentStatuses } from "../../../domain/status/documentStatus";
import { buildDocument, buildStudent, buildStudentRecords } from "../../support/builders";

const TODAY = "2027-03-01";
const DISMISSED = { dismissedAt: "2027-02-20T12:00:00.000Z" };

function listStatusNames(documents, overrides) {
  const statuses = getDocumentStatuses(buildStudentRecords({ documents, ...overrides }), TODAY);
  return documents.map(({ id }) => statuses.get(id).status);
}

const buildMedical = (expiresAt, examDate = null) => buildDocument({ type: "medical", expiresAt, examDate });
const buildCertificate = (expiresAt) => buildDocument({ type: "studentPilotCert", expiresAt });

describe("medicals", () => {
  test.each([
    [null, "undated"],
    ["2027-02-28", "expired"],
    ["2027-03-01", "expiring"],
    ["2027-04-01", "current"],
  ])("one that expires on %s is %s", (expiresAt, expectedStatus) => {
    expect(listStatusNames([buildMedical(expiresAt)])).toEqual([expectedStatus]);
  });

  test("the latest exam governs even when it ends sooner", () => {
    const medicals = [buildMedical("2030-01-31", "2025-01-10"), buildMedical("2027-02-28", "2026-02-10")];
    expect(listStatusNames(medicals)).toEqual(["superseded", "expired"]);
  });

  test("the latest expiresAt governs when only one has an exam date", () => {
    const medicals = [buildMedical("2027-03-31", "2025-03-10"), buildMedical("2029-03-31")];
    expect(listStatusNames(medicals)).toEqual(["superseded", "current"]);
  });

  test("a new BasicMed course after the same exam governs", () => {
    const medicals = [buildMedical("2029-01-31", "2025-01-15"), buildMedical("2027-01-31", "2025-01-15")];
    expect(listStatusNames(medicals)).toEqual(["current", "superseded"]);
  });

  test.each([
    ["an old one", buildMedical("2025-03-31"), "superseded"],
    ["an undated one", buildMedical(null, "2027-02-01"), "undated"],
    ["one with a future exam", buildMedical("2032-04-30", "2027-04-10"), "notStarted"],
    ["a dismissed one", { ...buildMedical("2032-04-30"), ...DISMISSED }, "closed"],
  ])("adding %s does not silence the expiring medical", (_, addedMedical, expectedStatus) => {
    const medicals = [buildMedical("2027-03-31", "2025-03-10"), addedMedical];
    expect(listStatusNames(medicals)).toEqual(["expiring", expectedStatus]);
  });

  test("dismissing the latest does not raise the one that it replaced", () => {
    const medicals = [buildMedical("2025-01-31"), { ...buildMedical("2027-01-31"), ...DISMISSED }];
    expect(listStatusNames(medicals)).toEqual(["superseded", "closed"]);
  });

  test("an expired medical is closed when the student needs none", () => {
    const student = buildStudent({ isMedicalRequired: false });
    expect(listStatusNames([buildMedical("2027-01-31")], { student })).toEqual(["closed"]);
  });

  test("exactly one dated medical governs, in either order", () => {
    const medicalArbitrary = fc
      .tuple(
        fc.constantFrom("2026-01-31", "2028-01-31", "2030-01-31"),
        fc.constantFrom(null, "2024-01-05", "2025-01-05"),
      )
      .map(([expiresAt, examDate]) => buildMedical(expiresAt, examDate));
    const property = fc.property(fc.array(medicalArbitrary, { minLength: 1, maxLength: 5 }), (medicals) => {
      const statusNames = listStatusNames(medicals);
      expect(statusNames.filter((status) => status !== "superseded")).toHaveLength(1);
      expect(listStatusNames([...medicals].reverse()).reverse()).toEqual(statusNames);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("student certificates", () => {
  test("a temporary one expires", () => {
    expect(listStatusNames([buildCertificate("2027-02-01")])).toEqual(["expired"]);
  });

  test("a permanent one supersedes a temporary one", () => {
    expect(listStatusNames([buildCertificate(null), buildCertificate("2027-03-10")])).toEqual([
      "current",
      "superseded",
    ]);
  });

  test("a reissued temporary one supersedes the first", () => {
    const certificates = [buildCertificate("2027-02-01"), buildCertificate("2027-06-01")];
    expect(listStatusNames(certificates)).toEqual(["superseded", "current"]);
  });
});

test("other documents never supersede each other", () => {
  const documents = ["2027-02-01", "2028-02-01"].map((expiresAt) => buildDocument({ type: "other", expiresAt }));
  expect(listStatusNames(documents)).toEqual(["expired", "current"]);
});
