import { createArchiveBytes, restoreArchiveBytes } from "../support/backupDevices";
import { buildEvent, STUDENT_ID } from "../support/builders";
import {
  advanceDays,
  createSyncedDevices,
  readStorageText,
  relaunchDevice,
  syncInOrder,
} from "../support/syncedServices";

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const LONG_NOTES = "🛩".repeat(5_000);

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
});

function addEvents({ services: { store } }, eventCount, overrides) {
  return store.edit((transaction) => {
    for (let index = 0; index < eventCount; index += 1) transaction.create("event", buildEvent(overrides));
  });
}

const listEvents = ({ services }) => services.store.getStudentRecords(STUDENT_ID).events;

describe("a student just below the edit limit, whose records grow when every field is stamped", () => {
  beforeEach(() => addEvents(phone, 4_000));

  test("can be undeleted", async () => {
    await phone.services.students.deleteStudent(STUDENT_ID);
    await phone.services.students.undeleteStudent(STUDENT_ID);
    expect(listEvents(await relaunchDevice(phone))).toHaveLength(4_001);
  });

  test("can be restored from a backup", async () => {
    await restoreArchiveBytes(phone, await createArchiveBytes(phone));
    expect(listEvents(await relaunchDevice(phone))).toHaveLength(4_001);
  });
});

describe("a student that a merge takes past the size of one storage value", () => {
  beforeEach(async () => {
    await addEvents(phone, 60, { notes: LONG_NOTES });
    await addEvents(tablet, 60, { notes: LONG_NOTES });
    await syncInOrder(tablet, phone);
  });

  test("opens whole after a relaunch", async () => {
    expect(listEvents(await relaunchDevice(phone))).toEqual(listEvents(phone));
  });

  test("is stored in values that Android can read", () => {
    const byteCounts = [...phone.adapters.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(ANDROID_MAX_VALUE_BYTES);
  });

  test.each([1, 2, 3])("keeps its records when write %i of an edit fails", async (writeNumber) => {
    const expectedEvents = listEvents(phone);
    phone.adapters.storage.failNthWrite(writeNumber);
    await Promise.allSettled([phone.services.events.deleteEvent(STUDENT_ID, expectedEvents[0].id)]);
    expect(listEvents(await relaunchDevice(phone))).toEqual(expectedEvents);
  });

  test("can be backed up and restored", async () => {
    await restoreArchiveBytes(phone, await createArchiveBytes(phone));
    expect(listEvents(await relaunchDevice(phone))).toHaveLength(121);
  });

  test("accepts an edit that shortens a note", async () => {
    const result = phone.services.events.updateEvent(STUDENT_ID, listEvents(phone).at(-1).id, { notes: "Short" });
    await expect(result).resolves.toMatchObject({ notes: "Short" });
  });

  test("refuses an edit that adds a record", async () => {
    await expect(addEvents(phone, 1)).rejects.toMatchObject({ code: "storage/partition-too-large" });
  });

  test("leaves nothing in storage after a purge", async () => {
    await phone.services.students.deleteStudent(STUDENT_ID);
    advanceDays(30, phone);
    await phone.services.purge.purgeDueStudents();
    expect(readStorageText(phone)).not.toContain("🛩");
  });
});
