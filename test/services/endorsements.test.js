import { buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { buildDraft } from "../support/endorsementDrafts";

const SOLO = { wordingId: "soloInitial", values: { makeModel: "Cessna 172" } };
const FIRST_SOLO = { bundleId: "firstSolo", values: { makeModel: "Cessna 172" } };

let adapters;
let services;

beforeEach(async () => {
  const seed = { instructor: buildInstructor(), students: [buildStudent({ templateId: "private-part61" })] };
  ({ adapters, services } = await createTestServices({ seed }));
});

function issueDraft(draft) {
  return services.endorsements.issueEndorsements(STUDENT_ID, buildDraft(draft));
}

function getRecords() {
  return services.store.getStudentRecords(STUDENT_ID);
}

function updateRecord(recordType, record, changes) {
  return services.store.edit((transaction) => transaction.update(recordType, record, changes));
}

function listCompletedCodes() {
  const { student, itemProgress } = getRecords();
  const completedIds = itemProgress.filter(({ complete }) => complete).map(({ templateItemId }) => templateItemId);
  const { items } = services.store.getTemplate(student.templateId);
  return items.filter(({ id }) => completedIds.includes(id)).map((item) => item.endorsementCode);
}

describe("issueEndorsements", () => {
  test("stores the expiry that it computes", async () => {
    await issueDraft(SOLO);
    expect(getRecords().endorsements).toMatchObject([{ issuedAt: "2027-03-01", expiresAt: "2027-05-30" }]);
  });

  test.each([{ text: "Edited" }, { expiresAt: "2028-01-01" }])("locks the record against %j", async (changes) => {
    const [endorsement] = await issueDraft(SOLO);
    await expect(updateRecord("endorsement", endorsement, changes)).rejects.toMatchObject({ code: "record/locked" });
  });

  test("keeps the signer when the profile changes", async () => {
    await issueDraft(SOLO);
    await updateRecord("instructor", buildInstructor(), { certExpiry: "2030-08-31" });
    expect(getRecords().endorsements[0].signer.certExpiry).toBe("2028-08-31");
  });

  test("issues none of a bundle when one is invalid", async () => {
    const draft = { ...FIRST_SOLO, endDates: { soloInitial: "2027-12-31" } };
    await expect(issueDraft(draft)).rejects.toMatchObject({ code: "endorsement/invalid" });
    expect(getRecords().endorsements).toEqual([]);
  });

  test("changes nothing when the write fails", async () => {
    adapters.storage.failNextWrite();
    await expect(issueDraft(FIRST_SOLO)).rejects.toMatchObject({ code: "storage/write-failed" });
    expect(getRecords()).toMatchObject({ endorsements: [], itemProgress: [] });
  });

  test("refuses a wording that does not exist", async () => {
    await expect(issueDraft({ wordingId: "deleted-wording" })).rejects.toMatchObject({ code: "record/not-found" });
  });

  test("orders a second endorsement after the first when the clock was set back", async () => {
    const [first] = await issueDraft(SOLO);
    adapters.clock.advanceTime(-60_000);
    const [second] = await issueDraft(SOLO);
    expect(Date.parse(second.createdAt)).toBeGreaterThan(Date.parse(first.createdAt));
  });

  test("issues to a student without a template", async () => {
    await updateRecord("student", buildStudent(), { templateId: null });
    expect(await issueDraft(FIRST_SOLO)).toHaveLength(3);
  });
});

describe("the checklist", () => {
  test("has the items of a bundle complete", async () => {
    await issueDraft(FIRST_SOLO);
    expect(listCompletedCodes()).toEqual(["preSoloKnowledge", "preSoloFlightTraining", "soloInitial"]);
  });

  test("keeps the date of an item that was already complete", async () => {
    await issueDraft({ ...SOLO, issuedAt: "2027-02-01" });
    await issueDraft(SOLO);
    expect(getRecords().itemProgress).toMatchObject([{ completedAt: "2027-02-01" }]);
  });

  test("is unchanged by endorsements for another rating", async () => {
    await issueDraft({ bundleId: "checkride", rating: "commercial" });
    expect(listCompletedCodes()).toEqual([]);
  });

  test("has the review of missed questions complete after A.44", async () => {
    await updateRecord("student", buildStudent(), { templateId: "instrument" });
    await issueDraft({ wordingId: "instrumentPracticalTestPrerequisites" });
    expect(listCompletedCodes()).toContain("knowledgeTestDeficiencies");
  });
});

describe("voidEndorsement", () => {
  test("keeps the record, with the time and reason", async () => {
    const [endorsement] = await issueDraft(SOLO);
    await services.endorsements.voidEndorsement(endorsement, { reason: " Wrong  aircraft " });
    expect(getRecords().endorsements).toEqual([
      { ...endorsement, voidedAt: adapters.clock.getNow().toISOString(), voidReason: "Wrong aircraft" },
    ]);
  });

  test("keeps the first reason when called again", async () => {
    const [endorsement] = await issueDraft(SOLO);
    await services.endorsements.voidEndorsement(endorsement, { reason: "First" });
    await services.endorsements.voidEndorsement(endorsement, { reason: "Second" });
    expect(getRecords().endorsements[0].voidReason).toBe("First");
  });

  test.each([
    [true, []],
    [false, ["soloInitial"]],
  ])("with shouldReopenItems %s leaves %j complete", async (shouldReopenItems, expectedCodes) => {
    const [endorsement] = await issueDraft(SOLO);
    await services.endorsements.voidEndorsement(endorsement, { shouldReopenItems });
    expect(listCompletedCodes()).toEqual(expectedCodes);
  });

  test("does not reopen an item that another endorsement satisfies", async () => {
    const [endorsement] = await issueDraft(SOLO);
    await issueDraft(SOLO);
    await services.endorsements.voidEndorsement(endorsement, { shouldReopenItems: true });
    expect(listCompletedCodes()).toEqual(["soloInitial"]);
  });
});

describe("setDismissed", () => {
  test("changes nothing but dismissedAt", async () => {
    const [endorsement] = await issueDraft(SOLO);
    await services.endorsements.setDismissed(endorsement, true);
    expect(getRecords().endorsements).toEqual([{ ...endorsement, dismissedAt: expect.any(String) }]);
  });

  test("is reversible", async () => {
    const [endorsement] = await issueDraft(SOLO);
    await services.endorsements.setDismissed(endorsement, true);
    await services.endorsements.setDismissed(endorsement, false);
    expect(getRecords().endorsements).toEqual([endorsement]);
  });
});
