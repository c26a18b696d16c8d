/** Records each share in `sharedFiles` as { uri, mimeType, title, fileName, bytes, text }. */
export function createFakeShare(files) {
  const sharedFiles = [];
  let nextResult = "shared";
  return {
    async shareFile({ uri, mimeType, title }) {
      const result = nextResult;
      nextResult = "shared";
      if (result instanceof Error) throw result;
      const bytes = files.readBytes(uri);
      sharedFiles.push({
        uri,
        mimeType,
        title,
        fileName: decodeURIComponent(uri.split("/").pop()),
        bytes,
        get text() {
          return Buffer.from(bytes).toString();
        },
      });
      return result;
    },

    sharedFiles,
    /** `result` is "shared", "cancelled", or an Error to throw. */
    setNextResult(result) {
      nextResult = result;
    },
  };
}
