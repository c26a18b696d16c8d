import { once } from "node:events";
import { createServer } from "node:http";
import { buildEvent } from "../support/builders";
import { createDevice, createDevicePair, syncDevices } from "../support/sync/devices";
import { createEmulatorServer, readEmulatorAddresses } from "../support/sync/emulatorServer";

const server = createEmulatorServer();

afterEach(() => server.closeClients());

test("a push of more than one batch delivers every record", async () => {
  const { phone, tablet } = await createDevicePair(server);
  await phone.store.edit((transaction) => {
    for (let index = 0; index < 201; index += 1) transaction.create("event", buildEvent());
  });
  await syncDevices(phone, tablet);

  expect(tablet.getStudentRecords().events).toHaveLength(201);
});

test("listDocuments returns one page after the cursor, in upload order", async () => {
  const cloud = server.createClient();
  const userId = await cloud.createAnonymousUser();
  const documents = ["d", "c", "b", "a"].map((id, index) => ({
    id,
    recordType: "event",
    updatedAt: index + 1,
    deleted: false,
    payload: Uint8Array.of(index, 255),
  }));
  await cloud.commitDocuments(userId, 0, documents);

  expect(await cloud.listDocuments(userId, 1, 2)).toEqual(documents.slice(1, 3));
});

test("a request for another user's data rejects with the code that stops sync", async () => {
  const { phone } = await createDevicePair(server);

  await expect(phone.adapters.cloud.getHead("other-user")).rejects.toMatchObject({ code: "permission-denied" });
});

describe("a connected device whose requests are dropped", () => {
  const droppingServer = createServer((request) => request.socket.destroy());

  beforeAll(() => once(droppingServer.listen(0, readEmulatorAddresses().host), "listening"));
  afterAll(() => once(droppingServer.close(), "close"));
  // After a failed request, Firebase Auth leaves a 30 s timer running, which would keep Jest from exiting.
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test.each(["authPort", "firestorePort"])("on %s reports the cloud as unavailable", async (portName) => {
    const emulators = { ...readEmulatorAddresses(), [portName]: droppingServer.address().port };
    const { sync } = await createDevice({ createClient: () => server.createClient(emulators) });
    await sync.syncNow();

    expect(sync.getStatus()).toMatchObject({ problem: "unavailable", lastSyncedAt: null });
  });
});
