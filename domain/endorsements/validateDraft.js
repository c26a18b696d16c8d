import { MAX_ITEM_NOTE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { PLACEHOLDERS } from "../../constants/placeholders";
import { formatDate, getCalendarMonthsEnd, isValidDate } from "../dates";
import { getSignerEndDate, hasSignerLapsed } from "../instructor/signer";
import { formatLengthError } from "../textLength";
import { PAST_DATE_FIELDS } from "./fields";
import { findUnknownBlank, formatValue, listPlaceholderNames } from "./text";
import { findMismatchedField } from "./textEdit";

/** SFAR 73 2(b): the Robinson flight review is due within 12 calendar months of the endorsement. */
const MAX_REVIEW_MONTH_COUNT = 12;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function findLengthError(text, maxLength) {
  return text.length > maxLength ? formatLengthError(maxLength) : null;
}

function findDateError(name, { values, issuedAt, entries }) {
  const date = values[name];
  if (!isValidDate(date)) return "Choose a date.";
  if (PAST_DATE_FIELDS.includes(name)) {
    const lapsedEntry = entries.find(
      ({ wording, periodEnd }) => wording.validity.anchorField === name && periodEnd < issuedAt,
    );
    return lapsedEntry && `From this date it ran out on ${formatDate(lapsedEntry.periodEnd)}, before the issue date.`;
  }
  if (date < issuedAt) return "This can’t be before the issue date.";
  if (name === "expirationDate" && date > getCalendarMonthsEnd(issuedAt, MAX_REVIEW_MONTH_COUNT)) {
    return `The review is due within ${MAX_REVIEW_MONTH_COUNT} calendar months of the issue date.`;
  }
  return null;
}

function findFieldError(name, evaluation) {
  const { label, inputType, emptyText } = PLACEHOLDERS[name];
  if (inputType === "date") return findDateError(name, evaluation);
  const value = evaluation.values[name];
  if (!emptyText && !LETTER_OR_DIGIT.test(value)) return `Fill in “${label}”.`;
  return findLengthError(value, name === "limitations" ? MAX_ITEM_NOTE_LENGTH : MAX_TITLE_LENGTH);
}

/** Returns the message for a text that cannot be issued as it stands, or null. */
export function findTextError({ wording, body, timeLimit, endorsement: { text, values, issuedAt } }) {
  if (!text) return "Enter the wording, or reset it.";
  const nameWithoutField = listPlaceholderNames(body).find((name) => !(name in values));
  const blank = nameWithoutField ? `{${nameWithoutField}}` : findUnknownBlank(body);
  if (blank) return `Fill in or remove ${blank}.`;
  const name = findMismatchedField(text, wording.body, values);
  if (name) {
    const value = formatValue(name, values[name]);
    return `“${PLACEHOLDERS[name].label}” says ${value}, but the wording doesn’t. Make them match, or reset the wording.`;
  }
  if (timeLimit?.endDate && timeLimit.endDate < issuedAt) {
    return `“${timeLimit.phrase}” is before the issue date. Remove it, or give a later date with its year.`;
  }
  return findLengthError(text, MAX_TEXT_LENGTH);
}

function findEndDateError({ endorsement: { issuedAt, expiresAt }, endDate, timeLimit }) {
  if (endDate === null) {
    return (
      timeLimit?.endDate === null && `The wording says “${timeLimit.phrase}”. Choose that end date so it’s tracked.`
    );
  }
  if (!isValidDate(endDate) || endDate < issuedAt) return "Choose the issue date or a later one.";
  return endDate > expiresAt ? `This can’t be later than ${formatDate(expiresAt)}.` : null;
}

function findLapseError(signer, issuedAt) {
  if (!hasSignerLapsed(signer, issuedAt)) return null;
  const owner = signer.isOtherInstructor ? "Their" : "Your";
  const lapse = signer.certExpiryKind === "expiration" ? "certificate expired" : "recent experience ended";
  return `${owner} ${lapse} on ${formatDate(getSignerEndDate(signer))}, before this issue date.`;
}

function listSignerErrors({ signer, issuedAt, isIssueDateChosen, entries }) {
  const isInText = (name) => entries.some(({ body }) => body.includes(`{${name}}`));
  const isDateMissing = isInText("instructorCertExpiry") && !getSignerEndDate(signer);
  const lapseError = findLapseError(signer, issuedAt);
  if (signer.isOtherInstructor) {
    const isNumberMissing = isInText("instructorCertNumber") && !signer.certNumber;
    return [
      ["otherInstructor.name", signer.name ? findLengthError(signer.name, MAX_TITLE_LENGTH) : "Enter their name."],
      // The default, today, would restart the period of an endorsement that was signed earlier.
      ["issuedAt", !isIssueDateChosen && "Choose the date they signed."],
      [
        "otherInstructor.certNumber",
        isNumberMissing ? "This wording needs their number." : findLengthError(signer.certNumber, MAX_TITLE_LENGTH),
      ],
      ["otherInstructor.certExpiry", isDateMissing ? "This wording needs their date." : lapseError],
    ];
  }
  const missingParts = [!signer.name && "name", !signer.certNumber && "certificate number"].filter(Boolean);
  if (missingParts.length > 0) return [["profile", `Add your ${missingParts.join(" and ")} to sign endorsements.`]];
  return [["profile", isDateMissing ? "This wording needs your RE or Exp. date." : lapseError]];
}

/**
 * Returns the reasons to refuse a result of evaluateDraft, as messages by their path in the draft; the path "profile"
 * is the instructor's own profile. An empty object means that it can be issued.
 */
export function validateEvaluation(evaluation) {
  const { ratings, rating, isRetest, testKind, fieldNames, entries, issuedAt } = evaluation;
  if (!isValidDate(issuedAt)) return { issuedAt: "Choose a date." };
  const errors = [
    ["rating", ratings.length > 0 && !rating && "Choose the certificate or rating."],
    ["values.testKind", isRetest && !testKind && "Choose the test to retake."],
    ...fieldNames.map((name) => [`values.${name}`, findFieldError(name, evaluation)]),
    ...entries.flatMap((entry) => [
      [`textEdits.${entry.wording.id}`, findTextError(entry)],
      [`endDates.${entry.wording.id}`, findEndDateError(entry)],
    ]),
    ...listSignerErrors(evaluation),
  ];
  return Object.fromEntries(errors.filter(([, message]) => message));
}
