import { memoizeByObject } from "../memoize";
import { foldText } from "../text";

const AC_NUMBER_QUERY = /^(?:ac ?61-65[a-z]? )?a[ .-]*0*(\d+)\.?$/;
/** What people type before a section number: "14 CFR", "FAR", "part" and the section sign. */
const REGULATION_PREFIX = /\b(?:\d+ ?)?c\.?f\.?r\.?|\b(?:far|part)(?= ?\d)|§/g;
/** Other names by which instructors look for a wording, by a phrase of its title. */
const SYNONYMS = {
  checkride: "check ride practical test",
  "knowledge test": "written exam",
  "cross country": "xc",
  "flight review": "bfr",
  "instrument proficiency": "ipc",
  instructor: "cfi",
  "instrument instructor": "cfii",
  fundamentals: "foi",
  "another 90 days": "renewal additional",
};

/** Writes "14 cfr 61.87(c)(1)" as "61.87c1", the shortest way to type it. */
function compactCitations(text) {
  return text
    .replace(REGULATION_PREFIX, " ")
    .replace(/\d(?: ?\(\w*\)?)+/g, (paragraphs) => paragraphs.replace(/[ ()]/g, ""));
}

function splitWords(text) {
  return text.split(/[\s,:;()\u2010-\u2015-]+/).filter(Boolean);
}

const listSearchWords = memoizeByObject(({ title, acNumber, citations }) => {
  const foldedTitle = foldText(title);
  const spacedTitle = splitWords(foldedTitle).join(" ");
  const synonyms = Object.keys(SYNONYMS).flatMap((phrase) => (spacedTitle.includes(phrase) ? SYNONYMS[phrase] : []));
  const sections = compactCitations(citations.join(" ").toLowerCase());
  const parts = [spacedTitle, foldedTitle.replaceAll("-", ""), ...synonyms, sections, acNumber?.toLowerCase()];
  return splitWords(parts.join(" "));
});

/** Returns the wordings whose title, regulation or A-number has a word that starts with each word of query. */
export function searchWordings(wordings, query) {
  const foldedQuery = foldText(query);
  const acNumberMatch = foldedQuery.match(AC_NUMBER_QUERY);
  if (acNumberMatch) return wordings.filter(({ acNumber }) => acNumber === `A.${acNumberMatch[1]}`);

  const terms = splitWords(compactCitations(foldedQuery));
  return wordings.filter((wording) => {
    const words = listSearchWords(wording);
    return terms.every((term) => words.some((word) => word.startsWith(term)));
  });
}
