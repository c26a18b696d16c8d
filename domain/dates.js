// A "date" is a calendar date string, YYYY-MM-DD. It never passes through UTC, and it compares with < and >.
// An "instant" is a Date or an ISO 8601 string.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isValidDate(value) {
  if (typeof value !== "string" || !DATE_PATTERN.test(value)) return false;
  const [year, month, day] = value.split("-").map(Number);
  return isExists(year, month - 1, day);
}

/** Returns the Date at the local hour and minute of date. The default, noon, exists on every daylight saving day. */
export function toLocalInstant(date, hour = 12, minute = 0) {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

/** Returns the date on which instant falls in the device's time zone. */
export function toLocalDate(instant) {
  return formatISO(instant, { representation: "date" });
}

export function addDaysToDate(date, dayCount) {
  return toLocalDate(addDays(toLocalInstant(date), dayCount));
}

/** Returns the same day of the month monthCount months after date, or that month's last day if it is shorter. */
export function addMonthsToDate(date, monthCount) {
  return toLocalDate(addMonths(toLocalInstant(date), monthCount));
}

/** Returns the last day of the month that is monthCount months after the month of date. */
export function getCalendarMonthsEnd(date, monthCount) {
  return toLocalDate(lastDayOfMonth(addMonths(toLocalInstant(date), monthCount)));
}

/** Returns a negative count when endDate is before startDate. */
export function countDaysBetween(startDate, endDate) {
  // Date.parse gives both dates the same offset in every time zone, so the difference is a whole number of days.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Example: "May 30, 2027". */
export function formatDate(date) {
  return format(toLocalInstant(date), "MMM d, yyyy");
}

/** Example: "May 30". Includes the year when it is not the year of today. */
export function formatShortDate(date, today) {
  return date.slice(0, 4) === today.slice(0, 4) ? format(toLocalInstant(date), "MMM d") : formatDate(date);
}

/** Example: "05-30-2027", the form that a logbook signature line uses. */
export function formatLogbookDate(date) {
  return format(toLocalInstant(date), "MM-dd-yyyy");
}

/** Example: "1:30 PM". */
export function formatTime(instant) {
  return format(instant, "h:mm a");
}
