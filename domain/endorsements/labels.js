import { PLACEHOLDERS } from "../../constants/placeholders";
import { formatDate, formatShortDate } from "../dates";
import { hasLowerBoundExpiry } from "../status/endorsementStatus";
import { getValidityPrefix } from "../status/statusLabels";
import { formatCount, joinDetails } from "../text";

const PERIOD_UNITS = { days: "day", calendarMonths: "calendar month" };

/** Example: "§ 61.87(p)" for "14 CFR 61.87(p)" or "61.87(p)". Citations of other sources are unchanged. */
function formatCitation(citation) {
  return citation?.replace(/^(?:14 CFR )?(?=\d+\.\d)/, "§ ");
}

/** Examples: "90 days", "One flight". Returns null for a validity without a period. */
export function formatPeriod({ kind, periodCount }) {
  if (kind === "singleFlight") return "One flight";
  return PERIOD_UNITS[kind] ? formatCount(periodCount, PERIOD_UNITS[kind]) : null;
}

/** Example: "A.5 • § 61.87(o) • 90 days". */
export function describeWording({ builtIn, acNumber, citations, validity }) {
  if (builtIn) return joinDetails(acNumber, formatCitation(citations[0]), formatPeriod(validity));
  return joinDetails(acNumber ? `Your version of ${acNumber}` : "Your own", formatPeriod(validity));
}

/** Example: "AC 61-65K A.7 • § 61.87(p)". */
export function formatReference({ acNumber, citations }) {
  return acNumber ? joinDetails(`AC 61-65K ${acNumber}`, formatCitation(citations[0])) : "Your own wording";
}

/** Example: "Cessna 172S • Mar 1". */
export function describeScope({ scopeFields, values, issuedAt }, today) {
  const textFields = scopeFields.filter((name) => PLACEHOLDERS[name]?.inputType === "text");
  return joinDetails(...textFields.map((name) => values[name]), formatShortDate(issuedAt, today));
}

export function getExpiryLabel(endorsement) {
  return getValidityPrefix(hasLowerBoundExpiry(endorsement));
}

/** Returns why an entry of evaluateDraft ends when it does. Example: "90 days from May 18 • § 61.87(n)". */
export function describeExpiryReason({ periodEnd, timeLimit, carriedDayCount, endorsement }, today) {
  const { validity, expiresAt } = endorsement;
  if (expiresAt !== periodEnd) {
    if (expiresAt === timeLimit?.endDate) return `The wording says “${timeLimit.phrase}”`;
    if (carriedDayCount !== null) return `${formatCount(carriedDayCount, "day")}, like the one it replaces`;
    return periodEnd ? `Your end date, instead of ${formatShortDate(periodEnd, today)}` : "Your end date";
  }
  if (!periodEnd) return null;
  const reason = PERIOD_UNITS[validity.kind]
    ? `${formatPeriod(validity)} from ${formatShortDate(endorsement.values[validity.anchorField], today)}`
    : (formatPeriod(validity) ?? PLACEHOLDERS[validity.anchorField].label);
  return joinDetails(reason, formatCitation(validity.citation));
}

/** Returns the entry of evaluateDraft that ends first; when none has an end yet, the last one. */
export function findEarliestEndingEntry(entries) {
  const [earliestDate] = entries.flatMap((entry) => entry.endorsement.expiresAt ?? []).sort();
  return entries.find((entry) => entry.endorsement.expiresAt === earliestDate) ?? entries.at(-1);
}

function describePeriodStart({ validity, values }) {
  if (!PERIOD_UNITS[validity.kind]) return null;
  const anchorLabel = PLACEHOLDERS[validity.anchorField].label.toLowerCase();
  return `The period counts from the ${anchorLabel}, ${formatDate(values[validity.anchorField])}.`;
}

/** Returns the message of the confirmation that precedes issuing a result of evaluateDraft. */
export function describeIssue({ entries, issuedAt }, today) {
  const { endorsement } = findEarliestEndingEntry(entries);
  const dateSentences = [
    issuedAt > today && `Starts ${formatDate(issuedAt)}, and isn’t current until then.`,
    endorsement.expiresAt && `${getExpiryLabel(endorsement)} ${formatDate(endorsement.expiresAt)}.`,
    ...entries.map((entry) => describePeriodStart(entry.endorsement)),
  ];
  const paragraphs = [
    entries.map(({ wording }) => wording.title).join("\n"),
    dateSentences.filter(Boolean).join(" "),
    `Afterward ${entries.length === 1 ? "it" : "they"} can be voided, but not edited.`,
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}
