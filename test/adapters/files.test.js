import "./support/mockNativeModules";
import { File } from "expo-file-system";
import { files } from "../../adapters/files";

async function writeCacheFile(...chunks) {
  const file = await files.createCacheFile("backup.zip");
  chunks.forEach((chunk) => file.write(Uint8Array.from(chunk)));
  await file.close();
  return file.uri;
}

test("reads a missing text file as null", async () => {
  expect(await files.readTextFile("missing.txt")).toBeNull();
});

test("replaces a text file", async () => {
  await files.writeTextFile("log.txt", "first version");
  await files.writeTextFile("log.txt", "second");

  expect(await files.readTextFile("log.txt")).toBe("second");
});

test("reads a range across written chunks", async () => {
  const file = await files.openFile(await writeCacheFile([1, 2], [3, 4]));

  expect(await file.read(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test("creating a cache file truncates the previous one", async () => {
  await writeCacheFile([1, 2, 3]);

  const file = await files.openFile(await writeCacheFile([9]));

  expect(file.sizeBytes).toBe(1);
});

test("removeFile is idempotent", async () => {
  const uri = await writeCacheFile([1]);

  await files.removeFile(uri);
  await files.removeFile(uri);

  expect(new File(uri).exists).toBe(false);
});
