import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import { STUDENT_ID } from "../../support/builders";
import {
  createDevice,
  createDevicePair,
  failNextCall,
  interceptNextCall,
  launchDevice,
  stallNextCall,
  syncDevices,
} from "../../support/sync/devices";

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCloudServer();
});
afterEach(() => jest.useRealTimers());

describe("the first launch", () => {
  test("does not sign in until the key is stored", async () => {
    const device = await createDevice(server);
    device.adapters.secureStorage.setWritesFailing(true);
    await device.sync.syncNow();

    expect(server.listUserIds()).toEqual([]);
  });

  test("reports no problem at any time during a normal sign-in", async () => {
    const device = await createDevice(server);
    const problems = new Set();
    device.sync.subscribe(() => problems.add(device.sync.getStatus().problem));
    await syncDevices(device);

    expect([...problems]).toEqual([null]);
  });

  test("reports the cloud as unavailable while the sign-in is slow", async () => {
    const device = await createDevice(server);
    stallNextCall(device, "createAnonymousUser");
    device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(8_000);

    expect(device.sync.getStatus().problem).toBe("unavailable");
  });

  test("retries a refused sign-in", async () => {
    const device = await createDevice(server);
    failNextCall(device, "createAnonymousUser", "auth/operation-not-allowed");

    expect([await device.sync.syncNow(), await device.sync.syncNow()]).toEqual([false, true]);
  });
});

describe("the identity does not fork", () => {
  test("when secure storage cannot be read", async () => {
    const { phone } = await createDevicePair(server);
    const storedValues = new Map(phone.adapters.secureStorage.values);
    phone.adapters.secureStorage.setReadsFailing(true);
    await (await phone.relaunch()).sync.syncNow();

    expect(phone.adapters.secureStorage.values).toEqual(storedValues);
  });

  test.each(["auth/network-request-failed", "auth/too-many-requests"])(
    "when signing in fails with %s",
    async (code) => {
      const { phone } = await createDevicePair(server);
      const signedOut = await launchDevice({ ...phone.adapters, cloud: server.createClient() });
      failNextCall(signedOut, "signIn", code);
      await signedOut.sync.syncNow();

      expect(server.listUserIds()).toHaveLength(1);
    },
  );

  test("when two devices race to recreate a deleted user", async () => {
    const { phone, tablet } = await createDevicePair(server);
    server.deleteAllUsers();
    interceptNextCall(phone, "linkCredential", async (sendRequest) => {
      await syncDevices(tablet);
      return sendRequest();
    });
    await phone.sync.syncNow();
    await syncDevices(phone);

    expect(await phone.getUserId()).toBe(await tablet.getUserId());
  });

  test("when the sign-in of a timed-out join completes later", async () => {
    const { phone, tablet } = await createDevicePair(server);
    const otherKey = await (await createDevice(server)).getSyncKey();
    const stalledCall = stallNextCall(tablet, "signIn");
    tablet.sync.joinWithKey(otherKey);
    const sendSignIn = await stalledCall;
    await jest.advanceTimersByTimeAsync(30_000);
    await sendSignIn();
    await syncDevices(tablet);

    expect(await tablet.getUserId()).toBe(await phone.getUserId());
  });
});

describe("joinWithKey", () => {
  test("uploads the device's records even if the app exits before its first sync", async () => {
    const { phone } = await createDevicePair(server);
    const otherDevice = await createDevice(server);
    phone.adapters.storage.setWritesFailing(true);
    await phone.sync.joinWithKey(await otherDevice.getSyncKey());
    await phone.sync.syncNow();
    phone.adapters.storage.setWritesFailing(false);
    await syncDevices(await phone.relaunch(), otherDevice);

    expect(otherDevice.listStudentIds()).toEqual([STUDENT_ID]);
  });

  test("during a push is not mistaken for a refusal", async () => {
    const { phone } = await createDevicePair(server);
    const otherDevice = await createDevice(server);
    await phone.updateStudent({ notes: "In flight" });
    interceptNextCall(phone, "commitDocuments", async (sendRequest) => {
      await phone.sync.joinWithKey(await otherDevice.getSyncKey());
      return sendRequest();
    });
    await phone.sync.syncNow();
    await syncDevices(phone, otherDevice);

    expect(otherDevice.getStudentRecords().student.notes).toBe("In flight");
  });

  test("recognizes the device's own key", async () => {
    const { phone } = await createDevicePair(server);

    expect(await phone.sync.joinWithKey(await phone.getSyncKey())).toBe("sameKey");
  });

  test("tells a cloud failure from an unknown key", async () => {
    const { phone } = await createDevicePair(server);
    const device = await createDevice(server);
    failNextCall(device, "signIn", "auth/network-request-failed");

    expect(await device.sync.joinWithKey(await phone.getSyncKey())).toBe("unavailable");
  });
});

describe("the sync key", () => {
  test("is withheld until it is linked", async () => {
    const device = await createDevice(server);
    failNextCall(device, "linkCredential", "auth/network-request-failed");

    expect(await device.sync.getSyncKey()).toEqual({ status: "unavailable" });
  });

  test("needs no cloud call after a relaunch once it is linked", async () => {
    const { phone } = await createDevicePair(server);
    failNextCall(phone, "linkCredential");

    expect(await (await phone.relaunch()).getSyncKey()).toBe(await phone.getSyncKey());
  });

  test("is in neither the log nor ordinary storage", async () => {
    const { phone, tablet } = await createDevicePair(server);
    const texts = [phone, tablet].flatMap(({ log, adapters }) => [
      log.exportText(),
      ...adapters.storage.values.values(),
    ]);

    expect(texts.join()).not.toContain(await phone.getSyncKey());
  });
});
