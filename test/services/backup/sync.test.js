import { createArchiveBytes, pickArchiveBytes, readDeviceData, restoreArchiveBytes } from "../../support/backupDevices";
import { STUDENT_ID } from "../../support/builders";
import { createSyncedDevices, syncInOrder } from "../../support/syncedServices";

let phone;
let tablet;
let syncKey;
let archiveBytes;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
  ({ syncKey } = await phone.services.sync.getSyncKey());
  archiveBytes = await createArchiveBytes(phone);
});

test("the archive does not contain the sync key", () => {
  const removeSeparators = (text) => text.replace(/[\s-]/g, "");
  expect(removeSeparators(Buffer.from(archiveBytes).toString("latin1"))).not.toContain(removeSeparators(syncKey));
});

test("a restore replaces an edit that this device had not pulled, on both devices", async () => {
  const expectedRecords = phone.services.store.getStudentRecords(STUDENT_ID);
  tablet.adapters.clock.advanceTime(60_000);
  await tablet.services.students.updateStudent(STUDENT_ID, { notes: "Edited after the backup" });
  await syncInOrder(tablet);

  await restoreArchiveBytes(phone, archiveBytes);
  await syncInOrder(phone, tablet);

  expect(phone.services.store.getStudentRecords(STUDENT_ID)).toEqual(expectedRecords);
  expect(tablet.services.store.getStudentRecords(STUDENT_ID)).toEqual(expectedRecords);
});

test("a device that joined with the sync key gets its images from the archive", async () => {
  await tablet.services.backup.importMissingImages(await pickArchiveBytes(tablet, archiveBytes));
  expect(readDeviceData(tablet)).toEqual(readDeviceData(phone));
});
