import { readFileSync } from "node:fs";
import path from "node:path";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from "firebase/firestore";
import { MAX_PAYLOAD_BYTES } from "../../domain/sync/payload";

const RECORD_PATH = "users/owner/records/student-1";
const HEAD_PATH = "users/owner/sync/head";
const buildPayload = (byteCount) => Bytes.fromUint8Array(new Uint8Array(byteCount));
const RECORD = { recordType: "student", updatedAt: 1, deleted: false, payload: buildPayload(64) };
const HEAD = { updatedAt: 1 };

let environment;
let clients;

/** Resolves with "allowed", or with the error code of the request. */
function getOutcome(request) {
  return request.then(
    () => "allowed",
    (error) => error.code,
  );
}

function omitField(data, fieldName) {
  return Object.fromEntries(Object.entries(data).filter(([name]) => name !== fieldName));
}

function writeAsOwner(documentPath, data) {
  return getOutcome(setDoc(doc(clients.owner, documentPath), data));
}

function writeAsServer(documentPath, data) {
  return environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), documentPath), data));
}

beforeAll(async () => {
  setLogLevel("silent");
  // The project id is not the app's, so that clearFirestore leaves the data of concurrent suites alone.
  environment = await initializeTestEnvironment({
    projectId: "demo-shirttail-rules",
    firestore: { rules: readFileSync(path.join(__dirname, "../../firestore.rules"), "utf8") },
  });
  clients = {
    owner: environment.authenticatedContext("owner").firestore(),
    otherUser: environment.authenticatedContext("other").firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe.each([
  ["owner", "allowed"],
  ["otherUser", "permission-denied"],
  ["signedOut", "permission-denied"],
])("the %s client is %s", (clientName, expectedOutcome) => {
  describe.each([
    ["a record", RECORD_PATH, RECORD],
    ["the head", HEAD_PATH, HEAD],
  ])("for %s", (_description, documentPath, data) => {
    const getReference = () => doc(clients[clientName], documentPath);

    test("on create", async () => {
      expect(await getOutcome(setDoc(getReference(), data))).toBe(expectedOutcome);
    });

    test.each([
      ["get", getDoc],
      ["update", (reference) => updateDoc(reference, { updatedAt: 2 })],
      ["delete", deleteDoc],
    ])("on %s", async (_operationName, sendRequest) => {
      await writeAsServer(documentPath, data);
      expect(await getOutcome(sendRequest(getReference()))).toBe(expectedOutcome);
    });
  });

  test("on list", async () => {
    await writeAsServer(RECORD_PATH, RECORD);
    expect(await getOutcome(getDocs(collection(clients[clientName], "users/owner/records")))).toBe(expectedOutcome);
  });
});

describe.each([
  ["a record", RECORD_PATH, RECORD],
  ["the head", HEAD_PATH, HEAD],
])("the fields of %s", (_description, documentPath, data) => {
  const EXTRA_FIELDS = [{ role: "admin" }, { plan: "pro" }, { firstName: "Maya" }];

  test.each(EXTRA_FIELDS)("exclude %j on create", async (extraField) => {
    expect(await writeAsOwner(documentPath, { ...data, ...extraField })).toBe("permission-denied");
  });

  test.each(EXTRA_FIELDS)("exclude %j on update", async (extraField) => {
    await writeAsServer(documentPath, data);
    expect(await getOutcome(updateDoc(doc(clients.owner, documentPath), extraField))).toBe("permission-denied");
  });

  test.each(Object.keys(data))("require %s", async (fieldName) => {
    expect(await writeAsOwner(documentPath, omitField(data, fieldName))).toBe("permission-denied");
  });

  test.each(Object.keys(data))("exclude a role in place of %s", async (fieldName) => {
    const fields = { ...omitField(data, fieldName), role: "admin" };
    expect(await writeAsOwner(documentPath, fields)).toBe("permission-denied");
  });

  test.each(["1", 1.5, null, new Date(1)])("exclude the updatedAt %j", async (updatedAt) => {
    expect(await writeAsOwner(documentPath, { ...data, updatedAt })).toBe("permission-denied");
  });
});

describe("a record", () => {
  test.each([
    ["a numeric recordType", { recordType: 7 }],
    ["an empty recordType", { recordType: "" }],
    ["a recordType of 41 characters", { recordType: "a".repeat(41) }],
    ["a string as deleted", { deleted: "false" }],
    ["a string as payload", { payload: "Maya Okafor" }],
    ["a map as payload", { payload: { role: "admin" } }],
    ["a payload one byte over the limit", { payload: buildPayload(MAX_PAYLOAD_BYTES + 1) }],
  ])("is denied with %s", async (_description, overrides) => {
    expect(await writeAsOwner(RECORD_PATH, { ...RECORD, ...overrides })).toBe("permission-denied");
  });

  test("is allowed with a payload at the limit", async () => {
    expect(await writeAsOwner(RECORD_PATH, { ...RECORD, payload: buildPayload(MAX_PAYLOAD_BYTES) })).toBe("allowed");
  });
});

describe.each([
  ["users/owner", { role: "admin", plan: "pro" }],
  ["users/owner/sync/other", HEAD],
  ["users/owner/entitlements/plan", { plan: "pro" }],
  [`${RECORD_PATH}/records/nested`, RECORD],
  ["records/student-1", RECORD],
  ["roles/owner", { role: "admin" }],
])("the path %s", (documentPath, data) => {
  test("is not writable", async () => {
    expect(await writeAsOwner(documentPath, data)).toBe("permission-denied");
  });

  test("is not readable", async () => {
    await writeAsServer(documentPath, data);
    expect(await getOutcome(getDoc(doc(clients.owner, documentPath)))).toBe("permission-denied");
  });
});

describe.each(["owner", "otherUser", "signedOut"])("the %s client", (clientName) => {
  test.each(["records", "sync"])("cannot query the collection group %s", async (collectionId) => {
    expect(await getOutcome(getDocs(collectionGroup(clients[clientName], collectionId)))).toBe("permission-denied");
  });

  test("cannot list the users", async () => {
    expect(await getOutcome(getDocs(collection(clients[clientName], "users")))).toBe("permission-denied");
  });
});
