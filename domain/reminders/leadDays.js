import { object, string } from "yup";
import { formatCount, normalizeLine } from "../text";

const MAX_LEAD_DAY_COUNT = 365;

/** Returns leadDays without duplicates, longest first. */
export function normalizeLeadDays(leadDays) {
  return [...new Set(leadDays)].sort((left, right) => right - left);
}

/** Accepts "45" and "45 days". Returns null for anything but a whole number from 0 to MAX_LEAD_DAY_COUNT. */
export function parseLeadDayCount(text) {
  const match = /^(\d+)( ?days?)?$/i.exec(normalizeLine(text).normalize("NFKC"));
  return match && Number(match[1]) <= MAX_LEAD_DAY_COUNT ? Number(match[1]) : null;
}

export const LEAD_DAY_SCHEMA = object({
  dayCount: string().test(
    "isLeadDayCount",
    `Enter a whole number from 0 to ${MAX_LEAD_DAY_COUNT}.`,
    (text = "") => parseLeadDayCount(text) !== null,
  ),
});

/** Examples: "7 days", "On the day". */
export function formatLeadDay(dayCount) {
  return dayCount === 0 ? "On the day" : formatCount(dayCount, "day");
}

/** Example: "30, 14, 7 days before, and on the day". */
export function describeLeadDays(leadDays) {
  const advanceDays = normalizeLeadDays(leadDays).filter((dayCount) => dayCount > 0);
  if (advanceDays.length === 0) return leadDays.length > 0 ? "On the last valid day" : "No reminders";
  const advanceText = `${advanceDays.join(", ")} ${advanceDays[0] === 1 ? "day" : "days"} before`;
  return leadDays.includes(0) ? `${advanceText}, and on the day` : advanceText;
}
