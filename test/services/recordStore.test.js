import {
  buildEndorsement,
  buildItemProgress,
  buildStudent,
  buildTemplate,
  STUDENT_ID,
  STUDENT_STORAGE_KEY,
} from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const OTHER_STUDENT = buildStudent({ id: "student-2", firstName: "Tom" });
const [FIRST_ITEM] = buildTemplate().items;

async function createStore(seed) {
  const { adapters, services } = await createTestServices({
    seed: { students: [buildStudent(), OTHER_STUDENT], ...seed },
  });
  const reloadStore = async () => (await createTestServices({ adapters })).services.store;
  return { store: services.store, storage: adapters.storage, reloadStore };
}

function updateStudent(store, changes) {
  return store.edit((transaction) => transaction.update("student", { id: STUDENT_ID }, changes));
}

describe("editing", () => {
  test("an edit survives a restart", async () => {
    const { store, reloadStore } = await createStore();
    await updateStudent(store, { notes: "Prefers mornings" });
    expect((await reloadStore()).getStudentRecords(STUDENT_ID).student.notes).toBe("Prefers mornings");
  });

  test("an edit writes one key", async () => {
    const { store, storage } = await createStore();
    const initialWriteCount = storage.getWriteCount();
    await updateStudent(store, { notes: "Prefers mornings" });
    expect(storage.getWriteCount()).toBe(initialWriteCount + 1);
  });

  test("an edit that changes nothing writes nothing", async () => {
    const { store, storage } = await createStore();
    const initialWriteCount = storage.getWriteCount();
    await updateStudent(store, { firstName: "Maya" });
    expect(storage.getWriteCount()).toBe(initialWriteCount);
  });

  test("an edit keeps the identity of other students' records", async () => {
    const { store } = await createStore();
    const otherRecords = store.getStudentRecords(OTHER_STUDENT.id);
    await updateStudent(store, { notes: "Prefers mornings" });
    expect(store.getStudentRecords(OTHER_STUDENT.id)).toBe(otherRecords);
  });

  test("concurrent edits are both stored", async () => {
    const { store, reloadStore } = await createStore();
    await Promise.all([updateStudent(store, { notes: "A" }), updateStudent(store, { phone: "555" })]);
    expect((await reloadStore()).getStudentRecords(STUDENT_ID).student).toMatchObject({ notes: "A", phone: "555" });
  });

  test.each([
    ["an invalid value", { status: "flying" }],
    ["an unknown field", { role: "admin" }],
  ])("rejects %s", async (_description, changes) => {
    const { store } = await createStore();
    await expect(updateStudent(store, changes)).rejects.toMatchObject({ code: "record/invalid" });
  });

  test.each([{ text: "Other text" }, { expiresAt: "2030-01-01" }, { locked: false }, { deleted: true }])(
    "rejects %j on a locked endorsement",
    async (changes) => {
      const endorsement = buildEndorsement();
      const { store } = await createStore({ endorsements: [endorsement] });
      const result = store.edit((transaction) => transaction.update("endorsement", endorsement, changes));
      await expect(result).rejects.toMatchObject({ code: "record/locked" });
    },
  );

  test("rejects a child of a deleted student", async () => {
    const { store } = await createStore();
    await updateStudent(store, { deleted: true });
    const result = store.edit((transaction) => transaction.create("itemProgress", buildItemProgress(FIRST_ITEM)));
    await expect(result).rejects.toMatchObject({ code: "record/not-found" });
  });

  test("measures the partition limit in bytes, not characters", async () => {
    const { store } = await createStore();
    const result = updateStudent(store, { notes: "飛".repeat(600_000) });
    await expect(result).rejects.toMatchObject({ code: "storage/partition-too-large" });
  });
});

describe("a failed write", () => {
  test("rejects and leaves the record unchanged", async () => {
    const { store, storage } = await createStore();
    storage.failNextWrite();
    await expect(updateStudent(store, { notes: "Unsaved" })).rejects.toMatchObject({ code: "storage/write-failed" });
    expect(store.getStudentRecords(STUDENT_ID).student.notes).toBe("");
  });

  test("does not block the next write", async () => {
    const { store, storage } = await createStore();
    storage.failNextWrite();
    await Promise.allSettled([updateStudent(store, { notes: "First" }), updateStudent(store, { notes: "Second" })]);
    expect(store.getStudentRecords(STUDENT_ID).student.notes).toBe("Second");
  });
});

describe.each(['{"formatVersion":1,"tab', "null", '{"formatVersion":1}'])("the corrupt partition %s", (corruptText) => {
  async function loadCorruptStore() {
    const { storage, reloadStore } = await createStore();
    storage.values.set(STUDENT_STORAGE_KEY, corruptText);
    return { storage, store: await reloadStore() };
  }

  test("does not stop the other partitions from loading", async () => {
    const { store } = await loadCorruptStore();
    expect(store.listStudentRecords().map(({ student }) => student.id)).toEqual([OTHER_STUDENT.id]);
  });

  test("is kept under another key", async () => {
    const { storage } = await loadCorruptStore();
    expect([...storage.values]).toContainEqual([expect.stringContaining("shirttail/quarantine/"), corruptText]);
  });

  test("is reported", async () => {
    const { store } = await loadCorruptStore();
    expect(store.getLoadProblems().quarantinedCount).toBe(1);
  });
});

describe("a partition with a newer formatVersion", () => {
  test.each([
    ["an edit", (store) => store.edit((transaction) => transaction.create("student", buildStudent()))],
    ["a restore", (store) => store.replaceAll({})],
  ])("is not overwritten by %s", async (_description, writeRecords) => {
    const { storage, reloadStore } = await createStore();
    storage.values.set(STUDENT_STORAGE_KEY, '{"formatVersion":2}');
    await expect(writeRecords(await reloadStore())).rejects.toMatchObject({ code: "storage/newer-format" });
    expect(storage.values.get(STUDENT_STORAGE_KEY)).toBe('{"formatVersion":2}');
  });
});

describe("purging", () => {
  async function createPurgedStore() {
    const itemProgress = [buildItemProgress(FIRST_ITEM, { note: "Maya flares late" })];
    const fixture = await createStore({ itemProgress, endorsements: [buildEndorsement()] });
    await updateStudent(fixture.store, { deleted: true });
    await fixture.store.edit((transaction) => transaction.purgeStudent(STUDENT_ID));
    return fixture;
  }

  test("leaves no personal data in storage", async () => {
    const { storage } = await createPurgedStore();
    expect(storage.values.get(STUDENT_STORAGE_KEY)).not.toMatch(/Maya|Okafor|Cessna/);
  });

  test("removes the student from the recently deleted list", async () => {
    const { store } = await createPurgedStore();
    expect(store.listDeletedStudentRecords()).toEqual([]);
  });
});

test("markSynced keeps a record dirty when it changed after being listed", async () => {
  const { store } = await createStore();
  const uploadedRecords = store.listDirtyRecords();
  await updateStudent(store, { notes: "Edited during the push" });
  await store.markSynced(uploadedRecords);
  expect(store.listDirtyRecords().map(({ record }) => record.id)).toEqual([STUDENT_ID]);
});

test("replaceAll never clears a void", async () => {
  const endorsement = buildEndorsement();
  const { store } = await createStore({ endorsements: [endorsement] });
  const tables = store.exportTables();
  const voidFields = { voidedAt: "2027-03-02T10:00:00.000Z", voidReason: "Wrong aircraft" };
  await store.edit((transaction) => transaction.update("endorsement", endorsement, voidFields));
  await store.replaceAll(tables);
  expect(store.getStudentRecords(STUDENT_ID).endorsements[0]).toMatchObject(voidFields);
});
