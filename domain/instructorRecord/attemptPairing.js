import { RATINGS_BY_ID } from "../../constants/ratings";

export function isRetest(endorsement) {
  return endorsement.retentionCategory === "retest";
}

/** A built-in wording and its copies share a supersessionGroup. */
function hasSameGroup(endorsement, others) {
  return others.some((other) => other.supersessionGroup === endorsement.supersessionGroup);
}

/**
 * An endorsement has a date but no time. One dated the day of a failure or a discontinuance was signed afterwards if
 * openEndorsements already has one of its kind, or if it is a retest with no earlier failure to answer.
 */
function isSignedBefore(endorsement, attempt, openEndorsements, previousAttempt) {
  if (endorsement.issuedAt !== attempt.date) return endorsement.issuedAt < attempt.date;
  if (attempt.result === "pass" || attempt.result === "pending") return true;
  if (hasSameGroup(endorsement, openEndorsements)) return false;
  return !isRetest(endorsement) || attempt.result !== "fail" || previousAttempt?.result === "fail";
}

/** Returns openEndorsements with endorsement added, and without those that it replaces. */
function addOpenEndorsement(openEndorsements, endorsement, previousAttempt) {
  // A retest with no failure on file implies one, and that failure used the earlier endorsements.
  const impliesFailure = isRetest(endorsement) && previousAttempt?.result !== "fail";
  const isReplaced = (other) =>
    hasSameGroup(other, [endorsement]) || (impliesFailure && other.issuedAt < endorsement.issuedAt);
  return [...openEndorsements.filter((other) => !isReplaced(other)), endorsement];
}

/** An event does not say which of a rating's two knowledge tests it is, so it uses the retest, or else the oldest. */
function selectUsedEndorsements(openEndorsements, attempt) {
  const knowledgeTestCount = RATINGS_BY_ID[attempt.rating]?.knowledgeTestCodes.length ?? 0;
  if (attempt.testKind !== "knowledge" || knowledgeTestCount < 2) return openEndorsements;
  return openEndorsements.some(isRetest) ? openEndorsements.filter(isRetest) : openEndorsements.slice(0, 1);
}

/**
 * Returns a Map from each of endorsements to the attempts taken under it. Both lists are oldest first, and belong to
 * one student, kind of test and rating. A pass or a failure ends an endorsement; a discontinuance does not.
 */
export function pairAttempts(endorsements, attempts) {
  const attemptsByEndorsement = new Map(endorsements.map((endorsement) => [endorsement, []]));
  const laterEndorsements = new Set(endorsements);
  let openEndorsements = [];
  let previousAttempt = null;

  for (const attempt of attempts) {
    for (const endorsement of laterEndorsements) {
      if (!isSignedBefore(endorsement, attempt, openEndorsements, previousAttempt)) continue;
      openEndorsements = addOpenEndorsement(openEndorsements, endorsement, previousAttempt);
      laterEndorsements.delete(endorsement);
    }
    const usedEndorsements = selectUsedEndorsements(openEndorsements, attempt);
    usedEndorsements.forEach((endorsement) => attemptsByEndorsement.get(endorsement).push(attempt));
    if (attempt.result === "pass" || attempt.result === "fail") {
      openEndorsements = openEndorsements.filter((endorsement) => !usedEndorsements.includes(endorsement));
      previousAttempt = attempt;
    }
  }
  return attemptsByEndorsement;
}
