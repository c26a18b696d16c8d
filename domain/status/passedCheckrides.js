import { getEventDate } from "../events/events";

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
