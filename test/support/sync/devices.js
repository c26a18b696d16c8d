import { AppError } from "../../../domain/errors";
import { getItemProgressId } from "../../../domain/records/schemas/itemProgress";
import { loadLog } from "../../../services/log";
import { loadRecordStore } from "../../../services/records/recordStore";
import { createSyncService } from "../../../services/sync";
import { createFakeAdapters } from "../../fakes/createFakeAdapters";
import { buildStudent, STUDENT_ID } from "../builders";

/** Loads the store and the sync service on adapters. The service is not started, so it runs only on syncNow(). */
export async function launchDevice(adapters) {
  const log = await loadLog({ adapters });
  const store = await loadRecordStore({ adapters, log });
  const sync = createSyncService({ adapters, store, log });
  const createRecord = (recordType, values) => store.edit((transaction) => transaction.create(recordType, values));
  const updateRecord = (...args) => store.edit((transaction) => transaction.update(...args));

  return {
    adapters,
    log,
    store,
    sync,
    createRecord,
    updateRecord,
    relaunch: () => launchDevice(adapters),
    getUserId: () => adapters.cloud.getUserId(),
    getSyncKey: async () => (await sync.getSyncKey()).syncKey,
    getStudentRecords: () => store.getStudentRecords(STUDENT_ID),
    listStudentIds: () =>
      store
        .listStudentRecords()
        .map(({ student }) => student.id)
        .sort(),
    addStudent: (overrides) => createRecord("student", buildStudent(overrides)),
    updateStudent: (changes) => updateRecord("student", { id: STUDENT_ID }, changes),
    deleteStudent: () =>
      updateRecord("student", { id: STUDENT_ID }, { deleted: true, deletedAt: adapters.clock.getNow().toISOString() }),
    undeleteStudent: () => store.edit((transaction) => transaction.undeleteStudent(STUDENT_ID)),
    purgeStudent: () => store.edit((transaction) => transaction.purgeStudent(STUDENT_ID)),
    saveItemProgress(changes, templateItemId = "item-1") {
      const keys = { id: getItemProgressId(STUDENT_ID, templateItemId), studentId: STUDENT_ID, templateItemId };
      return store.edit((transaction) => transaction.upsert("itemProgress", { ...keys, ...changes }));
    },
  };
}

/** Returns a freshly installed device. server is a fake cloud server or the emulator server. */
export function createDevice(server) {
  return launchDevice(createFakeAdapters({ cloud: server.createClient() }));
}

/** Syncs each of devices in turn. Rejects when a sync fails. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    const isSynced = await device.sync.syncNow();
    if (!isSynced) throw new Error(`syncNow failed with status ${JSON.stringify(device.sync.getStatus())}`);
  }
}

/** Returns a new device that has joined firstDevice and pulled its records. */
export async function createJoinedDevice(server, firstDevice) {
  const device = await createDevice(server);
  const result = await device.sync.joinWithKey(await firstDevice.getSyncKey());
  if (result !== "joined") throw new Error(`joinWithKey resolved with "${result}"; expected "joined"`);
  await syncDevices(device);
  return device;
}

/** Returns two synced devices that share the student of buildStudent(). */
export async function createDevicePair(server) {
  const phone = await createDevice(server);
  await phone.addStudent();
  await syncDevices(phone);
  return { phone, tablet: await createJoinedDevice(server, phone) };
}

export function createCloudError(code) {
  return new AppError(code, `Simulated cloud error ${code}`);
}

/** Replaces the next call of the cloud method methodName with intercept(sendRequest). */
export function interceptNextCall(device, methodName, intercept) {
  const { cloud } = device.adapters;
  const originalMethod = cloud[methodName];
  cloud[methodName] = async (...args) => {
    cloud[methodName] = originalMethod;
    return intercept(() => originalMethod(...args));
  };
}

export function failNextCall(device, methodName, code = "unavailable") {
  interceptNextCall(device, methodName, () => Promise.reject(createCloudError(code)));
}

/** Stalls the next call of methodName. Resolves when it is made, with an async function that sends its request. */
export function stallNextCall(device, methodName) {
  return new Promise((onCall) => {
    interceptNextCall(
      device,
      methodName,
      (sendRequest) => new Promise((resolve, reject) => onCall(() => sendRequest().then(resolve, reject))),
    );
  });
}
