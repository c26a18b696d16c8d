import { groupBy } from "../collections";
import { memoizeByObject } from "../memoize";
import { compareExpiryItems } from "../status/expiryItems";
import { describeExpiryItem } from "../status/itemLabels";
import { getDisplayName } from "../students/studentName";
import { getReminderTime } from "./reminders";

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_NOTIFICATION_COUNT = 60;
const MAX_BODY_LINE_COUNT = 4;

function getOwnerName({ student }) {
  return student ? getDisplayName(student) : "Your certificate";
}

const describeReminder = memoizeByObject(({ item, date }) => describeExpiryItem(item, date));

/** The text names the end date, never a count of days, which would be wrong for anyone who reads it a day later. */
function createNotification(date, reminders) {
  const { item: firstItem } = reminders[0];
  const hasOneOwner = reminders.every(({ item }) => item.student === firstItem.student);
  const lines = reminders
    .sort((left, right) => compareExpiryItems(left.item, right.item))
    .slice(0, MAX_BODY_LINE_COUNT)
    .map((reminder) => (hasOneOwner ? "" : `${getOwnerName(reminder.item)}: `) + describeReminder(reminder));
  if (reminders.length > lines.length) lines.push(`and ${reminders.length - lines.length} more`);
  return {
    id: `reminder-${date}`,
    fireAt: getReminderTime(date),
    title: hasOneOwner ? getOwnerName(firstItem) : `${reminders.length} items are expiring`,
    body: lines.join("\n"),
    data: hasOneOwner && firstItem.student ? { studentId: firstItem.student.id, sourceType: firstItem.sourceType } : {},
  };
}

/**
 * Returns { id, fireAt, title, body, data } for the earliest mornings after now, one notification for each morning.
 * data has a studentId only when the notification is about one student.
 */
export function planNotifications(reminders, now) {
  const remindersByDate = groupBy(reminders, (reminder) => reminder.date);
  // Reminders are dated today or later, so at most the first morning has passed.
  return [...remindersByDate.keys()]
    .sort()
    .slice(0, MAX_NOTIFICATION_COUNT + 1)
    .filter((date) => getReminderTime(date) > now)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((date) => createNotification(date, remindersByDate.get(date)));
}
