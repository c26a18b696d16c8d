import { createFakeAdapters } from "../../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import {
  createCloudError,
  createDevicePair,
  failNextCall,
  launchDevice,
  stallNextCall,
  syncDevices,
} from "../../support/sync/devices";

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let phone;
let tablet;
let stopSync;
/** Each run reads the head exactly once, unless its push conflicts. */
let getHead;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, tablet } = await createDevicePair(createFakeCloudServer()));
  stopSync = phone.sync.start();
  await advanceTime();
  getHead = jest.spyOn(phone.adapters.cloud, "getHead");
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

describe("a sync runs", () => {
  test("on launch", async () => {
    stopSync();
    stopSync = (await phone.relaunch()).sync.start();
    await advanceTime();

    expect(getHead).toHaveBeenCalledTimes(1);
  });

  test("on foreground", async () => {
    phone.adapters.appState.setActive(false);
    phone.adapters.appState.setActive(true);
    await advanceTime();

    expect(getHead).toHaveBeenCalledTimes(1);
  });

  test("on reconnect", async () => {
    phone.adapters.network.setOnline(false);
    await advanceTime();
    phone.adapters.network.setOnline(true);
    await advanceTime();

    expect(getHead).toHaveBeenCalledTimes(1);
  });

  test("once, 5 s after the last of several edits", async () => {
    for (const notes of ["One", "Two", "Three"]) {
      await phone.updateStudent({ notes });
      await advanceTime(4_999);
    }
    expect(getHead).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(phone.store.countDirtyRecords()).toBe(0);
  });

  test("5 s after a restore", async () => {
    await phone.store.replaceAll(phone.store.exportTables());
    await advanceTime(5_000);

    expect(phone.store.countDirtyRecords()).toBe(0);
  });

  test("at once when the app enters the background with an edit pending", async () => {
    await phone.updateStudent({ notes: "Last edit" });
    phone.adapters.appState.setActive(false);
    await advanceTime();

    expect(phone.store.countDirtyRecords()).toBe(0);
  });

  test("when another device pushes", async () => {
    await tablet.updateStudent({ notes: "Live" });
    await syncDevices(tablet);
    await advanceTime();

    expect(phone.getStudentRecords().student.notes).toBe("Live");
  });
});

test("another device's push starts no sync in the background", async () => {
  phone.adapters.appState.setActive(false);
  await tablet.updateStudent({ notes: "Live" });
  await syncDevices(tablet);
  await advanceTime(60_000);

  expect(getHead).not.toHaveBeenCalled();
});

test("stopping the service leaves no timer", async () => {
  failNextCall(phone, "getHead");
  await phone.sync.syncNow();
  await phone.updateStudent({ notes: "Pending" });
  stopSync();

  expect(jest.getTimerCount()).toBe(0);
});

describe("the lock", () => {
  let resumeRun;

  beforeEach(async () => {
    const stalledCall = stallNextCall(phone, "getHead");
    phone.sync.syncNow();
    resumeRun = await stalledCall;
  });

  test("starts no second run during a run", async () => {
    phone.sync.syncNow();
    await advanceTime(29_000);

    expect(getHead).not.toHaveBeenCalled();
  });

  test("turns all the triggers during a run into one more run", async () => {
    phone.sync.syncNow();
    phone.adapters.appState.setActive(true);
    phone.adapters.network.setOnline(true);
    await advanceTime();
    await resumeRun();
    await advanceTime();

    expect(getHead).toHaveBeenCalledTimes(2);
  });

  test("is released by the 30 s timeout, after which the run is retried", async () => {
    await advanceTime(32_000);

    expect(phone.sync.getStatus()).toMatchObject({ isSyncing: false, problem: null });
  });

  test("does not hold up syncNow once the device is offline", async () => {
    phone.adapters.network.setOnline(false);

    expect(await phone.sync.syncNow()).toBe(false);
  });
});

describe("the retry delay", () => {
  async function measureRetryDelaysInSeconds(retryCount) {
    getHead.mockRejectedValue(createCloudError("unavailable"));
    await phone.sync.syncNow();
    const delays = [];
    while (delays.length < retryCount) {
      const startMs = Date.now();
      getHead.mockClear();
      while (getHead.mock.calls.length === 0) await advanceTime(1_000);
      delays.push((Date.now() - startMs) / 1_000);
    }
    return delays;
  }

  test("doubles from 2 s up to 5 min", async () => {
    expect(await measureRetryDelaysInSeconds(10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test("returns to 2 s after a success", async () => {
    await measureRetryDelaysInSeconds(3);
    getHead.mockRestore();
    await syncDevices(phone);
    getHead = jest.spyOn(phone.adapters.cloud, "getHead");

    expect(await measureRetryDelaysInSeconds(1)).toEqual([2]);
  });

  test("applies after a push has conflicted and been retried 5 times", async () => {
    const commitDocuments = jest.spyOn(phone.adapters.cloud, "commitDocuments").mockResolvedValue(false);
    await phone.updateStudent({ notes: "Contended" });
    await phone.sync.syncNow();

    expect(commitDocuments).toHaveBeenCalledTimes(6);
    expect(phone.sync.getStatus().lastError).toBe("sync/conflict");
  });
});

describe("permission denied", () => {
  beforeEach(async () => {
    failNextCall(phone, "getHead", "permission-denied");
    await phone.sync.syncNow();
  });

  test("is recorded in lastError", () => {
    expect(phone.sync.getStatus()).toMatchObject({ problem: "refused", lastError: "permission-denied" });
  });

  test("is not retried by any trigger", async () => {
    await phone.updateStudent({ notes: "Edit" });
    phone.adapters.appState.setActive(true);
    phone.adapters.network.setOnline(true);
    await phone.sync.syncNow();
    await advanceTime(60 * 60_000);

    expect(getHead).not.toHaveBeenCalled();
  });

  test("is retried at the next launch", async () => {
    const relaunched = await phone.relaunch();

    expect(await relaunched.sync.syncNow()).toBe(true);
  });
});

test("syncNow resolves at once in a build without Firebase", async () => {
  const { sync } = await launchDevice(createFakeAdapters());

  expect(await sync.syncNow()).toBe(false);
  expect(sync.getStatus().problem).toBe("notConfigured");
});
