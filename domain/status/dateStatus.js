// Every expiring record reports one shape: { status, expiresAt, startsAt, daysLeft, closedReason }.
import { EXPIRING_WINDOW_DAYS } from "../../constants/limits";
import { countDaysBetween } from "../dates";

/** expiresAt is the last valid day. daysLeft is null unless getDateStatus counted it. */
export function createStatus(status, expiresAt, details) {
  return { status, expiresAt, startsAt: null, daysLeft: null, closedReason: null, ...details };
}

/** Returns the status that expiresAt alone gives on date. daysLeft is 0 on the last valid day and negative after it. */
export function getDateStatus(expiresAt, date) {
  if (!expiresAt) return createStatus("current", null);
  const daysLeft = countDaysBetween(date, expiresAt);
  if (daysLeft < 0) return createStatus("expired", expiresAt, { daysLeft });
  return createStatus(daysLeft <= EXPIRING_WINDOW_DAYS ? "expiring" : "current", expiresAt, { daysLeft });
}

export function isInEffect({ status }) {
  return status === "current" || status === "expiring";
}

/** Returns true when the record is in effect or has yet to start. */
export function isOpen(status) {
  return isInEffect(status) || status.status === "notStarted";
}

/** Returns true for the statuses that raise a badge and a row in Upcoming. */
export function isAlert({ status }) {
  return status === "expired" || status === "expiring";
}
