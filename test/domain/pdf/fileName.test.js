import * as fc from "fast-check";
import { buildPdfFileName } from "../../../domain/pdf/fileName";

function buildFileName(personName) {
  return buildPdfFileName({ personName, documentName: "endorsement", today: "2027-03-01", exportId: "0000-4f09c2" });
}

test.each([
  ["Zoë O'Neil-Nguyễn", "Zoë-ONeil-Nguyễn-endorsement-2027-03-01-4f09c2.pdf"],
  ["李 明", "李-明-endorsement-2027-03-01-4f09c2.pdf"],
  ['../Sam "Ace" / Lee?', "Sam-Ace-Lee-endorsement-2027-03-01-4f09c2.pdf"],
  ["✈️", "endorsement-2027-03-01-4f09c2.pdf"],
])("names the file for %s", (personName, expectedFileName) => {
  expect(buildFileName(personName)).toBe(expectedFileName);
});

test("uses only letters, digits and hyphens for any name", () => {
  const property = fc.property(fc.string({ unit: "binary" }), (personName) => {
    expect(buildFileName(personName)).toMatch(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]+\.pdf$/u);
  });
  fc.assert(property, { seed: 1 });
});

test("stays within 255 bytes for the longest name", () => {
  expect(Buffer.byteLength(buildFileName("𠮷".repeat(120)))).toBeLessThanOrEqual(255);
});
