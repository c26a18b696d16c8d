import * as fc from "fast-check";
import { assertSizeLimits } from "../../../domain/backup/entries";
import { MAX_FILE_BYTES } from "../../../domain/backup/format";
import { splitIntoParts } from "../../../domain/backup/parts";

const buildFiles = (fileCount, sizeBytes) => Array.from({ length: fileCount }, () => ({ sizeBytes }));
const countFilesPerPart = (parts) => parts.map((part) => part.length);

test("a backup without images has one part", () => {
  expect(splitIntoParts(buildFiles(1, 1_000), [])).toEqual([[]]);
});

test("1,200 photos of 400 KB fit in one part", () => {
  expect(countFilesPerPart(splitIntoParts(buildFiles(100, 100_000), buildFiles(1_200, 400_000)))).toEqual([1_200]);
});

test("a part stays under the entry limit of the zip format", () => {
  expect(countFilesPerPart(splitIntoParts([], buildFiles(70_000, 1_000)))).toEqual([60_000, 10_000]);
});

test("every image is in one part, and every part passes the size limits of a restore", () => {
  const recordFiles = buildFiles(3, 50_000_000);
  const fileArbitrary = fc.record({ sizeBytes: fc.nat(MAX_FILE_BYTES) });
  const property = fc.property(fc.array(fileArbitrary, { minLength: 150, maxLength: 300 }), (imageFiles) => {
    const parts = splitIntoParts(recordFiles, imageFiles);
    expect(parts.flat()).toEqual(imageFiles);
    parts.forEach((part) => expect(() => assertSizeLimits([...recordFiles, ...part])).not.toThrow());
  });
  fc.assert(property, { seed: 1 });
});
