import JSZip from "jszip";

/**
 * Returns a paused stream and, for each entry, the function that supplies its bytes. The JSZip instance must not
 * outlive this call, because it would keep the bytes of every entry in memory.
 */
function createZipStream(entries, modifiedAt) {
  const zip = new JSZip();
  const pendingEntries = [];
  for (const { name, readBytes } of entries) {
    const content = new Promise((supplyBytes) => pendingEntries.push({ readBytes, supplyBytes }));
    zip.file(name, content, { binary: true, date: modifiedAt });
  }
  // JPEG data does not compress, and without streamFiles each local header carries its entry's size.
  const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE", streamFiles: false });
  return { stream, pendingEntries };
}

/**
 * Writes entries, each { name, readBytes() }, to outputFile as a zip archive. An entry's readBytes is called only
 * after the previous entry has been encoded, so memory use does not depend on the entry count.
 * Rejects with the first error of readBytes or outputFile.write, and writes nothing after it.
 */
export function writeZip({ entries, modifiedAt, outputFile }) {
  const { stream, pendingEntries } = createZipStream(entries, modifiedAt);

  return new Promise((resolve, reject) => {
    let currentEntryName = null;
    let hasFailed = false;

    function handleError(error) {
      hasFailed = true;
      stream.pause();
      reject(error);
    }

    async function supplyNextEntry() {
      const entry = pendingEntries.shift();
      if (entry) entry.supplyBytes(await entry.readBytes());
    }

    function handleChunk(chunk, { currentFile }) {
      if (hasFailed) return;
      try {
        outputFile.write(chunk);
      } catch (error) {
        handleError(error);
        return;
      }
      if (currentFile === currentEntryName) return;
      currentEntryName = currentFile;
      supplyNextEntry().catch(handleError);
    }

    stream.on("data", handleChunk).on("error", handleError).on("end", resolve).resume();
    supplyNextEntry().catch(handleError);
  });
}
