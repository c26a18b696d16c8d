import { millisecondsInDay } from "date-fns/constants";
import { deriveEncryptionKey } from "../../domain/sync/syncKey";
import { decryptDocuments } from "../../services/sync/encryption";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { createSeededDevice } from "./backupDevices";
import { createTestServices } from "./createTestServices";
import { syncDevices } from "./sync/devices";

// A device here is { adapters, services }, with every service and none of them started.

export function syncInOrder(...devices) {
  return syncDevices(...devices.map(({ services }) => services));
}

export function relaunchDevice({ adapters }) {
  return createTestServices({ adapters });
}

export function advanceDays(dayCount, ...devices) {
  devices.forEach(({ adapters }) => adapters.clock.advanceTime(dayCount * millisecondsInDay));
}

export function createEmptyDevice(server) {
  return createTestServices({ adapters: createFakeAdapters({ cloud: server.createClient() }) });
}

export async function joinDevice(device, firstDevice) {
  await device.services.sync.joinWithKey((await firstDevice.services.sync.getSyncKey()).syncKey);
  await syncInOrder(device);
}

/** Returns { server, phone, tablet }. Both hold the records of buildBackupSeed(), and only phone has the images. */
export async function createSyncedDevices() {
  const server = createFakeCloudServer();
  const phone = await createSeededDevice({ adapters: createFakeAdapters({ cloud: server.createClient() }) });
  const tablet = await createEmptyDevice(server);
  await syncInOrder(phone);
  await joinDevice(tablet, phone);
  return { server, phone, tablet };
}

export function readStorageText({ adapters }) {
  return [...adapters.storage.values.values()].join();
}

/** Returns the decrypted payloads of the user that device is signed in as. */
export async function readCloudText(server, { adapters, services }) {
  const encryptionKey = deriveEncryptionKey((await services.sync.getSyncKey()).syncKey);
  const documents = server.listDocuments(await adapters.cloud.getUserId());
  return JSON.stringify(await decryptDocuments(adapters.crypto, encryptionKey, documents));
}
