import { RATINGS_BY_ID } from "../../constants/ratings";
import { addDaysToDate, getCalendarMonthsEnd } from "../dates";
import { getKnowledgeTestExpiryDate, listGoverningKnowledgeTests } from "../status/knowledgeTestStatus";
import { compareStrings } from "../text";
import { compareEventsByTime, getEventDate } from "./events";

/** 14 CFR 61.43(f). */
const CREDIT_DAY_COUNT = 60;
/** 14 CFR 61.39(g). */
const INCREMENT_MONTH_COUNT = 2;

function listCheckrides(events, ratingId) {
  return events.filter((event) => event.type === "checkride" && event.rating === ratingId);
}

/** Returns the checkrides for ratingId that have a result, oldest first. */
function listAttempts(events, ratingId) {
  return listCheckrides(events, ratingId)
    .filter((event) => event.result !== "pending")
    .sort(compareEventsByTime);
}

/** Returns the last checkride with a result for the same rating before checkride, or undefined. */
export function findPreviousAttempt(events, checkride) {
  return listAttempts(events, checkride.rating).findLast((attempt) => compareEventsByTime(attempt, checkride) < 0);
}

function getCreditEndDate(attempt) {
  return addDaysToDate(getEventDate(attempt), CREDIT_DAY_COUNT);
}

/** Returns the attempt that began the test. An attempt after the previous one's deadline begins a new test. */
function findFirstAttempt(events, attempt) {
  const previousAttempt = findPreviousAttempt(events, attempt);
  if (!previousAttempt || previousAttempt.result === "pass") return attempt;
  const { date, firstAttempt } = calculateDeadline(events, previousAttempt);
  return getEventDate(attempt) <= date ? firstAttempt : attempt;
}

function calculateDeadline(events, attempt) {
  const firstAttempt = findFirstAttempt(events, attempt);
  const knowledgeTests = RATINGS_BY_ID[attempt.rating]?.requiresKnowledgeTest
    ? listGoverningKnowledgeTests(events, attempt.rating, getEventDate(attempt))
    : [];
  const [earliestLimit] = [
    { reason: "credit", date: getCreditEndDate(attempt) },
    { reason: "increments", date: getCalendarMonthsEnd(getEventDate(firstAttempt), INCREMENT_MONTH_COUNT) },
    ...knowledgeTests.map((test) => ({ reason: "knowledgeTest", date: getKnowledgeTestExpiryDate(test) })),
  ].sort((left, right) => compareStrings(left.date, right.date));
  return { ...earliestLimit, attempt, firstAttempt, firstCreditEndDate: getCreditEndDate(firstAttempt) };
}

/**
 * Returns { date, reason, attempt, firstAttempt, firstCreditEndDate }: the last day to finish the failed or discontinued
 * test that event is, or that event is scheduled to finish. reason is "credit", "increments" or "knowledgeTest".
 * Returns null for any other event. Only the latest attempt has a deadline, and a scheduled retest takes it over.
 */
export function findRetestDeadline({ events }, event) {
  if (event.type !== "checkride") return null;
  const attempt = event.result === "pending" ? findPreviousAttempt(events, event) : event;
  if (!attempt || attempt.result === "pass") return null;
  const successors =
    event.result === "pending" ? listAttempts(events, event.rating) : listCheckrides(events, event.rating);
  return successors.some((other) => compareEventsByTime(other, event) > 0) ? null : calculateDeadline(events, attempt);
}

/** Returns the earliest result of findRetestDeadline that has not passed and has no next attempt scheduled, or null. */
export function findUnscheduledRetest(studentRecords, today) {
  const [deadline = null] = studentRecords.events
    .filter((event) => event.result !== "pending")
    .flatMap((event) => findRetestDeadline(studentRecords, event) ?? [])
    .filter(({ date }) => date >= today)
    .sort((left, right) => compareStrings(left.date, right.date));
  return deadline;
}
