import { EVENT_TYPE_LABELS } from "../constants/labels";
import { toLocalDate } from "./dates";
import { compareStrings } from "./text";

/** Prefers the date saved with the event, so that a change of time zone never moves a period that counts from it. */
export function getEventDate(event) {
  return event.localDate ?? toLocalDate(event.at);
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
