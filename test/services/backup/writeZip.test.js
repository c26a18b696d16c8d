import { writeZip } from "../../../services/backup/zip/writeZip";

const ENTRY_BYTES = 100_000;

test("reads an entry only after the earlier ones have been written", async () => {
  let writtenBytes = 0;
  const writtenEntryCounts = [];
  async function readBytes() {
    await new Promise(setImmediate);
    writtenEntryCounts.push(Math.floor(writtenBytes / ENTRY_BYTES));
    return new Uint8Array(ENTRY_BYTES);
  }
  await writeZip({
    entries: ["a", "b", "c", "d"].map((name) => ({ name, readBytes })),
    modifiedAt: new Date(2027, 2, 1),
    outputFile: { write: (chunk) => (writtenBytes += chunk.length) },
  });
  expect(writtenEntryCounts).toEqual([0, 1, 2, 3]);
});
