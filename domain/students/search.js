import { memoizeByObject } from "../memoize";
import { compareStrings, foldText } from "../text";
import { normalizeEmail } from "./email";
import { getMatchKeys, removeSeparators } from "./matchKeys";
import { getSignificantDigits, isSamePhoneDigits, normalizePhone } from "./phone";
import { getDisplayName } from "./studentName";

const PHONE_QUERY = /^[\d\s().+-]+$/;

const getSortKey = memoizeByObject((student) => foldText(getDisplayName(student)));

/** Returns the student summaries with those that need attention first, then by display name. */
export function sortSummaries(summaries) {
  return summaries
    .map((summary) => ({ summary, key: `${summary.needsAttention ? 0 : 1}${getSortKey(summary.student)}` }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map((entry) => entry.summary);
}

/**
 * Returns the summaries whose student has every word of query in a name, email, phone or certificate number.
 * Case, accents, word order and phone formatting are ignored.
 */
export function searchSummaries(summaries, query) {
  if (query.trim() === "") return summaries;
  const phone = normalizePhone(query);
  const isMatch = PHONE_QUERY.test(phone) ? createNumberMatcher(phone) : createWordMatcher(query);
  return summaries.filter((summary) => isMatch(getMatchKeys(summary.student)));
}

function createNumberMatcher(query) {
  const digits = removeSeparators(query);
  const significantDigits = getSignificantDigits(query);
  return (keys) =>
    keys.searchText.includes(digits) ||
    keys.email.includes(digits) ||
    isSamePhoneDigits(keys.significantDigits, significantDigits);
}

function createWordMatcher(query) {
  const words = foldText(normalizeEmail(query)).split(/[ ,]+/);
  const terms = words.map((word) => ({ word, key: removeSeparators(word) }));
  return (keys) =>
    terms.every(
      ({ word, key }) =>
        keys.searchText.includes(key) ||
        keys.email.includes(word) ||
        keys.displayName.startsWith(key) ||
        keys.surnameFirstName.startsWith(key),
    );
}
