// An endorsement that supersedes another keeps its restrictions by default, so a renewal never widens a privilege.
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { countDaysBetween } from "../dates";
import { calculateExpiryDate } from "../expiry";
import { getReferenceBody } from "./issuedText";
import { restoreTokens } from "./locateValues";
import { renderText } from "./text";

const SENTENCE_BREAK = /(?<=[.!?])\s+|\s*\n\s*/;

/** Returns the date that the period of endorsement counts from. */
export function getAnchorDate({ validity, values, issuedAt }) {
  return values[validity.anchorField] ?? issuedAt;
}

/** Returns the length of endorsement in days when that is less than validity allows; otherwise null. */
export function getShortenedDayCount(endorsement, validity) {
  if (!endorsement.expiresAt || ["singleFlight", "manual"].includes(validity.kind)) return null;
  const anchorDate = getAnchorDate(endorsement);
  const periodEnd = calculateExpiryDate(validity, anchorDate);
  return periodEnd && endorsement.expiresAt >= periodEnd ? null : countDaysBetween(anchorDate, endorsement.expiresAt);
}

/** Returns, as a body, the sentences of endorsement that are in neither its built-in wording nor wording. */
export function extractAddedSentences(endorsement, wording) {
  const { code, text, values } = endorsement;
  const standardSentences = [BUILT_IN_WORDINGS_BY_CODE[code]?.body ?? "", wording.body]
    .flatMap((body) => body.split(SENTENCE_BREAK))
    .map((sentence) => renderText(sentence, values));
  return restoreTokens(text, getReferenceBody(endorsement), values)
    .split(SENTENCE_BREAK)
    .filter((sentence) => !standardSentences.includes(renderText(sentence, values)))
    .join(" ");
}
