const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Direction marks, soft hyphens and zero-width spaces. Joiners are kept, because Persian and Indic names need them. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** Latin letters that Unicode normalization does not decompose. */
const BASE_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ð: "d", ł: "l", ı: "i", þ: "th" };

/** Returns text without invisible characters, trimmed, with each run of whitespace as one space. */
export function normalizeLine(text) {
  return text.normalize("NFC").replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim();
}

/** Returns a comparison key for text that ignores case, accents, apostrophes and spacing. */
export function foldText(text) {
  return normalizeLine(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(/['‘’ʼ`]/g, "")
    .replace(/[ßæœøđðłıþ]/g, (letter) => BASE_LETTERS[letter]);
}

/** Examples: "1 item", "2 items". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the truthy parts with a bullet. Example: "Part 61 • Private Pilot". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" • ");
}

/** Example: "name, email and phone". */
export function joinWithAnd(phrases) {
  return [phrases.slice(0, -1).join(", "), phrases.at(-1)].filter(Boolean).join(" and ");
}

/** Compares by code unit, which is the chronological order of dates and ISO instants. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
