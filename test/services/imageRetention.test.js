import { createArchiveBytes, IMAGE_IDS, restoreArchiveBytes } from "../support/backupDevices";
import { STUDENT_ID } from "../support/builders";
import { advanceDays, createSyncedDevices, relaunchDevice, syncInOrder } from "../support/syncedServices";

let phone;
let tablet;

/** Relaunches phone with the media service started, and returns the ids of the images that its cleanup keeps. */
async function relaunchAndListImageIds() {
  phone = await relaunchDevice(phone);
  const { media } = phone.services;
  media.start();
  await media.removeUnreferencedImages();
  return media.listStoredImageIds();
}

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
  await relaunchAndListImageIds();
});

describe("after the system discards the key-value storage", () => {
  beforeEach(async () => {
    phone.adapters.storage.values.clear();
    await relaunchAndListImageIds();
  });

  test("the images are kept until their records return, however late", async () => {
    await phone.services.students.addStudent({ firstName: "Tom" });
    advanceDays(90, phone);
    expect(await relaunchAndListImageIds()).toEqual(IMAGE_IDS);
  });

  test("a photo whose record has returned is removed with that record", async () => {
    const { documents, media, store } = phone.services;
    await syncInOrder(phone);
    await documents.deleteDocument(store.getStudentRecords(STUDENT_ID).documents[0]);
    expect(await media.listStoredImageIds()).not.toContain("medical");
  });
});

describe("a photo whose record another device removed by restoring an older backup", () => {
  let imageId;
  let newerArchiveBytes;

  beforeEach(async () => {
    const olderArchiveBytes = await createArchiveBytes(tablet);
    ({ imageId } = await phone.services.documents.addDocument(STUDENT_ID, { photoUri: "file:///cache/photo.heic" }));
    await syncInOrder(phone, tablet);
    newerArchiveBytes = await createArchiveBytes(tablet);
    await restoreArchiveBytes(tablet, olderArchiveBytes);
    await syncInOrder(tablet, phone);
    await relaunchAndListImageIds();
  });

  test("is still there when that device restores the newer backup", async () => {
    await restoreArchiveBytes(tablet, newerArchiveBytes);
    await syncInOrder(tablet, phone);
    advanceDays(90, phone);
    expect(await relaunchAndListImageIds()).toContain(imageId);
  });

  test("is removed after 30 days", async () => {
    advanceDays(30, phone);
    expect(await relaunchAndListImageIds()).not.toContain(imageId);
  });
});

test("the photos of a deleted student are removed without delay when another device purges the student", async () => {
  await tablet.services.students.deleteStudent(STUDENT_ID);
  await syncInOrder(tablet, phone);
  advanceDays(30, phone, tablet);
  await tablet.services.purge.purgeDueStudents();
  await syncInOrder(tablet, phone);
  expect(await relaunchAndListImageIds()).toEqual(["signature"]);
});
