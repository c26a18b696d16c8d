// formatVersion1/ holds data as the first release wrote it. Never regenerate it: every later release must open it.
import { readFileSync } from "node:fs";
import path from "node:path";
import { unzipSync } from "fflate";
import { findInvalidField } from "../../../domain/records/schema";
import { createFakeAdapters } from "../../fakes/createFakeAdapters";
import { createFakeStorage } from "../../fakes/createFakeStorage";
import expectedTables from "../../fixtures/formatVersion1/expectedTables.json";
import storageDump from "../../fixtures/formatVersion1/storage.json";
import { IMAGE_IDS, readDeviceData, restoreArchiveBytes } from "../../support/backupDevices";
import { createTestServices } from "../../support/createTestServices";

const VERSION_1_ARCHIVE = "formatVersion1/backup.zip";

const readFixture = (name) => new Uint8Array(readFileSync(path.join(__dirname, "../../fixtures", name)));

async function restoreFixture(name) {
  const device = await createTestServices();
  await restoreArchiveBytes(device, readFixture(name));
  return device;
}

async function loadStorageDump() {
  const adapters = createFakeAdapters({ storage: createFakeStorage(storageDump) });
  return (await createTestServices({ adapters })).services;
}

describe("version 1 storage", () => {
  test("opens with every record", async () => {
    const { store } = await loadStorageDump();
    expect(store.exportTables()).toMatchObject(expectedTables);
  });

  test("opens with records that satisfy the current schemas", async () => {
    const { store } = await loadStorageDump();
    const invalidFieldNames = Object.entries(store.exportTables()).flatMap(([recordType, records]) =>
      records.map((record) => findInvalidField(recordType, record)).filter(Boolean),
    );
    expect(invalidFieldNames).toEqual([]);
  });

  test("passes verification with nothing quarantined", async () => {
    const { store } = await loadStorageDump();
    await store.verifyRecords();
    expect(store.getLoadProblems().quarantinedCount).toBe(0);
  });

  test("keeps its unsynced edits dirty", async () => {
    const { store } = await loadStorageDump();
    expect(store.countDirtyRecords()).toBe(5);
  });

  test("keeps its preferences", async () => {
    const { preferences } = await loadStorageDump();
    expect(preferences.get("theme")).toBe("dark");
  });
});

describe("version 1 archive", () => {
  test("restores every record", async () => {
    const { services } = await restoreFixture(VERSION_1_ARCHIVE);
    expect(services.store.exportTables()).toMatchObject(expectedTables);
  });

  test("restores every image", async () => {
    const { adapters } = await restoreFixture(VERSION_1_ARCHIVE);
    const entries = unzipSync(readFixture(VERSION_1_ARCHIVE));
    expect(adapters.mediaStore.images).toEqual(new Map(IMAGE_IDS.map((id) => [id, entries[`image-${id}.jpg`]])));
  });

  test.each([
    ["infoZip.zip", "zip -r: deflated, in a directory with a non-ASCII name"],
    ["infoZip64.zip", "zip -r -fz: ZIP64"],
    ["macosLayout.zip", "Python zipfile: deflated, data descriptors, __MACOSX entries, manifest last"],
    ["storedWithDescriptors.zip", "Python zipfile: stored, data descriptors, zip signatures in images, extra files"],
  ])("restores like the original when zipped again as %s (%s)", async (fileName) => {
    const expectedData = readDeviceData(await restoreFixture(VERSION_1_ARCHIVE));
    expect(readDeviceData(await restoreFixture(`rezipped/${fileName}`))).toEqual(expectedData);
  });
});
