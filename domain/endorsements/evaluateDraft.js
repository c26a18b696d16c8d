import { TEST_KIND_LABELS } from "../../constants/ratings";
import { findEarliestDate } from "../dateOrder";
import { addDaysToDate, isValidDate } from "../dates";
import { calculateExpiryDate } from "../expiry";
import { normalizeCertNumber } from "../instructor/instructorForm";
import { normalizeLine } from "../text";
import { isOnFile, listBundleWordings } from "./bundles";
import { extractAddedSentences, getAnchorDate, getShortenedDayCount } from "./carryOver";
import { findDraftWording } from "./draft";
import { listFieldNames } from "./fields";
import { listEndorsementsInScope } from "./history";
import { findLatestFailedTest, listBundleRatings, listWordingRatings, selectRating } from "./ratings";
import { renderText } from "./text";
import { getInputText } from "./textEdit";
import { findTimeLimit } from "./timeLimit";
import { getAutomaticValues, pickWordingValues, resolveFieldValues } from "./values";
import { pickWordingRules } from "./wordings";

function createSigner({ isOtherInstructor, otherInstructor }, instructor) {
  const { name, certNumber, certExpiry, certExpiryKind } = isOtherInstructor ? otherInstructor : instructor;
  return {
    name: normalizeLine(name),
    certNumber: normalizeCertNumber(certNumber),
    certExpiry,
    certExpiryKind,
    signatureImageId: isOtherInstructor ? null : instructor.signatureImageId,
    isOtherInstructor,
  };
}

function resolveTest(draft, wording, { studentRecords, template }) {
  const ratings = wording ? listWordingRatings(wording) : listBundleRatings(draft.bundleId);
  const isRetest = (wording?.code ?? draft.bundleId) === "retest";
  const failedTest = isRetest ? findLatestFailedTest(studentRecords.events) : null;
  const testKind = draft.values.testKind ?? failedTest?.testKind;
  return {
    ratings,
    rating: selectRating(ratings, [draft.rating, failedTest?.rating, template?.rating]),
    isRetest,
    testKind: isRetest && TEST_KIND_LABELS[testKind] ? testKind : null,
  };
}

/** Another instructor's endorsement is recorded as it was signed, so it inherits nothing. */
function findSupersededEndorsement(wording, draft, values, studentRecords) {
  if (draft.isOtherInstructor) return undefined;
  return listEndorsementsInScope(studentRecords, wording, values).find(({ issuedAt }) => issuedAt <= draft.issuedAt);
}

/** A sentence added to a review or a test endorsement describes that one occasion, so it is not carried over. */
function getCarriedBody(wording, draft, superseded) {
  const isCarried = wording.retentionCategory === "solo" || (draft.renewedEndorsementId && !wording.builtIn);
  return superseded && isCarried ? extractAddedSentences(superseded, wording) : "";
}

function resolveEndDates({ id, validity }, { issuedAt, endDates }, { values, superseded, timeLimit }) {
  const anchorDate = getAnchorDate({ validity, values, issuedAt });
  if (!isValidDate(anchorDate)) return { periodEnd: null, endDate: endDates[id] ?? null, carriedDayCount: null };
  // A time limit without an exact day needs the instructor's own end date.
  const isCarried = superseded && endDates[id] === undefined && timeLimit?.endDate !== null;
  const carriedDayCount = isCarried ? getShortenedDayCount(superseded, validity) : null;
  const periodEnd = calculateExpiryDate(validity, anchorDate);
  if (carriedDayCount === null) return { periodEnd, endDate: endDates[id] ?? null, carriedDayCount };
  const endDate = findEarliestDate([addDaysToDate(anchorDate, carriedDayCount), periodEnd, timeLimit?.endDate]);
  return { periodEnd, endDate, carriedDayCount };
}

function createEntry(wording, draft, { studentRecords, allValues, signer, rating, testKind }) {
  const values = { ...pickWordingValues(wording, allValues), ...(testKind && { testKind }) };
  const superseded = findSupersededEndorsement(wording, draft, values, studentRecords);
  const textEdit = draft.textEdits[wording.id];
  const carriedBody = textEdit === undefined ? getCarriedBody(wording, draft, superseded) : "";
  const body = textEdit?.body ?? (carriedBody ? `${wording.body} ${carriedBody}` : wording.body);
  const renderedText = renderText(body, values);
  const timeLimit = findTimeLimit(body, values, draft.issuedAt);
  const dates = resolveEndDates(wording, draft, { values, superseded, timeLimit });

  const endorsement = {
    ...pickWordingRules(wording),
    wordingId: wording.id,
    text: renderedText.trim(),
    values,
    rating: rating?.id ?? null,
    signer,
    issuedAt: draft.issuedAt,
    expiresAt: findEarliestDate([dates.periodEnd, dates.endDate, timeLimit?.endDate]),
  };
  const inputText = getInputText(textEdit, renderedText);
  return { ...dates, wording, body, inputText, carriedText: renderText(carriedBody, values), timeLimit, endorsement };
}

/**
 * Derives what the editor shows and the service stores, so the two cannot disagree.
 * context is { studentRecords, template, instructor, ownWordings, today }.
 *
 * Each of entries has the endorsement to issue, which ends on the earliest of its periodEnd by rule, its endDate and
 * the timeLimit in its text. carriedText and carriedDayCount are what it inherits from the one it supersedes.
 * omittedWordings are those of a bundle that are already on file.
 */
export function evaluateDraft(draft, context) {
  const { studentRecords, instructor, today } = context;
  const wording = findDraftWording(draft, context);
  const test = resolveTest(draft, wording, context);
  const allWordings = draft.bundleId
    ? listBundleWordings(draft.bundleId, test.rating, draft.recommendationCode)
    : [wording].filter(Boolean);

  const values = resolveFieldValues(draft, allWordings, { studentRecords, today, ...test });
  const isOmitted = (candidate) =>
    Boolean(draft.bundleId) && isOnFile(studentRecords, candidate, values, draft.issuedAt);
  const omittedWordings = allWordings.filter(isOmitted);
  const wordings = allWordings.filter((candidate) => !omittedWordings.includes(candidate));

  const signer = createSigner(draft, instructor);
  const allValues = { ...values, ...getAutomaticValues(studentRecords.student, signer, draft.issuedAt) };
  const entries = wordings.map((included) =>
    createEntry(included, draft, { studentRecords, allValues, signer, ...test }),
  );
  const fieldNames = listFieldNames(wordings);
  const { issuedAt, isIssueDateChosen } = draft;
  return { ...test, issuedAt, isIssueDateChosen, signer, fieldNames, values, entries, omittedWordings };
}
