import { toLocalDate } from "../dates";
import { memoizeByObject } from "../memoize";
import { compareStrings } from "../text";
import { createStatus, getDateStatus } from "./dateStatus";

/** A document marked "No longer needed" replaces only those that had expired when it was marked. */
function replacesByExpiry(other, document) {
  if (other.dismissedAt && document.expiresAt >= toLocalDate(other.dismissedAt)) return false;
  const order =
    compareStrings(other.expiresAt, document.expiresAt) ||
    compareStrings(other.addedAt, document.addedAt) ||
    compareStrings(other.id, document.id);
  return order > 0;
}

function isExamAfter(medical, date) {
  return Boolean(medical.examDate && date) && medical.examDate > date;
}

/**
 * Applies the exam dates first and expiresAt to what remains. A single comparison of both is not transitive when only
 * some medicals have an exam date, so its result would depend on the order of documents.
 */
function isMedicalSuperseded(medical, documents, date) {
  const medicals = documents.filter(
    (other) => other.type === "medical" && other.expiresAt && !isExamAfter(other, date),
  );
  const hasLaterExam = ({ examDate }) => medicals.some((other) => isExamAfter(other, examDate));
  return hasLaterExam(medical) || medicals.some((other) => !hasLaterExam(other) && replacesByExpiry(other, medical));
}

function isSuperseded(document, documents, date) {
  if (!document.expiresAt) return false;
  if (document.type === "medical") return isMedicalSuperseded(document, documents, date);
  if (document.type !== "studentPilotCert") return false;
  // A student certificate without expiresAt is permanent.
  return documents.some(
    (other) => other.type === "studentPilotCert" && (!other.expiresAt || replacesByExpiry(other, document)),
  );
}

/** Returns the status of document on date, which may be in the future. A medical without expiresAt is "undated". */
export function getDocumentStatus(document, { student, documents }, date) {
  const { expiresAt } = document;
  if (isSuperseded(document, documents, date)) return createStatus("superseded", expiresAt);
  if (document.dismissedAt) return createStatus("closed", expiresAt, { closedReason: "dismissed" });
  if (document.type === "medical") {
    if (!expiresAt) return createStatus("undated", null);
    if (!student.isMedicalRequired) return createStatus("closed", expiresAt, { closedReason: "medicalNotRequired" });
    if (isExamAfter(document, date)) return createStatus("notStarted", expiresAt, { startsAt: document.examDate });
  }
  return getDateStatus(expiresAt, date);
}

/** Returns a Map from document id to its status. */
export const getDocumentStatuses = memoizeByObject(
  (studentRecords, today) =>
    new Map(
      studentRecords.documents.map((document) => [document.id, getDocumentStatus(document, studentRecords, today)]),
    ),
);

const GOVERNING_STATUSES = ["current", "expiring", "expired"];

/** Returns { document, status } for the document of type that governs on date, else for an undated one, else null. */
export function findGoverningDocument(studentRecords, type, date) {
  const entries = studentRecords.documents
    .filter((document) => document.type === type)
    .map((document) => ({ document, status: getDocumentStatus(document, studentRecords, date) }));
  return (
    entries.find(({ status }) => GOVERNING_STATUSES.includes(status.status)) ??
    entries.find(({ status }) => status.status === "undated") ??
    null
  );
}
