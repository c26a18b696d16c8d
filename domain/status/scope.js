import { formatRetestName, RATINGS } from "../../constants/ratings";
import { memoizeByObject } from "../memoize";
import { compareStrings, foldText } from "../text";

export const SOLO_GROUP = "soloFlight";
export const PREPARATION_GROUP = "practicalTestPrerequisites";
export const PROFICIENCY_CHECK_GROUP = "instrumentProficiencyCheck";
export const TEST_RETENTION_CATEGORIES = ["knowledgeTest", "practicalTest", "retest"];

/** Spaces, the hyphen, and the dashes that keyboards and pasted text substitute for it. */
const SEPARATORS = /[ \-\u2010-\u2015\u2212]/g;

/** Returns a key that ignores case, spaces and hyphens: "PA-28" equals "pa 28", but "172S" is not "172N". */
export function normalizeScopeValue(value) {
  return value ? foldText(value).replace(SEPARATORS, "") : "";
}

/** Orders oldest first: by issuedAt, then createdAt. The id breaks a tie in the same way on every device. */
export function compareEndorsements(left, right) {
  return (
    compareStrings(left.issuedAt, right.issuedAt) ||
    compareStrings(left.createdAt ?? "", right.createdAt ?? "") ||
    compareStrings(left.id, right.id)
  );
}

/** Returns "" for an endorsement that names no make and model. */
export const getMakeModelKey = memoizeByObject((endorsement) => normalizeScopeValue(endorsement.values.makeModel));

const getScopeKey = memoizeByObject(({ scopeFields, values }) =>
  scopeFields.map((fieldName) => normalizeScopeValue(values[fieldName])).join(" "),
);

const RATING_IDS_BY_NAME = new Map(
  RATINGS.flatMap((rating) => {
    const { certificateSought, testName } = rating.defaultValues;
    const names = [rating.label, certificateSought, testName, formatRetestName(rating, "practical")];
    return names.map((name) => [normalizeScopeValue(name), rating.id]);
  }),
);

/** Returns the stored rating id, else the one that the wording or its values name exactly, else null. */
export const getEndorsementRating = memoizeByObject(
  ({ rating, supersessionGroup, values }) =>
    rating ??
    RATINGS.find(({ recommendationCodes }) => recommendationCodes.includes(supersessionGroup))?.id ??
    RATING_IDS_BY_NAME.get(normalizeScopeValue(values.certificateSought ?? values.testName)) ??
    null,
);

function isEqualOrAbsent(left, right) {
  return !left || !right || left === right;
}

function isRatingCompatible(left, right) {
  return isEqualOrAbsent(getEndorsementRating(left), getEndorsementRating(right));
}

/** Returns true when the later of the two endorsements supersedes the earlier. */
export function hasSameScope(left, right) {
  return (
    left.supersessionGroup === right.supersessionGroup &&
    getScopeKey(left) === getScopeKey(right) &&
    isRatingCompatible(left, right)
  );
}

/** Returns true unless the two endorsements name different aircraft or different ratings. */
export function hasCompatibleScope(left, right) {
  return isEqualOrAbsent(getMakeModelKey(left), getMakeModelKey(right)) && isRatingCompatible(left, right);
}
