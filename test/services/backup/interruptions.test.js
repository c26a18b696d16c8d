import {
  confirmAndRestore,
  createArchiveBytes,
  createCancellingOptions,
  createSeededDevice,
  pickArchiveBytes,
  readDeviceData,
  restoreArchiveBytes,
} from "../../support/backupDevices";
import { buildDocument, buildInstructor, buildStudent } from "../../support/builders";
import { createTestServices } from "../../support/createTestServices";

const WRITE_METHODS = { storage: ["setItem", "multiRemove"], mediaStore: ["put", "remove"] };

/** Every write of one restore, in order, with the data that the next launch has when that write never happens. */
const RESTORE_WRITES = [
  ["mediaStore.put portrait", "old"],
  ["mediaStore.put medical", "old"],
  ["mediaStore.put signed-copy", "old"],
  ["mediaStore.put signature", "old"],
  ["storage.setItem shirttail/records/2/general", "old"],
  ["storage.setItem shirttail/records/2/student/student-1", "old"],
  ["storage.setItem shirttail/records/2/student/student-2", "old"],
  ["storage.setItem shirttail/records/2/template/template-1", "old"],
  ["storage.setItem shirttail/storageGeneration", "old"],
  ["storage.multiRemove shirttail/records/1/general", "new"],
  ["mediaStore.remove old-portrait_thumbnail", "new"],
  ["mediaStore.remove old-portrait", "new"],
  ["mediaStore.remove old-medical_thumbnail", "new"],
  ["mediaStore.remove old-medical", "new"],
];

let archiveBytes;
let expectedData;

function createDeviceWithOldData() {
  const seed = {
    instructor: buildInstructor({ name: "Sam Ito" }),
    students: [buildStudent({ photoId: "old-portrait", notes: "Old notes" }), buildStudent({ id: "student-2" })],
    documents: [buildDocument({ id: "old-document", imageId: "old-medical" })],
  };
  return createSeededDevice({ seed, imageIds: ["old-portrait", "old-medical"] });
}

/** Awaits beforeWrite(label) before each write, where label has the form used in RESTORE_WRITES. */
function interceptWrites(adapters, beforeWrite) {
  for (const [adapterName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const originalMethod = adapters[adapterName][methodName];
      jest.spyOn(adapters[adapterName], methodName).mockImplementation(async (keys, value) => {
        const [firstKey] = [keys].flat();
        await beforeWrite(`${adapterName}.${methodName} ${firstKey}`);
        return originalMethod(keys, value);
      });
    }
  }
}

/** Restores until the write with killedLabel, which never starts, and neither does any later one. */
async function restoreUntilKilled(device, killedLabel) {
  const archive = await pickArchiveBytes(device, archiveBytes);
  await new Promise((resolve) => {
    let isKilled = false;
    interceptWrites(device.adapters, async (label) => {
      isKilled ||= label === killedLabel;
      if (!isKilled) return;
      resolve();
      await new Promise(() => {});
    });
    confirmAndRestore(device, archive);
  });
}

/** Fails the write with failingLabel and every later one. Returns the data that the restore reported: old or new. */
async function restoreUntilStorageFails(device, failingLabel) {
  const archive = await pickArchiveBytes(device, archiveBytes);
  let isFailing = false;
  interceptWrites(device.adapters, (label) => {
    isFailing ||= label === failingLabel;
    if (isFailing) throw new Error("ENOSPC");
  });
  const [{ status }] = await Promise.allSettled([confirmAndRestore(device, archive)]);
  return status === "fulfilled" ? "new" : "old";
}

async function relaunchAndCleanUp({ adapters }) {
  jest.restoreAllMocks();
  const device = await createTestServices({ adapters });
  await device.services.media.removeUnreferencedImages();
  return device;
}

beforeAll(async () => {
  const source = await createSeededDevice();
  archiveBytes = await createArchiveBytes(source);
  expectedData = { old: readDeviceData(await createDeviceWithOldData()), new: readDeviceData(source) };
});

test("RESTORE_WRITES lists every write of a restore", async () => {
  const device = await createDeviceWithOldData();
  const archive = await pickArchiveBytes(device, archiveBytes);
  const labels = [];
  interceptWrites(device.adapters, (label) => labels.push(label));
  await confirmAndRestore(device, archive);
  expect(labels).toEqual(RESTORE_WRITES.map(([label]) => label));
});

describe.each(RESTORE_WRITES)("interruption at %s", (label, dataName) => {
  test(`a kill leaves all of the ${dataName} data`, async () => {
    const device = await createDeviceWithOldData();
    await restoreUntilKilled(device, label);
    expect(readDeviceData(await relaunchAndCleanUp(device))).toEqual(expectedData[dataName]);
  });

  test(`full storage leaves, and reports, all of the ${dataName} data`, async () => {
    const device = await createDeviceWithOldData();
    expect(await restoreUntilStorageFails(device, label)).toBe(dataName);
    expect(readDeviceData(await relaunchAndCleanUp(device))).toEqual(expectedData[dataName]);
  });

  test("a second restore after a kill completes", async () => {
    const killedDevice = await createDeviceWithOldData();
    await restoreUntilKilled(killedDevice, label);
    const device = await relaunchAndCleanUp(killedDevice);
    await restoreArchiveBytes(device, archiveBytes);
    expect(readDeviceData(await relaunchAndCleanUp(device))).toEqual(expectedData.new);
  });
});

// On iOS, AsyncStorage keeps a small value whose write failed in memory, and stores it with the next write.
test("a storageGeneration write that rejects but takes effect leaves all of the old data", async () => {
  const device = await createDeviceWithOldData();
  const { storage } = device.adapters;
  jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    if (key === "shirttail/storageGeneration") throw new Error("ENOSPC");
  });
  await expect(restoreArchiveBytes(device, archiveBytes)).rejects.toMatchObject({ code: "storage/write-failed" });
  expect(readDeviceData(await relaunchAndCleanUp(device))).toEqual(expectedData.old);
});

test.each(["checking", "importing", "syncing"])("cancelling while %s leaves only the old data", async (phase) => {
  const device = await createDeviceWithOldData();
  await expect(restoreArchiveBytes(device, archiveBytes, createCancellingOptions(phase))).rejects.toMatchObject({
    code: "backup/cancelled",
  });
  expect(readDeviceData(device)).toEqual(expectedData.old);
});
