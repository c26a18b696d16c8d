import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence } from "firebase/auth";
import { createFirebaseCloud } from "./firebase";

/** Returns the cloud options in the EXPO_PUBLIC_FIREBASE_* settings; null when the API key or project id is unset. */
export function readCloudOptions() {
  const config = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return config.apiKey && config.projectId ? { config } : null;
}

/** Creates the cloud adapter with a sign-in that survives restarts. */
export function createDeviceCloud({ config, emulators }) {
  return createFirebaseCloud({ config, emulators, persistence: getReactNativePersistence(AsyncStorage) });
}
