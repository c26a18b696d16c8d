import { createKeyValueStorage } from "./storage";

const textFiles = createKeyValueStorage("textFiles");
// The cache directory, as { name, parts } by URI. Like a phone's cache, it need not survive a restart.
const cacheFilesByUri = new Map();

function addCacheFile(name, parts) {
  const uri = `cache:///${encodeURIComponent(name)}`;
  cacheFilesByUri.set(uri, { name, parts });
  return uri;
}

/** Opens the browser's file chooser; resolves with the File, or null when it is cancelled. */
export function chooseFile(accept = "") {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

export const files = {
  readTextFile: textFiles.getItem,
  writeTextFile: textFiles.setItem,
  async createCacheFile(name) {
    const parts = [];
    return { uri: addCacheFile(name, parts), write: (bytes) => parts.push(bytes.slice()), close: async () => {} };
  },
  async openFile(uri) {
    const blob = new Blob(cacheFilesByUri.get(uri).parts);
    return {
      sizeBytes: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  },
  async removeFile(uri) {
    cacheFilesByUri.delete(uri);
  },
};

export const documentPicker = {
  async pickFile() {
    const file = await chooseFile();
    return file ? { status: "picked", uri: addCacheFile(`picked-${file.name}`, [file]) } : { status: "cancelled" };
  },
};

/** A page cannot render a PDF, so the preview produces the HTML that a phone would print. */
export const printer = {
  printToFile: async ({ html, fileName }) => addCacheFile(`${fileName}.html`, [html]),
};

/** Downloads the file in place of opening a share sheet. */
export const share = {
  async shareFile({ uri }) {
    const { name, parts } = cacheFilesByUri.get(uri);
    Object.assign(document.createElement("a"), { href: URL.createObjectURL(new Blob(parts)), download: name }).click();
    return "shared";
  },
};
