import {
  changeDocumentType,
  changeExamValues,
  createDocumentFormSchema,
  toDocumentFormValues,
} from "../../../domain/documents/documentForm";

const EMPTY_MEDICAL = toDocumentFormValues({ type: "medical" });
const CALCULATED_MEDICAL = changeExamValues(EMPTY_MEDICAL, { examDate: "2027-01-12", expiryBasis: "under40" });
const schema = createDocumentFormSchema("2027-03-01");

describe("changeExamValues", () => {
  test("leaves expiresAt empty until the age is chosen", () => {
    expect(changeExamValues(EMPTY_MEDICAL, { examDate: "2027-01-12" }).expiresAt).toBeNull();
  });

  test("recalculates expiresAt when the age changes", () => {
    expect(changeExamValues(CALCULATED_MEDICAL, { expiryBasis: "atLeast40" }).expiresAt).toBe("2029-01-31");
  });

  test("clears a calculated expiresAt when BasicMed still lacks its course date", () => {
    expect(changeExamValues(CALCULATED_MEDICAL, { expiryBasis: "basicMed" }).expiresAt).toBeNull();
  });

  test("keeps an entered expiresAt while the inputs are incomplete", () => {
    const values = { ...EMPTY_MEDICAL, expiresAt: "2028-01-31" };
    expect(changeExamValues(values, { examDate: "2027-01-12" }).expiresAt).toBe("2028-01-31");
  });
});

describe("changeDocumentType", () => {
  test("does not pass a calculated date on to a student certificate", () => {
    expect(changeDocumentType(CALCULATED_MEDICAL, "studentPilotCert")).toEqual(
      toDocumentFormValues({ type: "studentPilotCert" }),
    );
  });

  test("keeps an entered date", () => {
    expect(changeDocumentType({ ...EMPTY_MEDICAL, expiresAt: "2027-06-01" }, "other").expiresAt).toBe("2027-06-01");
  });
});

describe("createDocumentFormSchema", () => {
  test.each([
    ["a medical with a date and no photo", { expiresAt: "2029-01-31" }],
    ["a medical with a photo and no date", { photoUri: "file:///photo.heic" }],
    ["a special issuance that ends early", { ...CALCULATED_MEDICAL, expiresAt: "2028-01-31" }],
    ["a student certificate without an expiry", { type: "studentPilotCert" }],
    ["a logbook page with a stored photo", { type: "logbookPage", imageId: "image-1" }],
  ])("accepts %s", (_, changes) => {
    expect(schema.isValidSync({ ...EMPTY_MEDICAL, ...changes })).toBe(true);
  });

  test.each([
    [{}, "Enter the date, or add a photo of the medical."],
    [{ type: "logbookPage" }, "Add a photo of the document."],
    [{ examDate: "2027-03-02", expiresAt: "2029-03-31" }, "The exam date can’t be in the future."],
    [{ courseDate: "2027-03-02", expiresAt: "2029-03-31" }, "The course date can’t be in the future."],
    [{ examDate: "2027-01-12", expiresAt: "2027-01-11" }, "This date is before the exam date."],
    [{ ...CALCULATED_MEDICAL, expiresAt: "2032-02-01" }, "The exam works out to Jan 31, 2032."],
    [{ expiresAt: "2032-04-01" }, "This medical can’t run past Mar 31, 2032."],
    [{ examDate: "2025-01-12", expiresAt: "2030-02-01" }, "This medical can’t run past Jan 31, 2030."],
  ])("rejects %j", (changes, expectedMessage) => {
    expect(() => schema.validateSync({ ...EMPTY_MEDICAL, ...changes })).toThrow(expectedMessage);
  });
});
