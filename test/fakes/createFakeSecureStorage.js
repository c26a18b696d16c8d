import { createFakeStorage } from "./createFakeStorage";

const KEY_PATTERN = /^[\w.-]+$/;

/** The storage fake, restricted to the keys that expo-secure-store accepts. */
export function createFakeSecureStorage() {
  const storage = createFakeStorage();
  return {
    ...storage,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key)) throw new Error(`Secure storage key "${key}" must match ${KEY_PATTERN}`);
      await storage.setItem(key, value);
    },
  };
}
