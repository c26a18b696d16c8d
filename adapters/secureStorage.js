import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from "expo-secure-store";

// With the default, WHEN_UNLOCKED, a sync that is still running when the screen locks cannot read its key.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** Keychain or Keystore storage. A key may contain only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
};
