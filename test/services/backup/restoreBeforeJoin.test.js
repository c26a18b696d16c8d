import { createArchiveBytes, readDeviceData, restoreArchiveBytes } from "../../support/backupDevices";
import { STUDENT_ID } from "../../support/builders";
import {
  advanceDays,
  createEmptyDevice,
  createSyncedDevices,
  joinDevice,
  syncInOrder,
} from "../../support/syncedServices";

let phone;
let replacement;

beforeEach(async () => {
  const devices = await createSyncedDevices();
  phone = devices.phone;
  replacement = await createEmptyDevice(devices.server);
  advanceDays(1, phone, replacement);
});

async function restoreAndJoin(archiveBytes) {
  advanceDays(1, phone, replacement);
  await restoreArchiveBytes(replacement, archiveBytes);
  await joinDevice(replacement, phone);
}

test("a replacement that restores a backup and then joins keeps the edits made since the backup", async () => {
  const archiveBytes = await createArchiveBytes(phone);
  const { events, students, store } = phone.services;
  advanceDays(10, phone, replacement);
  await students.updateStudent(STUDENT_ID, { notes: "Written after the backup" });
  await events.updateEvent(STUDENT_ID, store.getStudentRecords(STUDENT_ID).events[0].id, { notes: "Debriefed" });
  await syncInOrder(phone);

  await restoreAndJoin(archiveBytes);

  expect(readDeviceData(replacement)).toEqual(readDeviceData(phone));
});

test("an edit that only the backup holds beats the older cloud copy", async () => {
  await phone.services.students.updateStudent(STUDENT_ID, { notes: "" });
  await restoreAndJoin(await createArchiveBytes(phone));
  expect(replacement.services.store.getStudentRecords(STUDENT_ID).student.notes).toBe("");
});

test("a student purged since the backup comes back when the restore is repeated after joining", async () => {
  const expectedData = readDeviceData(phone);
  const archiveBytes = await createArchiveBytes(phone);
  advanceDays(1, phone, replacement);
  await phone.services.students.deleteStudent(STUDENT_ID);
  advanceDays(30, phone, replacement);
  await phone.services.purge.purgeDueStudents();
  await syncInOrder(phone);

  await restoreAndJoin(archiveBytes);
  await restoreArchiveBytes(replacement, archiveBytes);
  await syncInOrder(replacement, phone, replacement);

  expect(readDeviceData(replacement)).toEqual(expectedData);
});
