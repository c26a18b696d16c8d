import { EVENT_RESULT_LABELS, EVENT_TYPE_LABELS } from "../../constants/labels";
import { formatShortDate, toLocalDate } from "../dates";
import { compareStrings } from "../text";

const STATUS_BY_CHECKRIDE_RESULT = { pending: "checkridePending", pass: "certificated" };

/** Prefers the date saved with the event, so that a change of time zone never moves a period that counts from it. */
export function getEventDate(event) {
  return event.localDate ?? toLocalDate(event.at);
}

/** A pending event is an appointment, so its date follows the device's time zone, as its time does. */
export function getDisplayDate(event) {
  return event.result === "pending" ? toLocalDate(event.at) : getEventDate(event);
}

/** Orders oldest first. */
export function compareEventsByTime(left, right) {
  return compareStrings(left.at, right.at) || compareStrings(left.id, right.id);
}

/** Returns the earliest pending event that falls on today or later, or null. */
export function findNextEvent(events, today) {
  const scheduledEvents = events.filter((event) => event.result === "pending" && toLocalDate(event.at) >= today);
  return scheduledEvents.sort(compareEventsByTime)[0] ?? null;
}

/** Examples: "Stage 2 check", "Checkride", "Knowledge test". */
export function getEventTitle(event) {
  return event.type === "stageCheck" && event.stage ? `Stage ${event.stage} check` : EVENT_TYPE_LABELS[event.type];
}

/** Example: "Checkride May 27". */
export function describeScheduledEvent(event, today) {
  return `${getEventTitle(event)} ${formatShortDate(getDisplayDate(event), today)}`;
}

/** Only a checkride can be discontinued. */
export function listEventResults(eventType) {
  return Object.keys(EVENT_RESULT_LABELS).filter((result) => result !== "discontinued" || eventType === "checkride");
}

/**
 * Returns the student status to offer once event is saved, or null. previousEvent is undefined for a new event.
 * An edit that leaves the type and result alone offers nothing, so a declined offer is not repeated.
 */
export function getOfferedStatus(student, previousEvent, event) {
  const isUnchanged = previousEvent?.type === event.type && previousEvent.result === event.result;
  if (event.type !== "checkride" || isUnchanged || student.status === "archived") return null;
  const status = STATUS_BY_CHECKRIDE_RESULT[event.result] ?? null;
  return status === student.status ? null : status;
}
