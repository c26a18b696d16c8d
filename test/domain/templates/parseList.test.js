import { parseList } from "../../../domain/templates/parseList";

const TITLES = ["Preflight inspection", "61.87 review", "3 night landings", "S-turns", "A.3 knowledge test"];

test.each([
  ["no markers", (title) => title],
  ["bullets", (title) => `• ${title}`],
  ["bullets without a space", (title) => `•${title}`],
  ["dashes", (title) => `  - ${title}  `],
  ["Word bullets", (title) => `\uf0b7\t${title}`],
  ["Word second-level bullets", (title) => `o\t${title}`],
  ["Markdown checkboxes", (title) => `- [ ] ${title}`],
  ["numbers with periods", (title, index) => `${index + 1}. ${title}`],
  ["the same number on each line", (title) => `1. ${title}`],
  ["numbers in parentheses", (title, index) => `(${index + 1}) ${title}`],
  ["numbers with dashes", (title, index) => `${index + 1} – ${title}`],
  ["bare numbers", (title, index) => `0${index + 1} ${title}`],
  ["a spreadsheet number column", (title, index) => `${index + 12}\t${title}\t\t`],
  ["outline numbers", (title, index) => `${["1", "1.1", "1.2", "2.1", "2.1.1"][index]} ${title}`],
  ["letters", (title, index) => `${"abcde"[index]}) ${title}`],
  ["Roman numerals", (title, index) => `${["I", "II", "III", "IV", "V"][index]}. ${title}`],
  ["tabs between words", (title) => `\t${title.replaceAll(" ", "\t")}`],
  ["no-break spaces and byte order marks", (title) => `\ufeff${title.replaceAll(" ", "\u00a0")}`],
])("reads a list with %s", (_, formatLine) => {
  expect(parseList(TITLES.map(formatLine).join("\n"))).toEqual(TITLES);
});

test.each(["\r\n", "\r", "\n \n\n", "\u2028", "\0\n", "\n-----\n"])("splits lines at %j", (separator) => {
  expect(parseList(TITLES.join(separator) + separator)).toEqual(TITLES);
});

test.each([
  [["61.87 review", "61.88 review", "61.89 limitations"]],
  [["61.87(b) test", "§ 91.103 preflight action", "14 CFR 61.93"]],
  [["1.5 hours of night", "10-hour check", "180° turns", "8s on pylons"]],
  [["2 night landings", "3 hours of instrument time"]],
  [["1 hour of ground", "1 hour of flight"]],
  [["-10° pitch", "+/- 100 feet"]],
])("keeps the numbers of %j", (titles) => {
  expect(parseList(titles.join("\n"))).toEqual(titles);
});

test("returns no titles for blank text", () => {
  expect(parseList(" \n•\n1.\n")).toEqual([]);
});
