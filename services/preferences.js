import { AppError } from "../domain/errors";
import { tryParseJson } from "../domain/json";
import { createEmitter } from "./emitter";

const KEY_PREFIX = "shirttail/preferences/";

/** Loads the JSON values that belong to this device alone. get(name) returns undefined for one that is not set. */
export async function loadPreferences({ adapters: { storage } }) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await storage.multiGet(keys);
  const values = new Map(entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), tryParseJson(text)]));
  const emitter = createEmitter();

  return {
    subscribe: emitter.subscribe,
    get: (name) => values.get(name),
    async set(name, value) {
      try {
        await storage.setItem(KEY_PREFIX + name, JSON.stringify(value));
      } catch (error) {
        throw new AppError("storage/write-failed", `Failed to write preference ${name}`, { cause: error });
      }
      values.set(name, value);
      emitter.emit({ name });
    },
  };
}
