import { createArchiveBytes, IMAGE_IDS, readDeviceData } from "../support/backupDevices";
import { STUDENT_ID, STUDENT_STORAGE_KEY } from "../support/builders";
import { createSyncedDevices, relaunchDevice, syncInOrder } from "../support/syncedServices";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
});

/** Relaunches phone after corruptPartition(partition) has changed the stored student, and returns the stored text. */
async function relaunchWithPartition(corruptPartition) {
  const { values } = phone.adapters.storage;
  const partition = JSON.parse(values.get(STUDENT_STORAGE_KEY));
  corruptPartition(partition);
  values.set(STUDENT_STORAGE_KEY, JSON.stringify(partition));
  phone = await relaunchDevice(phone);
  return JSON.stringify(partition);
}

describe.each([
  ["a field of the wrong type", ({ tables }) => (tables.student[0].photoId = 7)],
  ["a required field that is null", ({ tables }) => (tables.endorsement[0].signer = null)],
  ["an impossible date", ({ tables }) => (tables.document[0].expiresAt = "2031-02-31")],
  ["a record that is a number", ({ tables }) => (tables.event[0] = 7)],
  ["an empty student table", ({ tables }) => (tables.student = [])],
  ["an unknown table", ({ tables }) => (tables.evemt = tables.event)],
  ["a record without a version", ({ versions }) => delete versions[STUDENT_ID]],
  ["a version with a malformed set", ({ versions }) => (versions[STUDENT_ID].sets = { notes: null })],
  ["a dirty id without a record", ({ dirtyIds }) => dirtyIds.push("unknown")],
])("a partition with %s", (_description, corruptPartition) => {
  test("comes back whole from the cloud", async () => {
    const expectedData = readDeviceData(phone);
    await relaunchWithPartition(corruptPartition);
    await syncInOrder(phone);
    expect(readDeviceData(phone)).toEqual(expectedData);
  });

  test("does not prevent a backup", async () => {
    await relaunchWithPartition(corruptPartition);
    await expect(createArchiveBytes(phone)).resolves.toBeInstanceOf(Uint8Array);
  });

  test("keeps its images", async () => {
    await relaunchWithPartition(corruptPartition);
    await phone.services.media.removeUnreferencedImages();
    expect(await phone.services.media.listStoredImageIds()).toEqual(IMAGE_IDS);
  });

  test("is quarantined", async () => {
    const storedText = await relaunchWithPartition(corruptPartition);
    await phone.services.store.verifyRecords();
    expect([...phone.adapters.storage.values]).toContainEqual([expect.stringContaining("/quarantine/"), storedText]);
  });
});

test("the valid records of a partition stay visible", async () => {
  const expectedRecords = { ...phone.services.store.getStudentRecords(STUDENT_ID), events: [] };
  await relaunchWithPartition(({ tables }) => (tables.event[0].at = null));
  await phone.services.store.verifyRecords();
  expect(phone.services.store.getStudentRecords(STUDENT_ID)).toEqual(expectedRecords);
});

test("a malformed partition is not overwritten when it cannot be quarantined", async () => {
  const storedText = await relaunchWithPartition(({ tables }) => (tables.event[0].at = null));
  phone.adapters.storage.failNextWrite();
  await phone.services.store.verifyRecords();
  const result = phone.services.students.updateStudent(STUDENT_ID, { notes: "Edited" });
  await expect(result).rejects.toMatchObject({ code: "storage/write-failed" });
  expect(phone.adapters.storage.values.get(STUDENT_STORAGE_KEY)).toBe(storedText);
});

describe("a partition with a newer formatVersion", () => {
  beforeEach(async () => {
    await relaunchWithPartition((partition) => (partition.formatVersion += 1));
    await tablet.services.students.updateStudent(STUDENT_ID, { notes: "Edited" });
    await syncInOrder(tablet);
  });

  test("does not block the sync of other students", async () => {
    const { id } = await phone.services.students.addStudent({ firstName: "Tom" });
    await syncInOrder(phone, tablet);
    expect(tablet.services.store.getStudentRecords(id).student.firstName).toBe("Tom");
  });

  test("receives its skipped records after an app update", async () => {
    await syncInOrder(phone);
    phone.adapters.appInfo = { version: "2.0.0" };
    await relaunchWithPartition((partition) => (partition.formatVersion -= 1));
    await syncInOrder(phone);
    expect(phone.services.store.getStudentRecords(STUDENT_ID).student.notes).toBe("Edited");
  });
});
