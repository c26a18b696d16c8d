import { RATINGS_BY_ID, TEST_KINDS_BY_EVENT_TYPE } from "../../constants/ratings";
import { groupBy } from "../collections";
import { compareEventsByTime, getDisplayDate } from "../events/events";
import { memoizeByObject } from "../memoize";
import { compareEndorsements, getEndorsementRating } from "../status/scope";
import { compareStrings, joinDetails } from "../text";
import { isRetest, pairAttempts } from "./attemptPairing";

const TEST_KINDS_BY_CATEGORY = { knowledgeTest: "knowledge", practicalTest: "practical" };
const TEST_KIND_ADJECTIVES = { knowledge: "Knowledge", practical: "Practical" };

/** Returns "knowledge", "practical", or undefined for an endorsement that is not for a test. */
function getTestKind(endorsement) {
  if (isRetest(endorsement)) return endorsement.values.testKind ?? "practical";
  return TEST_KINDS_BY_CATEGORY[endorsement.retentionCategory];
}

function isOwnEndorsement({ signer }) {
  return !signer.isOtherInstructor;
}

function listGroups(elements, getKey) {
  return [...groupBy(elements, getKey).values()];
}

function createEntry(student, endorsements, title, attempts) {
  const { id, issuedAt, voidedAt } = endorsements[0];
  return { id, student, endorsements, title, issuedAt, isVoid: voidedAt !== null, attempts };
}

function listSoloEntries(student, endorsements) {
  return endorsements
    .filter((endorsement) => endorsement.retentionCategory === "solo" && isOwnEndorsement(endorsement))
    .map((endorsement) =>
      createEntry(student, [endorsement], joinDetails(endorsement.title, endorsement.values.makeModel), null),
    );
}

function listAttempts(events, testKind, rating) {
  return events
    .filter((event) => TEST_KINDS_BY_EVENT_TYPE[event.type] === testKind && event.rating === rating)
    .sort(compareEventsByTime)
    .map((event) => ({ testKind, rating, date: getDisplayDate(event), result: event.result }));
}

/** Example: "Practical retest • Private Pilot". */
function getTestTitle(endorsement) {
  const { certificateSought, testName } = endorsement.values;
  return joinDetails(
    `${TEST_KIND_ADJECTIVES[getTestKind(endorsement)]} ${isRetest(endorsement) ? "retest" : "test"}`,
    RATINGS_BY_ID[getEndorsementRating(endorsement)]?.label ?? certificateSought ?? testName,
  );
}

/**
 * endorsements share a kind of test and a rating. Those signed on one day are one entry. Another instructor's are
 * paired too, though not listed, so that a test taken under their signature is not credited to this instructor.
 */
function listEntriesOfTest(student, endorsements, events) {
  const attempts = listAttempts(events, getTestKind(endorsements[0]), getEndorsementRating(endorsements[0]));
  const validEndorsements = endorsements.filter(({ voidedAt }) => !voidedAt);
  const attemptsByEndorsement = pairAttempts(validEndorsements, attempts);
  const getEntryKey = (endorsement) => [endorsement.issuedAt, isRetest(endorsement), !endorsement.voidedAt].join();

  return listGroups(endorsements.filter(isOwnEndorsement), getEntryKey).map((group) => {
    const isTakenUnderGroup = (attempt) =>
      group.some((endorsement) => attemptsByEndorsement.get(endorsement)?.includes(attempt));
    return createEntry(student, group, getTestTitle(group[0]), attempts.filter(isTakenUnderGroup));
  });
}

const listStudentEntries = memoizeByObject(({ student, endorsements, events }) => {
  const sortedEndorsements = [...endorsements].sort(compareEndorsements);
  const getTestKey = (endorsement) => [getTestKind(endorsement), getEndorsementRating(endorsement)].join();
  const testGroups = listGroups(sortedEndorsements.filter(getTestKind), getTestKey);
  return {
    soloEntries: listSoloEntries(student, sortedEndorsements),
    testEntries: testGroups.flatMap((group) => listEntriesOfTest(student, group, events)),
  };
});

function compareEntries(left, right) {
  return compareStrings(right.issuedAt, left.issuedAt) || compareStrings(left.student.lastName, right.student.lastName);
}

/**
 * Returns the record of 14 CFR 61.189(b) as { soloEntries, testEntries }, newest first. An entry is { id, student,
 * endorsements, title, issuedAt, isVoid, attempts }. attempts is [{ date, result }], or null in a solo entry.
 */
export const buildInstructorRecord = memoizeByObject((allStudentRecords) => {
  const entriesByStudent = allStudentRecords.map((studentRecords) => listStudentEntries(studentRecords));
  return {
    soloEntries: entriesByStudent.flatMap(({ soloEntries }) => soloEntries).sort(compareEntries),
    testEntries: entriesByStudent.flatMap(({ testEntries }) => testEntries).sort(compareEntries),
  };
});
