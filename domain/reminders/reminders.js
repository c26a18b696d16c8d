import { addDaysToDate, toLocalInstant } from "../dates";
import { memoizeByObject } from "../memoize";
import { isInEffect, isOpen } from "../status/dateStatus";
import { getInstructorExpiryItem, getRecordStatus, listExpiryItems } from "../status/expiryItems";
import { normalizeLeadDays } from "./leadDays";

const REMINDER_HOUR = 9;

/** Returns the instant at which a reminder on date fires, in the device's time zone. */
export function getReminderTime(date) {
  return toLocalInstant(date, REMINDER_HOUR);
}

function listLeadDates(expiresAt, leadDays) {
  return normalizeLeadDays(leadDays).map((dayCount) => addDaysToDate(expiresAt, -dayCount));
}

/** Returns the dates, earliest first, of the reminders that fire after now and not before the optional issuedAt. */
export function listReminderDates({ issuedAt, expiresAt }, leadDays, now) {
  if (!expiresAt) return [];
  return listLeadDates(expiresAt, leadDays).filter(
    (date) => (!issuedAt || date >= issuedAt) && getReminderTime(date) > now,
  );
}

function listItemReminders(item, leadDays, today) {
  return listLeadDates(item.expiresAt, leadDays)
    .filter((date) => date >= today)
    .map((date) => ({ date, item }));
}

/** Returns { date, item } for each lead day, from today on, on which the item will be current or expiring. */
export const listStudentReminders = memoizeByObject((studentRecords, leadDays, today) =>
  listExpiryItems(studentRecords, today)
    .filter(isOpen)
    .flatMap((item) => listItemReminders(item, leadDays, today))
    .filter(({ date, item }) => isInEffect(getRecordStatus(item.sourceType, item.record, studentRecords, date))),
);

/** Returns { date, item } for the instructor's own RE or Exp. date. */
export function listInstructorReminders(instructor, today) {
  const item = getInstructorExpiryItem(instructor, today);
  return item ? listItemReminders(item, instructor.reminderLeadDays, today) : [];
}
