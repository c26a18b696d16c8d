import { normalizeLine } from "../text";

/** Any control character except a tab, and the Unicode line and paragraph separators. */
const LINE_BREAK = /(?!\t)[\p{Cc}\u2028\u2029]/u;
/** Includes the private-use characters of Word's Symbol and Wingdings bullets. */
const SYMBOL_BULLET = /^(?:[•‣⁃∙·→⇒\u25a0-\u25ff☐-☒★☆✅✓✔❖➢➤\uf000-\uf0ff]\ufe0f?|\[[ xX]?\]) ?/;
/** Not before a digit or another sign, as in "-10° pitch" and "+/- 100 feet". */
const ASCII_BULLET = /^(?:[-–—*+>]+(?: |(?=\p{L}))|(?:o|#+) )/u;
/** "1.", "1)", "(1)", "1:", "1 -", "#1", "a.", "(b)" and "iv.". */
const PUNCTUATED_NUMBER =
  /^(?:\(?\d{1,3}(?:\.?\)|[.:](?!\d)|、| [-–—] )|#\d{1,3}[.:]? |\(?(?:[a-z]|[ivx]{2,5})[.)] ) ?/i;
/** "7" or "2.3". A dotted number from 21 up is a section of 14 CFR, such as 61.87. */
const OUTLINE_NUMBER = /^((?:1?\d|20)(?:\.\d{1,2})+|\d{1,3})[.):]? (?:[-–—] )?/;

/** Returns one item title for each line of text that has a letter or digit, without its bullet or list number. */
export function parseList(text) {
  const lines = text.split(LINE_BREAK).map(normalizeLine).map(removeBullets).filter(hasContent);
  const numberedIndexes = findNumberedIndexes(lines);
  return lines
    .map((line, index) => line.replace(numberedIndexes.has(index) ? OUTLINE_NUMBER : PUNCTUATED_NUMBER, ""))
    .map(removeBullets)
    .filter(hasContent);
}

function hasContent(line) {
  return /[\p{L}\d]/u.test(line);
}

function removeBullets(line) {
  const remainingText = line.replace(SYMBOL_BULLET, "").replace(ASCII_BULLET, "");
  return remainingText === line ? line : removeBullets(remainingText);
}

/**
 * Returns the indexes of the lines whose leading numbers count upward, provided that most lines do. Only the sequence
 * tells the list number of "3 Stalls" from the quantity of "3 night landings".
 */
function findNumberedIndexes(lines) {
  const sequence = [];
  lines.forEach((line, index) => {
    const levels = line.match(OUTLINE_NUMBER)?.[1].split(".").map(Number);
    if (levels && (sequence.length === 0 || isNextNumber(sequence.at(-1).levels, levels))) {
      sequence.push({ index, levels });
    }
  });
  const minimumLength = sequence[0]?.levels[0] === 1 ? 2 : 3;
  const isNumberedList = sequence.length >= minimumLength && sequence.length > lines.length / 2;
  return new Set(isNumberedList ? sequence.map(({ index }) => index) : []);
}

/** After 1.2 come 1.2.1, 1.3, 2 and 2.1. After 5 comes 6, or 1 where a new stage restarts the count. */
function isNextNumber(previousLevels, levels) {
  const changedIndex = levels.findIndex((level, index) => level !== previousLevels[index]);
  if (changedIndex === -1) return false;
  const isIncrementOrRestart = [previousLevels[changedIndex] + 1, 1].includes(levels[changedIndex]);
  return isIncrementOrRestart && levels.slice(changedIndex + 1).every((level) => level <= 1);
}
