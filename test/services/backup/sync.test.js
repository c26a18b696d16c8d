import { createFakeAdapters } from "../../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import {
  createArchiveBytes,
  createSeededDevice,
  pickArchiveBytes,
  readDeviceData,
  restoreArchiveBytes,
} from "../../support/backupDevices";
import { STUDENT_ID } from "../../support/builders";
import { createTestServices } from "../../support/createTestServices";

let phone;
let tablet;
let syncKey;
let archiveBytes;

beforeEach(async () => {
  const server = createFakeCloudServer();
  phone = await createSeededDevice({ adapters: createFakeAdapters({ cloud: server.createClient() }) });
  tablet = await createTestServices({ adapters: createFakeAdapters({ cloud: server.createClient() }) });
  await phone.services.sync.syncNow();
  ({ syncKey } = await phone.services.sync.getSyncKey());
  await tablet.services.sync.joinWithKey(syncKey);
  await tablet.services.sync.syncNow();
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
  await tablet.services.sync.syncNow();

  await restoreArchiveBytes(phone, archiveBytes);
  await phone.services.sync.syncNow();
  await tablet.services.sync.syncNow();

  expect(phone.services.store.getStudentRecords(STUDENT_ID)).toEqual(expectedRecords);
  expect(tablet.services.store.getStudentRecords(STUDENT_ID)).toEqual(expectedRecords);
});

test("a device that joined with the sync key gets its images from the archive", async () => {
  await tablet.services.backup.importMissingImages(await pickArchiveBytes(tablet, archiveBytes));
  expect(readDeviceData(tablet)).toEqual(readDeviceData(phone));
});
