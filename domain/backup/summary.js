// tables is { [recordType]: record[] }, as store.exportTables() returns it.
import { DOCUMENT_TYPE_LABELS } from "../../constants/labels";
import { getDisplayName } from "../students/studentName";

const SIGNATURE_LABEL = { ownerName: "Your profile", description: "Signature" };

/** Returns the records that the app shows, which excludes recently deleted students and their children. */
function selectVisibleRecords(tables) {
  const students = tables.student.filter((student) => !student.deleted);
  const studentIds = new Set(students.map((student) => student.id));
  const selectChildren = (table) => table.filter((record) => studentIds.has(record.studentId));
  return {
    students,
    endorsements: selectChildren(tables.endorsement),
    documents: selectChildren(tables.document),
    events: selectChildren(tables.event),
  };
}

function countSelectedRecords({ students, endorsements, documents, events }, isCounted = () => true) {
  return {
    studentCount: students.filter(isCounted).length,
    endorsementCount: endorsements.filter(isCounted).length,
    documentCount: documents.filter(isCounted).length,
    eventCount: events.filter(isCounted).length,
  };
}

export function countVisibleRecords(tables) {
  return countSelectedRecords(selectVisibleRecords(tables));
}

/** Counts the visible records of currentTables that restoring backupTables would remove. */
export function countRecordsAddedSince(backupTables, currentTables) {
  const backupRecords = Object.values(selectVisibleRecords(backupTables)).flat();
  const backupIds = new Set(backupRecords.map((record) => record.id));
  return countSelectedRecords(selectVisibleRecords(currentTables), (record) => !backupIds.has(record.id));
}

/** Returns { imageId, ownerName, description } for each of imageIds, which records of tables refer to. */
export function describeImages(tables, imageIds) {
  if (imageIds.length === 0) return [];
  const namesByStudentId = new Map(tables.student.map((student) => [student.id, getDisplayName(student)]));
  const labelsByImageId = new Map();
  const addLabel = (imageId, studentId, description) =>
    labelsByImageId.set(imageId, { ownerName: namesByStudentId.get(studentId), description });

  tables.student.forEach(({ photoId, id }) => addLabel(photoId, id, "Profile photo"));
  tables.document.forEach(({ imageId, studentId, type }) => addLabel(imageId, studentId, DOCUMENT_TYPE_LABELS[type]));
  for (const { imageIds: copyIds, studentId, title } of tables.endorsement) {
    copyIds.forEach((imageId) => addLabel(imageId, studentId, `Signed copy: ${title}`));
  }
  return imageIds.map((imageId) => ({ imageId, ...(labelsByImageId.get(imageId) ?? SIGNATURE_LABEL) }));
}
