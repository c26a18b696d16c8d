import { toLocalDate } from "../dates";
import { compareStrings } from "../text";

/** Prefers the date saved with the event, so that a change of time zone never moves a period that counts from it. */
export function getEventDate(event) {
  return event.localDate ?? toLocalDate(event.at);
}

/** Orders oldest first. */
export function compareEvents(left, right) {
  return compareStrings(left.at, right.at) || compareStrings(left.id, right.id);
}

/** Returns the checkrides passed from startDate through endDate. */
export function listPassedCheckrides(events, startDate, endDate) {
  return events.filter((event) => {
    if (event.type !== "checkride" || event.result !== "pass") return false;
    const eventDate = getEventDate(event);
    return startDate <= eventDate && eventDate <= endDate;
  });
}

/** Returns false when ratingId is null, because an unknown rating matches no checkride. */
export function hasPassedCheckride(events, ratingId, startDate, endDate) {
  return (
    ratingId !== null && listPassedCheckrides(events, startDate, endDate).some(({ rating }) => rating === ratingId)
  );
}
