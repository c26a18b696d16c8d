import { compareEventsByTime } from "../events/events";
import { compareStrings } from "../text";
import { isAlert } from "./dateStatus";
import { compareExpiryItems, getInstructorExpiryItem } from "./expiryItems";
import { isEventFlagged } from "./studentSummary";

function compareStageChecks(left, right) {
  return compareStrings(left.neededStageCheck.sinceDate ?? "", right.neededStageCheck.sinceDate ?? "");
}

function compareRetests(left, right) {
  return compareStrings(left.unscheduledRetest.date, right.unscheduledRetest.date);
}

/**
 * Returns the sections of the Upcoming tab, each most urgent first, from the results of summarizeStudent.
 * attentionCount counts every row except the scheduled events that are not flagged.
 */
export function buildUpcoming(summaries, instructor, today, now) {
  const instructorItem = getInstructorExpiryItem(instructor, today);
  const alerts = summaries.flatMap((summary) => summary.expiryAlerts).sort(compareExpiryItems);
  const pendingEvents = summaries
    .flatMap((summary) => summary.pendingEvents)
    .sort((left, right) => compareEventsByTime(left.event, right.event));
  const nowInstant = now.toISOString();

  const instructorAlerts = instructorItem && isAlert(instructorItem) ? [instructorItem] : [];
  const stageChecks = summaries.filter((summary) => summary.neededStageCheck).sort(compareStageChecks);
  const retests = summaries.filter((summary) => summary.unscheduledRetest).sort(compareRetests);
  const awaitingResult = pendingEvents.filter(({ event }) => event.at <= nowInstant);
  const scheduled = pendingEvents.slice(awaitingResult.length);
  const flaggedCount = scheduled.filter(isEventFlagged).length;
  return {
    instructorAlerts,
    expired: alerts.filter(({ status }) => status === "expired"),
    expiring: alerts.filter(({ status }) => status === "expiring"),
    stageChecks,
    retests,
    awaitingResult,
    scheduled,
    attentionCount:
      instructorAlerts.length +
      alerts.length +
      stageChecks.length +
      retests.length +
      awaitingResult.length +
      flaggedCount,
  };
}
