import {
  buildDocument,
  buildEndorsement,
  buildEvent,
  buildInstructor,
  buildItemProgress,
  buildSigner,
  buildStudent,
  buildTemplate,
  STUDENT_ID,
  TEMPLATE_ID,
} from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const SIGNATURE_ID = "signature-1";

async function setUpPdf(seed) {
  const { adapters, services } = await createTestServices({
    seed: { instructor: buildInstructor(), students: [buildStudent()], ...seed },
  });
  await services.media.importImage(SIGNATURE_ID, Uint8Array.of(1, 2, 3));
  return { adapters, pdf: services.pdf, getSharedHtml: () => adapters.share.sharedFiles.at(-1).text };
}

async function renderEndorsement(overrides, seed) {
  const endorsement = buildEndorsement(overrides);
  const { pdf, getSharedHtml } = await setUpPdf({ endorsements: [endorsement], ...seed });
  await pdf.shareEndorsementsPdf(STUDENT_ID, [endorsement.id]);
  return getSharedHtml();
}

describe("endorsement PDF", () => {
  test.each(["03-01-2027", "Jordan Reyes", "1234567CFI RE 08-31-2028", "Valid through May 30, 2027"])(
    "contains %s",
    async (expectedText) => {
      expect(await renderEndorsement()).toContain(expectedText);
    },
  );

  test("keeps a name with accents and an apostrophe whole", async () => {
    const students = [buildStudent({ firstName: "Zoë", lastName: "O'Neil-Nguyễn" })];
    expect(await renderEndorsement({}, { students })).toContain("Zoë O'Neil-Nguyễn");
  });

  test("names the signer as issued, not the current profile", async () => {
    expect(await renderEndorsement({}, { instructor: buildInstructor({ certNumber: "999CFI" }) })).not.toContain(
      "999CFI",
    );
  });

  test("prints the whole text around its bold values", async () => {
    const values = { makeModel: "Cessna 172", limitations: "day only" };
    const text = "Edited: may solo a Cessna 172, and only a Cessna 172.\nLimitations: day only.";
    const html = await renderEndorsement({ text, values });
    expect(html.replace(/<\/?b>/g, "")).toContain(text);
  });

  test("marks a void", async () => {
    expect(await renderEndorsement({ voidedAt: "2027-03-01T12:00:00.000Z" })).toContain(">VOID<");
  });

  test("gives a void no validity", async () => {
    expect(await renderEndorsement({ voidedAt: "2027-03-01T12:00:00.000Z" })).not.toContain("Valid through");
  });

  test("inlines the signature image", async () => {
    const html = await renderEndorsement({ signer: buildSigner({ signatureImageId: SIGNATURE_ID }) });
    expect(html).toContain('<img src="data:image/jpeg;base64,/9j/');
  });

  test.each([
    ["another instructor signed", { signer: buildSigner({ signatureImageId: SIGNATURE_ID, isOtherInstructor: true }) }],
    ["it is void", { signer: buildSigner({ signatureImageId: SIGNATURE_ID }), voidedAt: "2027-03-01T12:00:00.000Z" }],
    ["the image is on another device", { signer: buildSigner({ signatureImageId: "remote-image" }) }],
  ])("leaves the signature line blank when %s", async (_, overrides) => {
    expect(await renderEndorsement(overrides)).not.toContain("<img");
  });

  test("has a box for each requested endorsement only", async () => {
    const endorsements = ["preSoloKnowledge", "soloInitial", "tailwheel"].map((code) => buildEndorsement({ code }));
    const { pdf, getSharedHtml } = await setUpPdf({ endorsements });
    await pdf.shareEndorsementsPdf(STUDENT_ID, [endorsements[0].id, endorsements[1].id]);
    expect(getSharedHtml().match(/<article>/g)).toHaveLength(2);
  });

  test("rejects an unknown endorsement", async () => {
    const { pdf } = await setUpPdf();
    await expect(pdf.shareEndorsementsPdf(STUDENT_ID, ["unknown"])).rejects.toMatchObject({ code: "record/not-found" });
  });
});

describe("student record PDF", () => {
  const template = buildTemplate();
  const seed = {
    templates: [template],
    students: [buildStudent({ templateId: TEMPLATE_ID, email: "maya@example.com" })],
    itemProgress: [
      buildItemProgress(template.items[0], { completedAt: "2027-01-15", note: "Needs more right rudder" }),
      buildItemProgress({ id: "removed-item", title: "Spin awareness", category: "ground" }),
    ],
    endorsements: [buildEndorsement({ text: "Full endorsement text" })],
    events: [buildEvent({ type: "knowledgeTest", rating: "private", result: "pass", score: 88 })],
    documents: [buildDocument({ expiresAt: "2032-01-31" }), buildDocument()],
  };

  test.each([
    "maya@example.com",
    "10% • 1 of 10",
    "Jan 15, 2027",
    "Needs more right rudder",
    "Spin awareness",
    "Full endorsement text",
    "Score 88",
    "Valid through Jan 31, 2032",
    "No expiry entered",
  ])("contains %s", async (expectedText) => {
    const { pdf, getSharedHtml } = await setUpPdf(seed);
    await pdf.shareStudentRecordPdf(STUDENT_ID);
    expect(getSharedHtml()).toContain(expectedText);
  });

  test("says so when a student has no template", async () => {
    const { pdf, getSharedHtml } = await setUpPdf();
    await pdf.shareStudentRecordPdf(STUDENT_ID);
    expect(getSharedHtml()).toContain("No template assigned.");
  });
});

test("the instructor record PDF gives each test its result and date", async () => {
  const { pdf, getSharedHtml } = await setUpPdf({
    endorsements: [buildEndorsement({ code: "privatePracticalTest", rating: "private" })],
    events: [
      buildEvent({ type: "checkride", rating: "private", result: "pass", at: new Date(2027, 2, 10, 9).toISOString() }),
    ],
  });
  await pdf.shareInstructorRecordPdf();
  expect(getSharedHtml()).toMatch(/Maya Okafor.*Practical test • Private Pilot.*Pass.*Mar 10, 2027/);
});

describe.each([
  ["endorsement", (pdf) => pdf.shareEndorsementsPdf(STUDENT_ID, ["solo"])],
  ["student record", (pdf) => pdf.shareStudentRecordPdf(STUDENT_ID)],
  ["instructor record", (pdf) => pdf.shareInstructorRecordPdf()],
])("every PDF: %s", (_, sharePdf) => {
  const text = "</style><u>crosswind < 8 kt & dry";
  const template = buildTemplate({ name: text, itemCount: 1 });
  const item = { ...template.items[0], title: text, reference: text };
  const signer = buildSigner({ name: text, certNumber: text });
  const voidValues = { voidedAt: "2027-03-01T12:00:00.000Z", voidReason: text };
  const seed = {
    instructor: buildInstructor({ name: text, certNumber: text }),
    templates: [{ ...template, items: [item] }],
    students: [
      buildStudent({
        firstName: text,
        email: text,
        phone: text,
        certNumber: text,
        notes: text,
        templateId: TEMPLATE_ID,
      }),
    ],
    itemProgress: [buildItemProgress(item, { note: text })],
    endorsements: [
      buildEndorsement({ id: "solo", title: text, text, signer, values: { makeModel: text }, ...voidValues }),
    ],
    events: [buildEvent({ examiner: text, notes: text })],
  };

  test("keeps users' text as text", async () => {
    const { pdf, getSharedHtml } = await setUpPdf(seed);
    await sharePdf(pdf);
    expect(getSharedHtml()).toContain("&lt;u&gt;crosswind &lt; 8 kt &amp; dry");
    expect(getSharedHtml()).not.toContain("<u>");
  });

  test("gives two exports at one instant distinct file names", async () => {
    const { pdf, adapters } = await setUpPdf(seed);
    await sharePdf(pdf);
    await sharePdf(pdf);
    expect(new Set(adapters.share.sharedFiles.map(({ fileName }) => fileName)).size).toBe(2);
  });

  test("shares nothing when printing fails", async () => {
    const { pdf, adapters } = await setUpPdf(seed);
    adapters.printer.failNextPrint();
    await expect(sharePdf(pdf)).rejects.toThrow("print failure");
    expect(adapters.share.sharedFiles).toEqual([]);
  });
});
