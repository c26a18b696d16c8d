import { UPCOMING_EVENT_WINDOW_DAYS } from "../../constants/limits";
import { calculateCompletion } from "../checklist/completion";
import { findNeededStageCheck, getCurrentStage } from "../checklist/stageGates";
import { countDaysBetween, formatShortDate, toLocalDate } from "../dates";
import { describeScheduledEvent, findNextEvent, getEventDate } from "../events/events";
import { findMissingPrerequisites } from "../events/prerequisites";
import { findRetestDeadline, findUnscheduledRetest } from "../events/retestDeadline";
import { memoizeByObject } from "../memoize";
import { formatCount } from "../text";
import { isAlert } from "./dateStatus";
import { listExpiryItems } from "./expiryItems";
import { getExpiryItemName, getExpiryItemVerb } from "./itemLabels";
import { STATUS_STYLES } from "./statusLabels";

/** A longer name would not fit a badge on a small phone, so the badge shows a count instead. */
const MAX_BADGE_NAME_LENGTH = 14;

function summarizePendingEvent(studentRecords, event) {
  const deadline = findRetestDeadline(studentRecords, event);
  return {
    student: studentRecords.student,
    event,
    missingPrerequisites: event.type === "checkride" ? findMissingPrerequisites(studentRecords, event) : [],
    isPastDeadline: deadline !== null && getEventDate(event) > deadline.date,
  };
}

/** Returns the pending events up to the end of the Upcoming window, including those whose time has passed. */
function listPendingEvents(studentRecords, today) {
  return studentRecords.events
    .filter(
      ({ result, at }) =>
        result === "pending" && countDaysBetween(today, toLocalDate(at)) <= UPCOMING_EVENT_WINDOW_DAYS,
    )
    .map((event) => summarizePendingEvent(studentRecords, event));
}

export function isEventFlagged({ missingPrerequisites, isPastDeadline }) {
  return missingPrerequisites.length > 0 || isPastDeadline;
}

/** Returns what the student list and Upcoming show. template may be null. An archived student raises nothing. */
export const summarizeStudent = memoizeByObject((studentRecords, template, today) => {
  const { student, events } = studentRecords;
  const isArchived = student.status === "archived";
  const expiryAlerts = listExpiryItems(studentRecords, today).filter(isAlert);
  const neededStageCheck = isArchived ? null : findNeededStageCheck(studentRecords, template);
  const unscheduledRetest = isArchived ? null : findUnscheduledRetest(studentRecords, today);
  const pendingEvents = isArchived ? [] : listPendingEvents(studentRecords, today);
  return {
    student,
    template,
    completion: calculateCompletion(studentRecords, template),
    stage: getCurrentStage(studentRecords, template),
    nextEvent: isArchived ? null : findNextEvent(events, today),
    expiryAlerts,
    neededStageCheck,
    unscheduledRetest,
    pendingEvents,
    needsAttention:
      expiryAlerts.length > 0 ||
      neededStageCheck !== null ||
      unscheduledRetest !== null ||
      pendingEvents.some(isEventFlagged),
  };
});

function describeEnd({ expiresAt, daysLeft }, today) {
  if (daysLeft < 0) return formatShortDate(expiresAt, today);
  return daysLeft === 0 ? "today" : `in ${formatCount(daysLeft, "day")}`;
}

/** status is "expired" or "expiring". */
function createExpiryBadge(expiryAlerts, status, today) {
  const items = expiryAlerts.filter((item) => item.status === status);
  if (items.length === 0) return null;
  const [item] = items;
  const name = getExpiryItemName(item);
  const isNamed = items.length === 1 && name.length <= MAX_BADGE_NAME_LENGTH;
  const label = isNamed
    ? `${name} ${getExpiryItemVerb(item)} ${describeEnd(item, today)}`
    : `${items.length} ${status}`;
  return { ...STATUS_STYLES[status], label };
}

/** Returns { tone, icon, label } for each badge of a list row, most urgent first. Formats dates, so call it per visible row. */
export function listStudentBadges({ expiryAlerts, neededStageCheck, unscheduledRetest, nextEvent }, today) {
  const isStageCheckUnscheduled = neededStageCheck && nextEvent?.gateItemId !== neededStageCheck.gateItem.id;
  return [
    createExpiryBadge(expiryAlerts, "expired", today),
    createExpiryBadge(expiryAlerts, "expiring", today),
    isStageCheckUnscheduled && { tone: "warning", icon: "flag", label: `Needs stage ${neededStageCheck.stage} check` },
    unscheduledRetest && {
      tone: "warning",
      icon: "flag",
      label: `Checkride by ${formatShortDate(unscheduledRetest.date, today)}`,
    },
    nextEvent && { tone: "primary", icon: "flag", label: describeScheduledEvent(nextEvent, today) },
  ].filter(Boolean);
}
