import { createDevice, createJoinedDevice } from "../support/sync/devices";
import { createEmulatorServer } from "../support/sync/emulatorServer";

const server = createEmulatorServer();
const stopFunctions = [];

afterEach(async () => {
  stopFunctions.forEach((stopSync) => stopSync());
  await server.closeClients();
});

function waitForPull(store) {
  return new Promise((resolve) => store.subscribe(({ source }) => source === "pull" && resolve()));
}

test("acceptance check 9: a student added in airplane mode uploads on reconnect and appears on a second device", async () => {
  const phone = await createDevice(server);
  const tablet = await createJoinedDevice(server, phone);
  stopFunctions.push(phone.sync.start(), tablet.sync.start());
  await Promise.all([phone.sync.syncNow(), tablet.sync.syncNow()]);

  phone.adapters.network.setOnline(false);
  const student = await phone.addStudent();
  await phone.sync.syncNow();
  expect(await tablet.adapters.cloud.getHead(await tablet.getUserId())).toBe(0);

  phone.adapters.network.setOnline(true);
  await waitForPull(tablet.store);
  expect(tablet.getStudentRecords().student).toEqual(student);
});
