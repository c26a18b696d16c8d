import { formatDate, formatTime, toLocalDate } from "../../../domain/dates";
import { formatCount, joinWithAnd } from "../../../domain/text";

/** Example: "Mar 1, 2027 at 10:00 AM". */
export function formatBackupTime(instant) {
  return `${formatDate(toLocalDate(instant))} at ${formatTime(instant)}`;
}

/** Examples: "1 photo is", "6 photos are". */
export function formatPhotoSubject(photoCount) {
  return formatCount(photoCount, "photo is", "photos are");
}

/** Example: "2 students, 3 endorsements and 1 event". Returns "" when every count is 0. */
function formatRecordCounts({ studentCount, endorsementCount, documentCount, eventCount }) {
  const countsByNoun = {
    student: studentCount,
    endorsement: endorsementCount,
    document: documentCount,
    event: eventCount,
  };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return joinWithAnd(phrases);
}

export function describeRestoreEffect(createdAt, addedCounts) {
  const addedText = formatRecordCounts(addedCounts);
  return [
    `Checklists, notes and everything else go back to ${formatBackupTime(createdAt)}. Your synced devices change too.`,
    addedText
      ? `This removes ${addedText} added since that backup.`
      : "No students or endorsements have been added since that backup.",
  ].join("\n\n");
}

/** status is the result of backup.getStatus. */
export function getStatusTone({ lastBackupAt, unsavedImageCount, recordCounts }) {
  if (unsavedImageCount > 0) return "warning";
  if (lastBackupAt) return "success";
  return recordCounts.studentCount > 0 ? "warning" : "primary";
}
