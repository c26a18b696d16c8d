import { buildEndorsement, buildEvent, buildInstructor } from "../support/builders";
import { createDevice, syncDevices } from "../support/sync/devices";
import { createEmulatorServer, EMULATOR_CONFIG, readEmulatorAddresses } from "../support/sync/emulatorServer";

const server = createEmulatorServer();
let rawDocuments;

/** Reads the documents as the project's administrator sees them. "owner" is the emulator's documented admin token. */
async function fetchRawDocuments(userId) {
  const { host, firestorePort } = readEmulatorAddresses();
  const path = `projects/${EMULATOR_CONFIG.projectId}/databases/(default)/documents/users/${userId}/records`;
  const response = await fetch(`http://${host}:${firestorePort}/v1/${path}`, {
    headers: { Authorization: "Bearer owner" },
  });
  return (await response.json()).documents;
}

beforeAll(async () => {
  const device = await createDevice(server);
  await device.createRecord("instructor", buildInstructor({ name: "Jordan Reyes", certNumber: "1234567CFI" }));
  await device.addStudent({ lastName: "Okafor", email: "maya@example.com", notes: "Nervous in crosswinds" });
  await device.saveItemProgress({ note: "More right rudder" });
  await device.createRecord("endorsement", buildEndorsement({ text: "I certify that the student is proficient." }));
  await device.createRecord("event", buildEvent({ examiner: "Whitfield" }));
  await syncDevices(device);
  rawDocuments = await fetchRawDocuments(await device.getUserId());
});
afterAll(() => server.closeClients());

test("each raw document has only a type, a time, a deleted flag and a payload", () => {
  const fieldNames = rawDocuments.map(({ fields }) => Object.keys(fields).sort());
  expect(fieldNames).toEqual(Array(5).fill(["deleted", "payload", "recordType", "updatedAt"]));
});

test.each(["Reyes", "1234567CFI", "Okafor", "maya@example.com", "crosswinds", "rudder", "I certify", "Whitfield"])(
  "no raw document or payload contains %j",
  (privateText) => {
    const payloadTexts = rawDocuments.map(({ fields }) => Buffer.from(fields.payload.bytesValue, "base64").toString());
    expect([JSON.stringify(rawDocuments), ...payloadTexts].join()).not.toContain(privateText);
  },
);
