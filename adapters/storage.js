import AsyncStorage from "@react-native-async-storage/async-storage";
import { splitIntoBatches } from "../domain/collections";

// Android holds every value of one multiGet call in the Java heap, and a value can be 1.5 MB.
const READ_BATCH_SIZE = 40;

/** Key-value storage for strings. multiSet is omitted because it is not atomic on iOS. */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async multiGet(keys) {
    const entries = [];
    for (const batchKeys of splitIntoBatches(keys, READ_BATCH_SIZE)) {
      entries.push(...(await AsyncStorage.multiGet(batchKeys)));
    }
    return entries;
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
