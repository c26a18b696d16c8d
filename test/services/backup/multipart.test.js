import { createSeededDevice, pickArchiveBytes, readDeviceData, restoreArchiveBytes } from "../../support/backupDevices";
import { createTestServices } from "../../support/createTestServices";

// A real split needs 2 GB of images. test/domain/backup/parts.test.js covers where it falls.
jest.mock("../../../domain/backup/parts", () => ({
  splitIntoParts: (recordFiles, imageFiles) => [imageFiles.slice(0, 3), imageFiles.slice(3)],
}));

async function shareAllParts({ adapters, services }) {
  const { plan } = await services.backup.createBackup();
  await services.backup.shareBackupPart(plan, 2);
  return adapters.share.sharedFiles;
}

test("numbers the parts in their file names", async () => {
  expect(await shareAllParts(await createSeededDevice())).toMatchObject([
    { fileName: "Shirttail-backup-2027-03-01-part-1-of-2.zip" },
    { fileName: "Shirttail-backup-2027-03-01-part-2-of-2.zip" },
  ]);
});

test("counts the images of a part that was not shared as unsaved", async () => {
  const { backup } = (await createSeededDevice()).services;
  await backup.createBackup();
  expect((await backup.getStatus()).unsavedImageCount).toBe(1);
});

test("restoring any part and adding the images of the others brings back everything", async () => {
  const source = await createSeededDevice();
  const [firstPart, secondPart] = await shareAllParts(source);
  const target = await createTestServices();
  await restoreArchiveBytes(target, secondPart.bytes);
  await target.services.backup.importMissingImages(await pickArchiveBytes(target, firstPart.bytes));
  expect(readDeviceData(target)).toEqual(readDeviceData(source));
});
