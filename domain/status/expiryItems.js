// An expiry item is one record with an end date: { sourceType, record, student, futureRenewal, ...its status }.
// Badges, Upcoming and reminders all read these items, so they cannot disagree.
import { getSignerEndDate } from "../instructor/signer";
import { memoizeByObject } from "../memoize";
import { compareStrings } from "../text";
import { getDateStatus } from "./dateStatus";
import { getDocumentStatus } from "./documentStatus";
import { findFutureRenewal, getEndorsementStatus } from "./endorsementStatus";
import { getKnowledgeTestStatus, isPassedKnowledgeTest } from "./knowledgeTestStatus";

const STATUS_GETTERS = {
  endorsement: getEndorsementStatus,
  document: getDocumentStatus,
  knowledgeTest: getKnowledgeTestStatus,
};

export function getRecordStatus(sourceType, record, studentRecords, date) {
  return STATUS_GETTERS[sourceType](record, studentRecords, date);
}

/** Orders the earliest end date first. */
export function compareExpiryItems(left, right) {
  return compareStrings(left.expiresAt, right.expiresAt);
}

/** Returns the student's items in every status, earliest end date first. An archived student has none. */
export const listExpiryItems = memoizeByObject((studentRecords, today) => {
  const { student, endorsements, documents, events } = studentRecords;
  if (student.status === "archived") return [];
  const hasEndDate = (record) => record.expiresAt !== null;
  const createItems = (sourceType, records) =>
    records.map((record) => ({
      sourceType,
      record,
      student,
      futureRenewal: sourceType === "endorsement" ? findFutureRenewal(record, endorsements, today) : null,
      ...getRecordStatus(sourceType, record, studentRecords, today),
    }));
  return [
    ...createItems("endorsement", endorsements.filter(hasEndDate)),
    ...createItems("document", documents.filter(hasEndDate)),
    ...createItems("knowledgeTest", events.filter(isPassedKnowledgeTest)),
  ].sort(compareExpiryItems);
});

/** Returns the item for the instructor's own RE or Exp. date, whose student is null; null when there is no date. */
export const getInstructorExpiryItem = memoizeByObject((instructor, today) => {
  const endDate = getSignerEndDate(instructor);
  if (!endDate) return null;
  return {
    sourceType: "instructor",
    record: instructor,
    student: null,
    futureRenewal: null,
    ...getDateStatus(endDate, today),
  };
});
