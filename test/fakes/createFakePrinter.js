/** Writes `html` itself as the file content, so a test can search the text of a shared PDF. */
export function createFakePrinter(files) {
  const printedDocuments = [];
  let shouldFailNextPrint = false;
  return {
    async printToFile({ html, fileName }) {
      if (shouldFailNextPrint) {
        shouldFailNextPrint = false;
        throw new Error("Simulated print failure");
      }
      const uri = files.addFile(fileName, Buffer.from(html));
      printedDocuments.push({ html, fileName, uri });
      return uri;
    },

    printedDocuments,
    failNextPrint() {
      shouldFailNextPrint = true;
    },
  };
}
