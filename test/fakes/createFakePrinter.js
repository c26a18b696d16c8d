/** Writes `html` itself as the file content, so a test can search the text of a shared PDF. */
export function createFakePrinter(files) {
  let shouldFailNextPrint = false;
  return {
    async printToFile({ html, fileName }) {
      if (shouldFailNextPrint) {
        shouldFailNextPrint = false;
        throw new Error("Simulated print failure");
      }
      return files.addFile(fileName, Buffer.from(html));
    },

    failNextPrint() {
      shouldFailNextPrint = true;
    },
  };
}
