import { getEndorsementStatuses, isSuspended } from "../status/endorsementStatus";
import { compareEndorsements } from "../status/scope";
import { compareStrings } from "../text";

const NO_EXPIRY_SORT_KEY = "9999-12-31";

function compareNewestFirst(left, right) {
  return compareEndorsements(right, left);
}

function compareByExpiry(left, right) {
  return (
    compareStrings(left.expiresAt ?? NO_EXPIRY_SORT_KEY, right.expiresAt ?? NO_EXPIRY_SORT_KEY) ||
    compareNewestFirst(left, right)
  );
}

const GROUPS = [
  { title: "Expired", statusNames: ["expired"], compare: compareNewestFirst },
  { title: "Current", statusNames: ["expiring", "current"], compare: compareByExpiry },
  { title: "Not started", statusNames: ["notStarted"], compare: compareEndorsements },
  { title: "Not in effect", statusNames: ["suspended"], compare: compareNewestFirst },
  { title: "History", statusNames: ["superseded", "closed", "void"], compare: compareNewestFirst },
];

function getStatusName(status) {
  return isSuspended(status) ? "suspended" : status.status;
}

/** Returns the non-empty groups of a student's endorsement list: { title, rows: [{ endorsement, status }] }. */
export function groupEndorsements(studentRecords, today) {
  const statuses = getEndorsementStatuses(studentRecords, today);
  return GROUPS.map(({ title, statusNames, compare }) => ({
    title,
    rows: studentRecords.endorsements
      .filter(({ id }) => statusNames.includes(getStatusName(statuses.get(id))))
      .sort(compare)
      .map((endorsement) => ({ endorsement, status: statuses.get(endorsement.id) })),
  })).filter(({ rows }) => rows.length > 0);
}
