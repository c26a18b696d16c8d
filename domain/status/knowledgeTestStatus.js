import { RATINGS_BY_ID } from "../../constants/ratings";
import { getCalendarMonthsEnd } from "../dates";
import { compareEventsByTime, getEventDate } from "../events/events";
import { memoizeByObject } from "../memoize";
import { createStatus, getDateStatus } from "./dateStatus";
import { hasPassedCheckride } from "./passedCheckrides";

/** 14 CFR 61.39(a)(1). */
const VALIDITY_MONTH_COUNT = 24;

export function isPassedKnowledgeTest(event) {
  return event.type === "knowledgeTest" && event.result === "pass";
}

export function getKnowledgeTestExpiryDate(event) {
  return getCalendarMonthsEnd(getEventDate(event), VALIDITY_MONTH_COUNT);
}

/** Returns the latest pass for ratingId by date; the latest two, oldest first, for a rating that takes two tests. */
export function listGoverningKnowledgeTests(events, ratingId, date) {
  const testCount = RATINGS_BY_ID[ratingId]?.knowledgeTestCodes.length || 1;
  return events
    .filter((event) => isPassedKnowledgeTest(event) && event.rating === ratingId && getEventDate(event) <= date)
    .sort(compareEventsByTime)
    .slice(-testCount);
}

function isSuperseded(event, events, date) {
  return event.rating !== null && !listGoverningKnowledgeTests(events, event.rating, date).includes(event);
}

/** Returns the status on date of event, which must be a passed knowledge test. */
export function getKnowledgeTestStatus(event, { events }, date) {
  const testDate = getEventDate(event);
  const expiresAt = getKnowledgeTestExpiryDate(event);
  if (testDate > date) return createStatus("notStarted", expiresAt, { startsAt: testDate });
  if (isSuperseded(event, events, date)) return createStatus("superseded", expiresAt);
  if (event.dismissedAt) return createStatus("closed", expiresAt, { closedReason: "dismissed" });
  if (hasPassedCheckride(events, event.rating, testDate, date)) {
    return createStatus("closed", expiresAt, { closedReason: "checkridePassed" });
  }
  return getDateStatus(expiresAt, date);
}

/** Returns a Map from event id to its status, for passed knowledge tests only. */
export const getKnowledgeTestStatuses = memoizeByObject(
  (studentRecords, today) =>
    new Map(
      studentRecords.events
        .filter(isPassedKnowledgeTest)
        .map((event) => [event.id, getKnowledgeTestStatus(event, studentRecords, today)]),
    ),
);
