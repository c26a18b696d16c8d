import { millisecondsInDay } from "date-fns/constants";
import { dequal } from "dequal";
import * as fc from "fast-check";
import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import { buildEvent } from "../../support/builders";
import {
  createCloudError,
  createDevicePair,
  createJoinedDevice,
  failNextCall,
  interceptNextCall,
  syncDevices,
} from "../../support/sync/devices";

const ALL_EDIT_TYPES = ["editField", "addEvent", "toggleItem", "delete", "undelete", "purge", "restore"];
const RUN_OPTIONS = { seed: 1, numRuns: 150 };

/** Each injects one fault into the next sync of device. */
const FAULT_INJECTORS = {
  none() {},
  offline: (device) => device.adapters.network.setOnline(false),
  failedPull: (device) => failNextCall(device, "listDocuments"),
  failedPush: (device) => failNextCall(device, "commitDocuments"),
  failedStorage: (device) => device.adapters.storage.setWritesFailing(true),
  failedStorageAfterCommit: (device) =>
    interceptNextCall(device, "commitDocuments", (sendRequest) => {
      device.adapters.storage.setWritesFailing(true);
      return sendRequest();
    }),
  lostAcknowledgement: (device) =>
    interceptNextCall(device, "commitDocuments", async (sendRequest) => {
      await sendRequest();
      throw createCloudError("unavailable");
    }),
  racingPush: (device, otherDevice) =>
    interceptNextCall(device, "commitDocuments", async (sendRequest) => {
      await syncDevices(otherDevice);
      return sendRequest();
    }),
};

async function syncWithFault(device, otherDevice, faultName) {
  const cloudMethods = { ...device.adapters.cloud };
  FAULT_INJECTORS[faultName](device, otherDevice);
  await device.sync.syncNow();
  Object.assign(device.adapters.cloud, cloudMethods);
  device.adapters.network.setOnline(true);
  device.adapters.storage.setWritesFailing(false);
}

/** Applies step to one of devices, and records in model what must survive. */
async function applyStep(devices, model, { type, deviceIndex, fieldName, faultName }, uniqueValue) {
  const device = devices[deviceIndex];
  const isVisible = device.getStudentRecords() !== null;
  const isSoftDeleted = device.store.listDeletedStudentRecords().length > 0;
  devices.forEach(({ adapters }) => adapters.clock.advanceTime(1_000));

  if (type === "sync") await syncWithFault(device, devices[(deviceIndex + 1) % devices.length], faultName);
  if (type === "relaunch") devices[deviceIndex] = await device.relaunch();
  if (type === "restore") await device.store.replaceAll(model.backupTables);
  if (type === "undelete" && isSoftDeleted) await device.undeleteStudent();
  if (type === "purge" && isSoftDeleted) await device.purgeStudent();
  if (!isVisible) return;

  if (type === "delete") await device.deleteStudent();
  if (type === "addEvent") model.eventIds.push((await device.createRecord("event", buildEvent())).id);
  if (type === "toggleItem") {
    await device.saveItemProgress({ complete: !device.getStudentRecords().itemProgress[0]?.complete });
  }
  if (type === "editField") {
    const { updatedAt } = await device.updateStudent({ [fieldName]: uniqueValue });
    model.edits.push({ sortKey: `${updatedAt} ${uniqueValue}`, fieldName, value: uniqueValue });
  }
}

/** Runs steps on three devices, syncs them without faults, and adds a fourth that has only the cloud's copy. */
async function simulateDevices(server, { clockSkewsMs, steps }) {
  const { phone, tablet } = await createDevicePair(server);
  const devices = [phone, tablet, await createJoinedDevice(server, phone)];
  devices.forEach(({ adapters }, index) => adapters.clock.advanceTime(clockSkewsMs[index]));
  const model = { backupTables: phone.store.exportTables(), eventIds: [], edits: [] };
  for (const [index, step] of steps.entries()) await applyStep(devices, model, step, `value ${100 + index}`);
  await syncDevices(...devices, ...devices, ...devices);
  return { model, devices: [...devices, await createJoinedDevice(server, devices[0])] };
}

function indexRecords({ store }) {
  const records = Object.values(store.exportTables()).flat();
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

const hasConverged = (devices) => devices.every((device) => dequal(indexRecords(device), indexRecords(devices[0])));

function hasEveryEdit(device, { eventIds, edits }) {
  const { student, events } = device.getStudentRecords();
  const sortedEdits = edits.toSorted((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const latestValues = Object.fromEntries(sortedEdits.map(({ fieldName, value }) => [fieldName, value]));
  return events.length === eventIds.length && dequal(student, { ...student, ...latestValues });
}

function generateHistory(editTypes) {
  const step = fc.record({
    type: fc.oneof(fc.constant("sync"), fc.constantFrom("relaunch", ...editTypes)),
    deviceIndex: fc.nat(2),
    fieldName: fc.constantFrom("notes", "phone", "email", "certNumber"),
    faultName: fc.constantFrom(...Object.keys(FAULT_INJECTORS)),
  });
  return fc.record({
    clockSkewsMs: fc.array(fc.integer({ min: -millisecondsInDay, max: millisecondsInDay }), {
      minLength: 3,
      maxLength: 3,
    }),
    steps: fc.array(step, { maxLength: 80, size: "max" }),
  });
}

function createNoLostEditProperty(createServer) {
  return fc.asyncProperty(generateHistory(["editField", "addEvent", "toggleItem"]), async (history) => {
    const { devices, model } = await simulateDevices(createServer(), history);
    return hasConverged(devices) && hasEveryEdit(devices[0], model);
  });
}

function createServerWithoutHeadCheck() {
  const server = createFakeCloudServer();
  return {
    createClient() {
      const client = server.createClient();
      const commitDocuments = async (userId, _expectedHead, documents) =>
        client.commitDocuments(userId, await client.getHead(userId), documents);
      return { ...client, commitDocuments };
    },
  };
}

test("three devices with skewed clocks and faults converge with no lost edit", async () => {
  const { counterexample } = await fc.check(createNoLostEditProperty(createFakeCloudServer), RUN_OPTIONS);

  expect(counterexample).toBeNull();
});

test("the same property fails when the server does not check the head", async () => {
  const property = createNoLostEditProperty(createServerWithoutHeadCheck);
  const { errorInstance } = await fc.check(property, { ...RUN_OPTIONS, endOnFailure: true });

  expect(errorInstance.message).toBe("Property failed by returning false");
});

test("three devices converge through deletes, undeletes, purges and restores", async () => {
  const property = fc.asyncProperty(generateHistory(ALL_EDIT_TYPES), async (history) => {
    const { devices } = await simulateDevices(createFakeCloudServer(), history);
    return hasConverged(devices);
  });

  expect((await fc.check(property, RUN_OPTIONS)).counterexample).toBeNull();
});

test("no history of deletes, undeletes, purges and restores stores a record that fails verification", async () => {
  const property = fc.asyncProperty(generateHistory(ALL_EDIT_TYPES), async (history) => {
    const { devices } = await simulateDevices(createFakeCloudServer(), history);
    const relaunchedDevices = await Promise.all(devices.map((device) => device.relaunch()));
    await syncDevices(...relaunchedDevices);
    return relaunchedDevices.every(
      ({ store, sync }) => store.getLoadProblems().quarantinedCount + sync.getStatus().unreadableCount === 0,
    );
  });

  expect((await fc.check(property, RUN_OPTIONS)).counterexample).toBeNull();
});
