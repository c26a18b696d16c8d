// A "draft" holds only what the instructor entered in the editor. evaluateDraft derives everything else from it.
import { PLACEHOLDERS } from "../../constants/placeholders";
import { RATINGS } from "../../constants/ratings";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { findEndorsement } from "./history";
import { getReferenceBody } from "./issuedText";
import { restoreTokens } from "./locateValues";
import { findWording, pickWordingRules } from "./wordings";

const RATING_FIELDS = RATINGS.flatMap((rating) => Object.keys(rating.defaultValues));

function filterValues(values, isIncluded) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => isIncluded(name)));
}

function isCarriedOver(name) {
  const { inputType, isAutomatic } = PLACEHOLDERS[name] ?? {};
  return inputType !== "date" && !isAutomatic;
}

/**
 * Returns a new draft for one of wordingId, bundleId and renewedEndorsementId.
 * values, textEdits and endDates are sparse; the last two are keyed by wording id, and null in them
 * declines what would be carried over from the superseded endorsement.
 */
export function createDraft({ wordingId, bundleId, renewedEndorsementId, values, rating }, { studentRecords, today }) {
  const renewed = findEndorsement(studentRecords, renewedEndorsementId);
  return {
    wordingId,
    bundleId,
    renewedEndorsementId,
    rating: rating ?? renewed?.rating ?? null,
    recommendationCode: null,
    issuedAt: today,
    isIssueDateChosen: false,
    values: { ...filterValues(renewed?.values ?? {}, isCarriedOver), ...values },
    textEdits: {},
    endDates: {},
    isOtherInstructor: false,
    otherInstructor: { name: "", certNumber: "", certExpiry: null, certExpiryKind: "recentExperience" },
  };
}

export function changeIssueDate(draft, issuedAt) {
  return { ...draft, issuedAt, isIssueDateChosen: true };
}

/** Returns draft for another rating or testKind, without the typed values that named the previous test. */
export function changeTest(draft, { rating = draft.rating, testKind = draft.values.testKind }) {
  const values = filterValues(draft.values, (name) => !RATING_FIELDS.includes(name));
  return { ...draft, rating, values: { ...values, testKind } };
}

function findRenewalWording(endorsement, ownWordings) {
  if (endorsement.wordingId === "soloInitial") return BUILT_IN_WORDINGS_BY_CODE.soloRenewal;
  const wording = findWording(endorsement.wordingId, ownWordings);
  if (wording) return wording;
  // The instructor deleted the wording, so it is rebuilt from the issued text.
  const body = restoreTokens(endorsement.text, getReferenceBody(endorsement), endorsement.values);
  return { ...pickWordingRules(endorsement), id: endorsement.wordingId, body };
}

/** Returns the wording of a draft that is not a bundle, or null when it no longer exists. */
export function findDraftWording(draft, { studentRecords, ownWordings }) {
  const renewed = findEndorsement(studentRecords, draft.renewedEndorsementId);
  return renewed ? findRenewalWording(renewed, ownWordings) : findWording(draft.wordingId, ownWordings);
}
