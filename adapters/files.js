import { File, FileMode, Paths } from "expo-file-system";
import { writeFileAtomically } from "./writeFileAtomically";

export const files = {
  /** Reads `name` from the document directory; resolves with null when it does not exist. */
  async readTextFile(name) {
    const file = new File(Paths.document, name);
    return file.exists ? file.text() : null;
  },

  writeTextFile: async (name, text) => writeFileAtomically(new File(Paths.document, name), text),

  /** Creates or replaces `name` in the cache directory, the only directory that Android can share from. */
  async createCacheFile(name) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      write: (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  /** Opens `uri` for random access. `read` returns fewer than `length` bytes at the end of the file. */
  async openFile(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async removeFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
