import firebaseConfig from "../firebase.json";

// The emulators accept any API key, and a "demo-" project id never reaches a real Firebase project.
const DEMO_CONFIG = { apiKey: "demo-api-key", projectId: "demo-shirttail" };
const { auth, firestore } = firebaseConfig.emulators;

/** Returns the options of createFirebaseCloud for the emulators on `host`. */
export function buildEmulatorOptions(host, { authPort = auth.port, firestorePort = firestore.port } = {}) {
  return { config: DEMO_CONFIG, emulators: { host, authPort, firestorePort } };
}

/** Returns the emulators' host, which `npm run dev` sets; undefined under `npm run dev:offline`. */
export function getEmulatorHost() {
  return process.env.EXPO_PUBLIC_EMULATOR_HOST;
}
