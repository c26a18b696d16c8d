import { DELETED_RETENTION_DAYS } from "../../constants/limits";
import { findLatestDate } from "../dateOrder";
import { addDaysToDate, addMonthsToDate, toLocalDate } from "../dates";

/** 14 CFR 61.189(c). */
const ENDORSEMENT_RETENTION_MONTHS = 36;
/** 49 CFR 1552.15. */
const TSA_RETENTION_MONTHS = 60;

/** Returns the first date on which the deleted student is purged. */
export function getPurgeDate(student) {
  return addDaysToDate(toLocalDate(student.deletedAt), DELETED_RETENTION_DAYS);
}

/**
 * Returns whether the retention period of the deleted student has ended at now. deletedAt may come from a wrong clock
 * or an old backup, so the period must also have passed since this device stored the delete, and since the delete's
 * edit timestamp, which is never before the previous edit. An edit timestamp in the future is ignored.
 * deletion is the { timestampMs, storedAtMs } of the student's partition.
 */
export function isPurgeDue(student, { timestampMs = 0, storedAtMs = 0 } = {}, now) {
  const startMs = Math.max(Date.parse(student.deletedAt), storedAtMs, timestampMs <= now.getTime() ? timestampMs : 0);
  return getPurgeDate({ deletedAt: new Date(startMs) }) <= toLocalDate(now);
}

/**
 * Returns { endorsementCount, endDate, hasTsaRecord } for the endorsements that the instructor must still keep on
 * today, or null when there is none. Voided ones count, because the instructor's record lists them.
 */
export function findRetentionRequirement(studentRecords, today) {
  const retained = studentRecords.endorsements
    .filter((endorsement) => endorsement.retentionCategory && !endorsement.signer.isOtherInstructor)
    .map((endorsement) => ({ endorsement, endDate: getRetentionEndDate(endorsement, studentRecords) }))
    .filter(({ endDate }) => endDate >= today);
  if (retained.length === 0) return null;
  return {
    endorsementCount: retained.length,
    endDate: findLatestDate(retained.map(({ endDate }) => endDate)),
    hasTsaRecord: retained.some(({ endorsement }) => endorsement.retentionCategory === "tsa"),
  };
}

/** The TSA period counts from the last recorded training, the conservative reading of when it starts. */
function getRetentionEndDate({ retentionCategory, issuedAt }, studentRecords) {
  if (retentionCategory === "tsa") return addMonthsToDate(findLastTrainingDate(studentRecords), TSA_RETENTION_MONTHS);
  return addMonthsToDate(issuedAt, ENDORSEMENT_RETENTION_MONTHS);
}

function findLastTrainingDate({ endorsements, itemProgress, events }) {
  return findLatestDate([
    ...endorsements.map((endorsement) => endorsement.issuedAt),
    ...itemProgress.filter((progress) => progress.complete).map((progress) => progress.completedAt),
    ...events.filter((event) => event.result !== "pending").map((event) => toLocalDate(event.at)),
  ]);
}
