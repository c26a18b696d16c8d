import { randomUUID } from "node:crypto";
import { setLogLevel } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { createFirebaseCloud } from "../../../adapters/firebase";

export const EMULATOR_CONFIG = { apiKey: "emulator-api-key", projectId: "demo-shirttail" };

/** Returns the addresses that `firebase emulators:exec` puts in the environment. */
export function readEmulatorAddresses() {
  const authAddress = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const firestoreAddress = process.env.FIRESTORE_EMULATOR_HOST;
  if (!authAddress || !firestoreAddress) {
    throw new Error("FIREBASE_AUTH_EMULATOR_HOST or FIRESTORE_EMULATOR_HOST is unset; use firebase emulators:exec");
  }
  const [host, authPort] = authAddress.split(":");
  const [, firestorePort] = firestoreAddress.split(":");
  return { host, authPort: Number(authPort), firestorePort: Number(firestorePort) };
}

/** The counterpart of createFakeCloudServer whose clients are the real adapter on the Firebase emulators. */
export function createEmulatorServer() {
  // The SDK logs each failed request, and the tests cause many on purpose.
  setLogLevel("silent");
  const clients = [];
  return {
    createClient(emulators = readEmulatorAddresses()) {
      const options = { config: EMULATOR_CONFIG, persistence: inMemoryPersistence, emulators, appName: randomUUID() };
      clients.push(createFirebaseCloud(options));
      return clients.at(-1);
    },
    closeClients: () => Promise.all(clients.splice(0).map((client) => client.close())),
  };
}
