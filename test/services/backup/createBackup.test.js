import { createHash } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { unzipSync } from "fflate";
import JSZip from "jszip";
import { startServices } from "../../../services/createServices";
import {
  addImages,
  createArchiveBytes,
  createCancellingOptions,
  createSeededDevice,
  readJsonEntry,
} from "../../support/backupDevices";
import { buildDocument } from "../../support/builders";
import { createTestServices, seedStore } from "../../support/createTestServices";

let device;
let adapters;
let backup;

beforeEach(async () => {
  device = await createSeededDevice();
  ({ adapters } = device);
  ({ backup } = device.services);
});

describe("archive", () => {
  test("is shared as a zip file named after the local date", async () => {
    adapters.clock.setNow(new Date(2027, 2, 1, 23, 59));
    await backup.createBackup();
    expect(adapters.share.sharedFiles).toMatchObject([
      { fileName: "Shirttail-backup-2027-03-01.zip", mimeType: "application/zip" },
    ]);
  });

  test("holds only the manifest, the records and the referenced images, with valid CRCs", async () => {
    addImages(adapters, ["unreferenced"]);
    const zip = await JSZip.loadAsync(await createArchiveBytes(device), { checkCRC32: true });
    expect(Object.keys(zip.files)).toEqual([
      "manifest.json",
      "records-instructor-1.json",
      "records-template-1.json",
      "records-templateItem-1.json",
      "records-student-1.json",
      "records-itemProgress-1.json",
      "records-endorsement-1.json",
      "records-document-1.json",
      "records-event-1.json",
      "image-portrait.jpg",
      "image-medical.jpg",
      "image-signed-copy.jpg",
      "image-signature.jpg",
    ]);
  });

  test("has a manifest with the format version and counts", async () => {
    expect(readJsonEntry(await createArchiveBytes(device), "manifest.json")).toMatchObject({
      formatVersion: 1,
      createdAt: adapters.clock.getNow().toISOString(),
      recordCounts: { student: 1, templateItem: 4, wording: 0 },
      imageCount: 4,
    });
  });

  test("has a manifest with the size and SHA-256 of every other file", async () => {
    const archiveBytes = await createArchiveBytes(device);
    const expectedFiles = Object.entries(unzipSync(archiveBytes))
      .slice(1)
      .map(([name, bytes]) => ({
        name,
        sizeBytes: bytes.length,
        sha256: createHash("sha256").update(bytes).digest("hex"),
      }));
    expect(readJsonEntry(archiveBytes, "manifest.json").files).toEqual(expectedFiles);
  });

  test("omits and counts an image that is on another device", async () => {
    adapters.mediaStore.images.delete("medical");
    const manifest = readJsonEntry(await createArchiveBytes(device), "manifest.json");
    expect(manifest).toMatchObject({ imageCount: 3, omittedImageCount: 1 });
  });

  test("omits and reports an unreadable image", async () => {
    adapters.mediaStore.failNextCall("get");
    const { plan } = await backup.createBackup();
    expect(plan.omittedImageIds).toEqual(["portrait"]);
  });

  test("is not written while a partition of a newer format is unreadable", async () => {
    adapters.storage.values.set("shirttail/records/1/student/newer", JSON.stringify({ formatVersion: 99 }));
    const { services } = await createTestServices({ adapters });
    await expect(services.backup.createBackup()).rejects.toMatchObject({ code: "storage/newer-format" });
  });
});

describe("status", () => {
  test("counts every image as unsaved before the first backup", async () => {
    expect(await backup.getStatus()).toMatchObject({ lastBackupAt: null, unsavedImageCount: 4 });
  });

  test("records a shared backup across a restart", async () => {
    await backup.createBackup();
    const { services } = await createTestServices({ adapters });
    const lastBackupAt = adapters.clock.getNow().toISOString();
    expect(await services.backup.getStatus()).toMatchObject({ lastBackupAt, unsavedImageCount: 0 });
  });

  test("does not record a cancelled share", async () => {
    adapters.share.setNextResult("cancelled");
    await backup.createBackup();
    expect(await backup.getStatus()).toMatchObject({ lastBackupAt: null, unsavedImageCount: 4 });
  });

  test("counts the images added since the last backup", async () => {
    await backup.createBackup();
    await seedStore(device.services.store, { documents: [buildDocument({ imageId: "logbook" })] });
    addImages(adapters, ["logbook"]);
    expect((await backup.getStatus()).unsavedImageCount).toBe(1);
  });

  test("names the images that are on another device", async () => {
    adapters.mediaStore.images.clear();
    expect((await backup.getStatus()).absentImages).toMatchObject([
      { ownerName: "Maya Okafor", description: "Profile photo" },
      { ownerName: "Maya Okafor", description: "Medical" },
      { ownerName: "Maya Okafor", description: expect.stringMatching(/^Signed copy: /) },
      { ownerName: "Your profile", description: "Signature" },
    ]);
  });
});

describe("failure", () => {
  test.each(["preparing", "writing"])("cancelling while %s shares nothing and leaves no file", async (phase) => {
    await expect(backup.createBackup(createCancellingOptions(phase))).rejects.toMatchObject({
      code: "backup/cancelled",
    });
    expect(adapters.share.sharedFiles).toEqual([]);
    expect(adapters.files.listUris()).toEqual([]);
  });

  test("full storage shares nothing and leaves no file", async () => {
    adapters.files.setWritesFailing(true);
    await expect(backup.createBackup()).rejects.toThrow("Simulated file write failure");
    expect(adapters.share.sharedFiles).toEqual([]);
    expect(adapters.files.listUris()).toEqual([]);
  });
});

describe("cache", () => {
  async function launchServices() {
    const { services } = await createTestServices({ adapters });
    const stopServices = startServices(services);
    await new Promise(setImmediate);
    stopServices();
  }

  test("keeps only the latest archive", async () => {
    await backup.createBackup();
    adapters.clock.advanceTime(millisecondsInDay);
    await backup.createBackup();
    expect(adapters.files.listUris()).toEqual([adapters.share.sharedFiles[1].uri]);
  });

  test("keeps a recent archive at launch, because the receiving app may still be reading it", async () => {
    await backup.createBackup();
    await launchServices();
    expect(adapters.files.listUris()).toHaveLength(1);
  });

  test("removes an archive at the first launch after a day", async () => {
    await backup.createBackup();
    adapters.clock.advanceTime(millisecondsInDay + 1);
    await launchServices();
    expect(adapters.files.listUris()).toEqual([]);
  });

  test("removes at launch a picked file that was open when the app was killed", async () => {
    adapters.documentPicker.setNextFile(await createArchiveBytes(await createSeededDevice()));
    await backup.pickArchive();
    await launchServices();
    expect(adapters.files.listUris()).toEqual([]);
  });
});
