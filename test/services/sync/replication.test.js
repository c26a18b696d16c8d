import { strToU8 } from "fflate";
import { MAX_PAYLOAD_BYTES, PAYLOAD_FORMAT_VERSION } from "../../../domain/sync/payload";
import { deriveEncryptionKey } from "../../../domain/sync/syncKey";
import { MAX_BATCH_BYTES } from "../../../services/sync/push";
import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import { buildEvent, STUDENT_ID } from "../../support/builders";
import { createDevicePair, createJoinedDevice, launchDevice, syncDevices } from "../../support/sync/devices";

let server;
let phone;
let tablet;

beforeEach(async () => {
  server = createFakeCloudServer();
  ({ phone, tablet } = await createDevicePair(server));
});

function addEvents(eventCount, overrides) {
  return phone.store.edit((transaction) => {
    for (let index = 0; index < eventCount; index += 1) transaction.create("event", buildEvent(overrides));
  });
}

async function writeStudentPayload(payload) {
  const { cloud } = tablet.adapters;
  const userId = await tablet.getUserId();
  const head = await cloud.getHead(userId);
  const document = { id: STUDENT_ID, recordType: "student", updatedAt: head + 1, deleted: false, payload };
  await cloud.commitDocuments(userId, head, [document]);
}

async function findStudentDocument() {
  return server.listDocuments(await phone.getUserId()).find(({ id }) => id === STUDENT_ID);
}

describe("traffic", () => {
  test("a sync with nothing to do writes nothing, in the cloud or on the device", async () => {
    const commitDocuments = jest.spyOn(phone.adapters.cloud, "commitDocuments");
    const writeCount = phone.adapters.storage.getWriteCount();
    await syncDevices(phone, await phone.relaunch());

    expect(commitDocuments).not.toHaveBeenCalled();
    expect(phone.adapters.storage.getWriteCount()).toBe(writeCount);
  });

  test("pulled records are not uploaded again", async () => {
    const commitDocuments = jest.spyOn(tablet.adapters.cloud, "commitDocuments");
    await phone.updateStudent({ notes: "Edited" });
    await phone.saveItemProgress({ complete: true });
    await syncDevices(phone, tablet);

    expect(commitDocuments).not.toHaveBeenCalled();
  });

  test("a push commits 200 records at a time", async () => {
    const commitDocuments = jest.spyOn(phone.adapters.cloud, "commitDocuments");
    await addEvents(450);
    await syncDevices(phone);

    expect(commitDocuments.mock.calls.map(([, , documents]) => documents.length)).toEqual([200, 200, 50]);
  });

  test("a push of long records is split by size", async () => {
    const commitDocuments = jest.spyOn(phone.adapters.cloud, "commitDocuments");
    await addEvents(Math.ceil(MAX_BATCH_BYTES / 10_000), { notes: "x".repeat(10_000) });
    await syncDevices(phone);

    expect(commitDocuments).toHaveBeenCalledTimes(2);
  });

  test("a pull of more than one page delivers every record", async () => {
    await addEvents(1_001);
    await syncDevices(phone, tablet);

    expect(tablet.getStudentRecords().events).toHaveLength(1_001);
  });

  test("a push reports its progress", async () => {
    await addEvents(450);
    const progressValues = new Set();
    phone.sync.subscribe(() => progressValues.add(phone.sync.getStatus().progress));
    await syncDevices(phone);

    expect([...progressValues].filter(Boolean)).toEqual(
      [0, 200, 400].map((completedCount) => ({ direction: "upload", completedCount, totalCount: 450 })),
    );
  });

  test.each(["push", "pull"])("a large %s yields to the event loop", async (direction) => {
    await addEvents(200);
    if (direction === "pull") await syncDevices(phone);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await syncDevices(direction === "pull" ? tablet : phone);

    expect(onTimer).toHaveBeenCalled();
  });

  test("a record over the payload limit stays on the device and does not block the others", async () => {
    await phone.updateStudent({ notes: "x".repeat(MAX_PAYLOAD_BYTES) });
    await phone.addStudent({ id: "student-2" });
    await syncDevices(phone);

    expect(phone.store.listDirtyRecords().map(({ record }) => record.id)).toEqual([STUDENT_ID]);
  });
});

describe("a record from a newer release", () => {
  let readablePayload;
  let newerPayload;

  beforeEach(async () => {
    await tablet.updateStudent({ notes: "From the newer release" });
    await syncDevices(tablet);
    readablePayload = (await findStudentDocument()).payload;
    const plaintext = strToU8(JSON.stringify({ formatVersion: PAYLOAD_FORMAT_VERSION + 1 }));
    const encryptionKey = deriveEncryptionKey(await tablet.getSyncKey());
    newerPayload = await tablet.adapters.crypto.encrypt(encryptionKey, plaintext, strToU8(`student/${STUDENT_ID}`));
    await writeStudentPayload(newerPayload);
    await syncDevices(phone);
  });

  test("is reported", () => {
    expect(phone.sync.getStatus().newerCount).toBe(1);
  });

  test("is not overwritten by an edit, even after a relaunch", async () => {
    await phone.updateStudent({ phone: "555-0100" });
    await syncDevices(phone, await phone.relaunch());

    expect((await findStudentDocument()).payload).toBe(newerPayload);
  });

  test("does not block other uploads", async () => {
    await phone.updateStudent({ phone: "555-0100" });
    await phone.addStudent({ id: "student-2" });
    await syncDevices(phone, tablet);

    expect(tablet.listStudentIds()).toContain("student-2");
  });

  test("is read again after an app update, and merges with the edit that waited", async () => {
    await phone.updateStudent({ phone: "555-0100" });
    // Replacing the payload without moving the head stands in for a release that can parse it.
    (await findStudentDocument()).payload = readablePayload;
    const updated = await launchDevice({ ...phone.adapters, appInfo: { version: "2.0.0" } });
    await syncDevices(updated);

    expect(updated.getStudentRecords().student).toMatchObject({ notes: "From the newer release", phone: "555-0100" });
    expect(updated.store.countDirtyRecords()).toBe(0);
  });
});

describe("a record that does not decrypt", () => {
  beforeEach(() => writeStudentPayload(new Uint8Array(64)));

  test("is reported and does not block the others", async () => {
    await tablet.addStudent({ id: "student-2" });
    await syncDevices(tablet, phone);

    expect(phone.sync.getStatus().unreadableCount).toBe(1);
    expect(phone.listStudentIds()).toEqual([STUDENT_ID, "student-2"]);
  });

  test("is replaced by the next edit of the device's copy", async () => {
    await phone.updateStudent({ notes: "Repaired" });
    await syncDevices(tablet, phone, tablet);

    expect([phone, tablet].map(({ sync }) => sync.getStatus().unreadableCount)).toEqual([0, 0]);
  });

  test("includes a valid payload copied from another id", async () => {
    await tablet.addStudent({ id: "student-2" });
    await syncDevices(tablet);
    await writeStudentPayload(server.listDocuments(await phone.getUserId()).at(-1).payload);
    await syncDevices(phone);

    expect(phone.sync.getStatus().unreadableCount).toBe(1);
  });
});

describe("recovery", () => {
  function corruptValue(keySuffix) {
    const { values } = phone.adapters.storage;
    const key = [...values.keys()].find((storedKey) => storedKey.endsWith(keySuffix));
    values.set(key, values.get(key).slice(0, 20));
  }

  test("a corrupt partition comes back from the cloud", async () => {
    corruptValue(`student/${STUDENT_ID}`);
    const relaunched = await phone.relaunch();
    await syncDevices(relaunched);

    expect(relaunched.listStudentIds()).toEqual([STUDENT_ID]);
  });

  test("a corrupt partition comes back even if the launch that found it never synced", async () => {
    corruptValue(`student/${STUDENT_ID}`);
    await phone.relaunch();
    const relaunched = await phone.relaunch();
    await syncDevices(relaunched);

    expect(relaunched.listStudentIds()).toEqual([STUDENT_ID]);
  });

  test("a corrupt checkpoint is rebuilt", async () => {
    corruptValue("syncCheckpoint");
    await tablet.updateStudent({ notes: "Edited" });
    const relaunched = await phone.relaunch();
    await syncDevices(tablet, relaunched);

    expect(relaunched.getStudentRecords().student.notes).toBe("Edited");
  });

  test("a page that could not be stored is pulled again", async () => {
    await tablet.updateStudent({ notes: "Edited" });
    await syncDevices(tablet);
    phone.adapters.storage.failNextWrite();
    await phone.sync.syncNow();
    expect(phone.sync.getStatus().problem).toBe("storageFailed");

    await syncDevices(phone);
    expect(phone.getStudentRecords().student.notes).toBe("Edited");
  });

  test.each(["deleteAllDocuments", "deleteAllUsers"])("the device refills the cloud after %s", async (methodName) => {
    server[methodName]();
    await syncDevices(phone);

    expect((await createJoinedDevice(server, phone)).listStudentIds()).toEqual([STUDENT_ID]);
  });

  test("a push succeeds after the latest document was deleted outside the app", async () => {
    await tablet.addStudent({ id: "student-2" });
    await syncDevices(tablet);
    jest.spyOn(phone.adapters.cloud, "listDocuments").mockResolvedValue([]);
    await phone.updateStudent({ notes: "Edited" });

    expect(await phone.sync.syncNow()).toBe(true);
  });
});
