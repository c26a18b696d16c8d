// The fixture is what the first release uploads. Never regenerate it: add another for a new format.
import { base64 } from "@scure/base";
import { deriveCredential } from "../../../domain/sync/syncKey";
import { createFakeCloudServer } from "../../fakes/createFakeCloudServer";
import fixture from "../../fixtures/formatVersion1/cloud.json";
import { createDevice, syncDevices } from "../../support/sync/devices";

let device;
let userId;

beforeEach(async () => {
  const server = createFakeCloudServer();
  const client = server.createClient();
  userId = await client.createAnonymousUser();
  await client.linkCredential(deriveCredential(fixture.syncKey));
  const documents = fixture.documents.map((document) => ({ ...document, payload: base64.decode(document.payload) }));
  await client.commitDocuments(userId, 0, documents);
  device = await createDevice(server);
});

test("cloud documents of formatVersion 1 open whole", async () => {
  await device.sync.joinWithKey(fixture.syncKey);
  await syncDevices(device);

  expect(device.store.exportTables()).toMatchObject(fixture.tables);
});

test("an identity stored by the first release still signs in", async () => {
  const storedText = JSON.stringify({ syncKey: fixture.syncKey, userId, isLinked: true });
  await device.adapters.secureStorage.setItem("shirttail.syncIdentity", storedText);
  await syncDevices(device);

  expect(await device.getUserId()).toBe(userId);
});
