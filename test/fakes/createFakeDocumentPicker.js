const CANCELLED = { status: "cancelled" };

/** The picker is cancelled unless `setNextResult` or `setNextFile` supplied a result. */
export function createFakeDocumentPicker(files) {
  let nextResult = CANCELLED;
  return {
    async pickFile() {
      const result = nextResult;
      nextResult = CANCELLED;
      return result;
    },

    setNextResult(result) {
      nextResult = result;
    },
    setNextFile(bytes) {
      nextResult = { status: "picked", uri: files.addFile("picked-file", bytes) };
    },
  };
}
