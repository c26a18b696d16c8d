/** In-memory file system, shared by the printer, share and documentPicker fakes. */
export function createFakeFiles() {
  const textFiles = new Map();
  const chunksByUri = new Map();
  let areWritesFailing = false;

  function assertWritable() {
    if (areWritesFailing) throw new Error("Simulated file write failure");
  }

  function readBytes(uri) {
    if (!chunksByUri.has(uri)) throw new Error(`File not found: ${uri}`);
    return new Uint8Array(Buffer.concat(chunksByUri.get(uri)));
  }

  function createCacheFile(name) {
    const uri = `file:///cache/${encodeURIComponent(name)}`;
    const chunks = [];
    chunksByUri.set(uri, chunks);
    return {
      uri,
      write(bytes) {
        assertWritable();
        chunks.push(new Uint8Array(bytes));
      },
      close: async () => {},
    };
  }

  return {
    readTextFile: async (name) => textFiles.get(name) ?? null,
    async writeTextFile(name, text) {
      assertWritable();
      textFiles.set(name, text);
    },
    createCacheFile: async (name) => createCacheFile(name),
    async openFile(uri) {
      const bytes = readBytes(uri);
      return {
        sizeBytes: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async removeFile(uri) {
      chunksByUri.delete(uri);
    },

    textFiles,
    readBytes,
    /** Writes a cache file and returns its URI. */
    addFile(name, bytes) {
      const file = createCacheFile(name);
      file.write(bytes);
      return file.uri;
    },
    listUris: () => [...chunksByUri.keys()],
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
