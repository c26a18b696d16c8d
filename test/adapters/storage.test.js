import "./support/mockNativeModules";
import { secureStorage } from "../../adapters/secureStorage";
import { storage } from "../../adapters/storage";

test("multiGet returns every entry in order across batches", async () => {
  const entries = Array.from({ length: 95 }, (_, index) => [`key-${index}`, `value-${index}`]);
  await Promise.all(entries.map(([key, value]) => storage.setItem(key, value)));

  expect(await storage.multiGet(entries.map(([key]) => key))).toEqual(entries);
});

test("multiRemove removes the key", async () => {
  await storage.setItem("obsolete", "value");

  await storage.multiRemove(["obsolete"]);

  expect(await storage.getAllKeys()).not.toContain("obsolete");
});

test("secure storage returns the stored value", async () => {
  await secureStorage.setItem("syncKey", "secret");

  expect(await secureStorage.getItem("syncKey")).toBe("secret");
});
