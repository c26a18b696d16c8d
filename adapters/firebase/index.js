import { deleteApp, initializeApp } from "firebase/app";
import { createAuthClient } from "./authClient";
import { createHeadListener } from "./headListener";
import { createRecordClient } from "./recordClient";

/**
 * Creates the cloud adapter. Its methods reject with the SDK's errors, which callers tell apart by `code`.
 *
 * - config: the Firebase web app configuration.
 * - persistence: the firebase/auth persistence of the platform.
 * - emulators: optional `{ host, authPort, firestorePort }`.
 * - appName: optional; required only to create several adapters in one process.
 */
export function createFirebaseCloud({ config, persistence, emulators, appName }) {
  const app = initializeApp(config, appName);
  return {
    ...createAuthClient(app, persistence, emulators),
    ...createRecordClient(app, emulators),
    ...createHeadListener(app, emulators),
    close: () => deleteApp(app),
  };
}
