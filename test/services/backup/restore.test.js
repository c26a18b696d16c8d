import {
  buildBackupSeed,
  buildImageBytes,
  createArchiveBytes,
  createSeededDevice,
  pickArchiveBytes,
  readDeviceData,
  replaceRecords,
  restoreArchiveBytes,
} from "../../support/backupDevices";
import { buildEndorsement, buildEvent, buildStudent, STUDENT_ID } from "../../support/builders";
import { createTestServices, seedStore } from "../../support/createTestServices";

const DELETION = { deleted: true, deletedAt: "2027-03-01T12:00:00.000Z" };

let source;
let archiveBytes;

function updateStudent({ services }, changes) {
  return services.store.edit((transaction) => transaction.update("student", { id: STUDENT_ID }, changes));
}

async function countAddedRecords(device) {
  return device.services.backup.countAddedRecords(await pickArchiveBytes(device, archiveBytes));
}

beforeEach(async () => {
  source = await createSeededDevice();
  archiveBytes = await createArchiveBytes(source);
});

describe("restoreArchive", () => {
  test("brings every record and image to an empty device", async () => {
    const target = await createTestServices();
    await restoreArchiveBytes(target, archiveBytes);
    expect(readDeviceData(target)).toEqual(readDeviceData(source));
  });

  test("restores a table that spans several files", async () => {
    const seed = { ...buildBackupSeed(), events: Array.from({ length: 501 }, () => buildEvent()) };
    const target = await createTestServices();
    await restoreArchiveBytes(target, await createArchiveBytes(await createSeededDevice({ seed })));
    expect(target.services.store.getStudentRecords(STUDENT_ID).events).toEqual(seed.events);
  });

  test("restores the backup of an empty device", async () => {
    await restoreArchiveBytes(source, await createArchiveBytes(await createTestServices()));
    expect(source.services.store.listStudentRecords()).toEqual([]);
  });

  test("keeps a recently deleted student recoverable", async () => {
    await updateStudent(source, DELETION);
    const target = await createTestServices();
    await restoreArchiveBytes(target, await createArchiveBytes(source));
    expect(target.services.store.listDeletedStudentRecords()).toEqual(
      source.services.store.listDeletedStudentRecords(),
    );
  });

  test("moves a student added since the backup to the recently deleted", async () => {
    await seedStore(source.services.store, { students: [buildStudent({ id: "student-2" })] });
    await restoreArchiveBytes(source, archiveBytes);
    expect(source.services.store.listDeletedStudentRecords()).toMatchObject([{ student: { id: "student-2" } }]);
  });

  test("repairs a stored image that is damaged", async () => {
    source.adapters.mediaStore.images.set("medical", new Uint8Array(3));
    await restoreArchiveBytes(source, archiveBytes);
    expect(source.adapters.mediaStore.images.get("medical")).toEqual(buildImageBytes("medical"));
  });

  test("gives its default to a field that the backup predates", async () => {
    const removeField = (students) => students.map(({ isMedicalRequired, ...student }) => student);
    const target = await createTestServices();
    await restoreArchiveBytes(target, replaceRecords(archiveBytes, "student", removeField));
    expect(target.services.store.getStudentRecords(STUDENT_ID).student.isMedicalRequired).toBe(true);
  });

  test("counts the restored images as backed up", async () => {
    const target = await createTestServices();
    await restoreArchiveBytes(target, archiveBytes);
    expect(await target.services.backup.getStatus()).toMatchObject({ imageCount: 4, unsavedImageCount: 0 });
  });

  test("stops when the pull brings a student that the confirmation did not count", async () => {
    const { store, sync } = source.services;
    sync.syncNow = () => seedStore(store, { students: [buildStudent({ id: "student-2" })] });
    await expect(restoreArchiveBytes(source, archiveBytes)).rejects.toMatchObject({ code: "backup/records-added" });
    expect(store.listStudentRecords()).toHaveLength(2);
  });

  test("can be cancelled while the pull is stalled", async () => {
    const controller = new AbortController();
    source.services.sync.syncNow = () => new Promise(() => setImmediate(() => controller.abort()));
    await expect(restoreArchiveBytes(source, archiveBytes, { signal: controller.signal })).rejects.toMatchObject({
      code: "backup/cancelled",
    });
  });
});

describe("pickArchive", () => {
  test("resolves with null when the picker is cancelled", async () => {
    expect(await source.services.backup.pickArchive()).toBeNull();
  });

  test("leaves no copy in the cache after closeArchive", async () => {
    const target = await createTestServices();
    await target.services.backup.closeArchive(await pickArchiveBytes(target, archiveBytes));
    expect(target.adapters.files.listUris()).toEqual([]);
  });
});

describe("comparison with the device", () => {
  test("counts the students and endorsements added since the backup", async () => {
    await seedStore(source.services.store, {
      students: [buildStudent({ id: "student-2" })],
      endorsements: [buildEndorsement(), buildEndorsement({ studentId: "student-2" })],
    });
    expect(await countAddedRecords(source)).toEqual({
      studentCount: 1,
      endorsementCount: 2,
      documentCount: 0,
      eventCount: 0,
    });
  });

  test("counts as added a student who was deleted in the backup and recovered since", async () => {
    await updateStudent(source, DELETION);
    archiveBytes = await createArchiveBytes(source);
    await source.services.store.edit((transaction) => transaction.undeleteStudent(STUDENT_ID));
    expect(await countAddedRecords(source)).toMatchObject({ studentCount: 1, endorsementCount: 1 });
  });

  test("counts the images that the device lacks", async () => {
    source.adapters.mediaStore.images.delete("medical");
    const summary = await source.services.backup.summarizeArchive(await pickArchiveBytes(source, archiveBytes));
    expect(summary.missingImageCount).toBe(1);
  });
});

describe("importMissingImages", () => {
  async function importMissingImages(device) {
    return device.services.backup.importMissingImages(await pickArchiveBytes(device, archiveBytes));
  }

  test("adds the images that records refer to", async () => {
    const target = await createSeededDevice({ imageIds: ["portrait"] });
    expect(await importMissingImages(target)).toBe(3);
    expect(readDeviceData(target).images).toEqual(readDeviceData(source).images);
  });

  test("changes no record", async () => {
    const target = await createSeededDevice({ imageIds: [] });
    await updateStudent(target, { notes: "Newer than the backup" });
    const expectedRecords = target.services.store.listDirtyRecords();
    await importMissingImages(target);
    expect(target.services.store.listDirtyRecords()).toEqual(expectedRecords);
  });

  test("skips an image that no record refers to any longer", async () => {
    const target = await createSeededDevice({ imageIds: [] });
    await updateStudent(target, { photoId: null });
    expect(await importMissingImages(target)).toBe(3);
    expect(target.adapters.mediaStore.images.has("portrait")).toBe(false);
  });
});
