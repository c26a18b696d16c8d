import { RATINGS, TEST_KINDS_BY_EVENT_TYPE } from "../../constants/ratings";
import { PREPARATION_GROUP, TEST_RETENTION_CATEGORIES } from "../status/scope";
import { compareStrings } from "../text";

function listSpecificCodes({ knowledgeTestCodes, preparationCode, recommendationCodes }) {
  const codes = [...knowledgeTestCodes, preparationCode, ...recommendationCodes];
  return codes.filter((code) => code !== PREPARATION_GROUP);
}

/** Returns the ratings that wording can be issued for; none when it has nothing to do with a test. */
export function listWordingRatings(wording) {
  if (!TEST_RETENTION_CATEGORIES.includes(wording.retentionCategory)) return [];
  const specificRatings = RATINGS.filter((rating) => listSpecificCodes(rating).includes(wording.code));
  return specificRatings.length > 0 ? specificRatings : RATINGS;
}

export function listBundleRatings(bundleId) {
  if (bundleId === "knowledgeTest") return RATINGS.filter((rating) => rating.requiresKnowledgeTest);
  return ["checkride", "retest"].includes(bundleId) ? RATINGS : [];
}

/** Returns the first of preferredIds that is among ratings, or else the only rating, or else null. */
export function selectRating(ratings, preferredIds) {
  const matches = preferredIds.map((id) => ratings.find((rating) => rating.id === id));
  return matches.find(Boolean) ?? (ratings.length === 1 ? ratings[0] : null);
}

/** Returns { rating, testKind } of the latest failed knowledge test or checkride, or null. */
export function findLatestFailedTest(events) {
  const [event] = events
    .filter(({ type, result }) => result === "fail" && TEST_KINDS_BY_EVENT_TYPE[type])
    .sort((left, right) => compareStrings(right.at, left.at));
  return event ? { rating: event.rating, testKind: TEST_KINDS_BY_EVENT_TYPE[event.type] } : null;
}
