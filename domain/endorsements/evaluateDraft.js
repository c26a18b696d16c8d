import { TEST_KIND_LABELS } from "../../constants/ratings";
import { isValidDate } from "../dates";
import { calculateExpiryDate } from "../expiry";
import { normalizeCertNumber } from "../instructorForm";
import { normalizeLine } from "../text";
import { isOnFile, listBundleWordings } from "./bundles";
import { findDraftWording } from "./draft";
import { listFieldNames } from "./fields";
import { findLatestFailedTest, listBundleRatings, listWordingRatings, selectRating } from "./ratings";
import { renderText } from "./text";
import { getInputText } from "./textEdit";
import { getAutomaticValues, getEarlierDate, pickWordingValues, resolveFieldValues } from "./values";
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

function createEntry(wording, draft, { allValues, signer, rating, testKind }) {
  const values = { ...pickWordingValues(wording, allValues), ...(testKind && { testKind }) };
  const textEdit = draft.textEdits[wording.id];
  const body = textEdit?.body ?? wording.body;
  const renderedText = renderText(body, values);

  const anchorDate = values[wording.validity.anchorField];
  const periodEnd = isValidDate(anchorDate) ? calculateExpiryDate(wording.validity, anchorDate) : null;
  const endDate = draft.endDates[wording.id] ?? null;

  const endorsement = {
    ...pickWordingRules(wording),
    wordingId: wording.id,
    text: renderedText.trim(),
    values,
    rating: rating?.id ?? null,
    signer,
    issuedAt: draft.issuedAt,
    expiresAt: periodEnd && endDate ? getEarlierDate(periodEnd, endDate) : (periodEnd ?? endDate),
  };
  return { wording, body, inputText: getInputText(textEdit, renderedText), periodEnd, endDate, endorsement };
}

/**
 * Derives what the editor shows and the service stores, so the two cannot disagree.
 * context is { studentRecords, template, instructor, ownWordings, today }.
 *
 * Each of entries has the endorsement to issue, its periodEnd by rule, and the endDate that the instructor set.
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
  const entries = wordings.map((included) => createEntry(included, draft, { allValues, signer, ...test }));
  const fieldNames = listFieldNames(wordings);
  const { issuedAt, isIssueDateChosen } = draft;
  return { ...test, issuedAt, isIssueDateChosen, signer, fieldNames, values, entries, omittedWordings };
}
