import { addDaysToDate, getCalendarMonthsEnd, isValidDate } from "./dates";

/** Returns the last valid day as YYYY-MM-DD, or null when validity has no expiry. Throws on an invalid anchorDate. */
export function calculateExpiryDate(validity, anchorDate) {
  if (validity.kind === "none") return null;
  if (!isValidDate(anchorDate)) throw new RangeError(`Invalid anchorDate ${anchorDate}; expected YYYY-MM-DD`);
  switch (validity.kind) {
    case "days":
      return addDaysToDate(anchorDate, validity.periodCount);
    case "calendarMonths":
      return getCalendarMonthsEnd(anchorDate, validity.periodCount);
    case "singleFlight":
    case "manual":
      return anchorDate;
    default:
      throw new RangeError(`Unsupported validity.kind ${validity.kind}`);
  }
}
