import { memoizeByObject } from "../memoize";
import { findClosedReason } from "./closedReason";
import { createStatus, getDateStatus, isInEffect, isOpen } from "./dateStatus";
import { compareEndorsements, hasCompatibleScope, hasSameScope, PROFICIENCY_CHECK_GROUP, SOLO_GROUP } from "./scope";

/** A void endorsement, and one dated after date, supersedes nothing and satisfies no requirement. */
export function isIssuedBy(endorsement, date) {
  return !endorsement.voidedAt && endorsement.issuedAt <= date;
}

function isSuperseded(endorsement, endorsements, date) {
  return endorsements.some(
    (other) =>
      other !== endorsement &&
      hasSameScope(other, endorsement) &&
      isIssuedBy(other, date) &&
      compareEndorsements(other, endorsement) > 0,
  );
}

/** Returns the endorsement that will be the first to supersede endorsement after today, or null. */
export function findFutureRenewal(endorsement, endorsements, today) {
  const renewals = endorsements.filter(
    (other) =>
      other.issuedAt > today &&
      !other.voidedAt &&
      hasSameScope(other, endorsement) &&
      compareEndorsements(other, endorsement) > 0,
  );
  return renewals.sort(compareEndorsements)[0] ?? null;
}

/** Returns the status of endorsement on date, which may be in the future. Does not check its requiredGroups. */
export function getEndorsementStatus(endorsement, studentRecords, date) {
  const { issuedAt, expiresAt } = endorsement;
  if (endorsement.voidedAt) return createStatus("void", expiresAt);
  if (isSuperseded(endorsement, studentRecords.endorsements, date)) return createStatus("superseded", expiresAt);
  const closedReason = findClosedReason(endorsement, studentRecords, date);
  if (closedReason) return createStatus("closed", expiresAt, { closedReason });
  if (issuedAt > date) return createStatus("notStarted", expiresAt, { startsAt: issuedAt });
  return getDateStatus(expiresAt, date);
}

/** Returns "met", "lapsed" or "missing" for one of the requiredGroups of endorsement. */
function getRequirementState(group, endorsement, studentRecords, date) {
  const candidates = studentRecords.endorsements.filter(
    (other) => other.supersessionGroup === group && isIssuedBy(other, date) && hasCompatibleScope(other, endorsement),
  );
  if (candidates.length === 0) return "missing";
  const isUsable = (candidate) =>
    isInEffect(getEndorsementStatus(candidate, studentRecords, date)) &&
    (group === SOLO_GROUP || !hasLapsedSolo(candidate, studentRecords, date));
  return candidates.some(isUsable) ? "met" : "lapsed";
}

function hasLapsedSolo(endorsement, studentRecords, date) {
  return (
    endorsement.requiredGroups.includes(SOLO_GROUP) &&
    getRequirementState(SOLO_GROUP, endorsement, studentRecords, date) === "lapsed"
  );
}

/** Returns the first day from today on which endorsement can be used. A planned flight needs its solo on that day. */
function getFirstUseDate({ validity, issuedAt, expiresAt }, today) {
  const firstDate = validity.kind === "singleFlight" ? expiresAt : issuedAt;
  return firstDate > today ? firstDate : today;
}

/** Instrument flying that the app does not see can extend the date of a proficiency check. */
export function hasLowerBoundExpiry(endorsement) {
  return endorsement.supersessionGroup === PROFICIENCY_CHECK_GROUP;
}

function getStatusWithRequirements(endorsement, studentRecords, today) {
  const status = getEndorsementStatus(endorsement, studentRecords, today);
  const groups = isOpen(status) ? endorsement.requiredGroups : [];
  const firstUseDate = getFirstUseDate(endorsement, today);
  const states = groups.map((group) => getRequirementState(group, endorsement, studentRecords, firstUseDate));
  return {
    ...status,
    isLowerBound: hasLowerBoundExpiry(endorsement),
    isForFutureUse: firstUseDate > today,
    lapsedRequiredGroups: groups.filter((_, index) => states[index] === "lapsed"),
    missingRequiredGroups: groups.filter((_, index) => states[index] === "missing"),
  };
}

/** Returns true for an endorsement within its own dates whose requirement has lapsed, or whose solo is not on file. */
export function isSuspended({ status, lapsedRequiredGroups = [], missingRequiredGroups = [] }) {
  return status !== "notStarted" && (lapsedRequiredGroups.length > 0 || missingRequiredGroups.includes(SOLO_GROUP));
}

/** Returns a Map from endorsement id to its status, with the requiredGroups that have lapsed or are not on file. */
export const getEndorsementStatuses = memoizeByObject(
  (studentRecords, today) =>
    new Map(
      studentRecords.endorsements.map((endorsement) => [
        endorsement.id,
        getStatusWithRequirements(endorsement, studentRecords, today),
      ]),
    ),
);
