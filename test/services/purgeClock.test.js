import { createArchiveBytes, restoreArchiveBytes } from "../support/backupDevices";
import { STUDENT_ID } from "../support/builders";
import { advanceDays, createSyncedDevices, relaunchDevice, syncInOrder } from "../support/syncedServices";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
});

async function countDeletedAfterPurge({ services: { purge, store } }) {
  await purge.purgeDueStudents();
  return store.listDeletedStudentRecords().length;
}

test("a device whose clock is ahead does not purge a student that another device just deleted", async () => {
  advanceDays(60, tablet);
  await phone.services.students.deleteStudent(STUDENT_ID);
  await syncInOrder(phone, tablet);
  expect(await countDeletedAfterPurge(await relaunchDevice(tablet))).toBe(1);
});

test("a device purges 30 days after it pulled the delete", async () => {
  await phone.services.students.deleteStudent(STUDENT_ID);
  await syncInOrder(phone, tablet);
  advanceDays(30, tablet);
  expect(await countDeletedAfterPurge(tablet)).toBe(0);
});

test("correcting a clock that was years behind does not purge a student deleted meanwhile", async () => {
  advanceDays(-9_000, phone);
  await phone.services.students.deleteStudent(STUDENT_ID);
  advanceDays(9_001, phone);
  expect(await countDeletedAfterPurge(phone)).toBe(1);
});

test("an earlier edit under a clock that was years ahead does not postpone the purge", async () => {
  advanceDays(9_000, phone);
  await phone.services.students.updateStudent(STUDENT_ID, { notes: "Edited" });
  advanceDays(-9_000, phone);
  await phone.services.students.deleteStudent(STUDENT_ID);
  advanceDays(30, phone);
  expect(await countDeletedAfterPurge(phone)).toBe(0);
});

test("a deleted student that an old backup brings back is not purged at once", async () => {
  await phone.services.students.deleteStudent(STUDENT_ID);
  const archiveBytes = await createArchiveBytes(phone);
  advanceDays(60, phone);
  await phone.services.purge.purgeDueStudents();
  await restoreArchiveBytes(phone, archiveBytes);
  expect(await countDeletedAfterPurge(phone)).toBe(1);
});

test("the purge waits while secure storage cannot tell whether other devices share the records", async () => {
  await phone.services.students.deleteStudent(STUDENT_ID);
  advanceDays(30, phone);
  jest.spyOn(phone.adapters.secureStorage, "getItem").mockRejectedValue(new Error("Keychain is locked"));
  expect(await countDeletedAfterPurge(await relaunchDevice(phone))).toBe(1);
});
