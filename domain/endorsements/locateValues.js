import { joinSegments, renderSegments } from "./text";

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const MAX_CONTEXT_LENGTH = 20;

/** Returns each index at which phrase occurs in text and is not part of a longer word. */
function listPhraseIndexes(text, phrase) {
  const indexes = [];
  for (let index = text.indexOf(phrase); index !== -1; index = text.indexOf(phrase, index + 1)) {
    const adjacentCharacters = text.charAt(index - 1) + text.charAt(index + phrase.length);
    if (!WORD_CHARACTER.test(adjacentCharacters)) indexes.push(index);
  }
  return indexes;
}

/** Counts the characters around text[start, end) that equal those of precedingText and followingText. */
function countContextMatches(text, { start, end }, precedingText, followingText) {
  let matchCount = 0;
  for (let offset = 0; offset < MAX_CONTEXT_LENGTH; offset += 1) {
    if (text[start - 1 - offset] === precedingText[precedingText.length - 1 - offset]) matchCount += 1;
    if (text[end + offset] === followingText[offset]) matchCount += 1;
  }
  return matchCount;
}

function listCandidateRanges(text, segments) {
  return segments.flatMap(({ text: phrase, name }, segmentIndex) => {
    if (name === null) return [];
    const precedingText = joinSegments(segments.slice(0, segmentIndex));
    const followingText = joinSegments(segments.slice(segmentIndex + 1));
    return listPhraseIndexes(text, phrase).map((start) => {
      const range = { name, segmentIndex, start, end: start + phrase.length };
      return { ...range, score: countContextMatches(text, range, precedingText, followingText) };
    });
  });
}

/**
 * Splits text, a possibly edited rendering of body, into segments. Each token of body claims at most one occurrence
 * of its value: the one whose surrounding text is most like the token's. A value that text lacks gets no segment.
 */
export function locateValues(text, body, values) {
  const candidates = listCandidateRanges(text, renderSegments(body, values));
  const ranges = [];
  for (const candidate of candidates.sort((left, right) => right.score - left.score)) {
    const hasConflict = ranges.some(
      ({ segmentIndex, start, end }) =>
        segmentIndex === candidate.segmentIndex || (start < candidate.end && candidate.start < end),
    );
    if (!hasConflict) ranges.push(candidate);
  }

  const segments = [];
  let offset = 0;
  for (const { name, start, end } of ranges.sort((left, right) => left.start - right.start)) {
    segments.push({ text: text.slice(offset, start), name: null }, { text: text.slice(start, end), name });
    offset = end;
  }
  return [...segments, { text: text.slice(offset), name: null }];
}

/** Returns text as a body: each value that locateValues finds becomes its token again. */
export function restoreTokens(text, body, values) {
  return locateValues(text, body, values)
    .map((segment) => (segment.name ? `{${segment.name}}` : segment.text))
    .join("");
}
