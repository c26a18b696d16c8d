// IndexedDB, because localStorage holds about 5 MB and no binary data.
import { openDB } from "idb";

const STORE_NAMES = ["storage", "secureStorage", "textFiles", "images"];

const databasePromise = openDB("shirttail-preview", 1, {
  upgrade: (database) => STORE_NAMES.forEach((storeName) => database.createObjectStore(storeName)),
});

/** Returns the storage adapter's interface on the object store `storeName`. */
export function createKeyValueStorage(storeName) {
  return {
    getItem: async (key) => (await (await databasePromise).get(storeName, key)) ?? null,
    setItem: async (key, value) => (await databasePromise).put(storeName, value, key),
    async multiGet(keys) {
      const { store } = (await databasePromise).transaction(storeName);
      return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null]));
    },
    async multiRemove(keys) {
      const { store } = (await databasePromise).transaction(storeName, "readwrite");
      await Promise.all(keys.map((key) => store.delete(key)));
    },
    getAllKeys: async () => (await databasePromise).getAllKeys(storeName),
  };
}

const images = createKeyValueStorage("images");

export const mediaStore = {
  put: images.setItem,
  get: images.getItem,
  remove: (id) => images.multiRemove([id]),
  listIds: images.getAllKeys,
  async getUri(id) {
    const bytes = await images.getItem(id);
    return bytes && URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
  },
};
