import { getItemProgressId } from "../../domain/records/schemas/itemProgress";

function toSnapshots({ title, category, reference = null }) {
  return { titleSnapshot: title, categorySnapshot: category, referenceSnapshot: reference };
}

export function hasStaleSnapshots(progress, templateItem) {
  return Object.entries(toSnapshots(templateItem)).some(([fieldName, value]) => progress[fieldName] !== value);
}

/** Applies changes to the student's progress on templateItem, creating the record if needed, and renews its snapshots. */
export function saveItemProgress(transaction, studentId, templateItem, changes) {
  return transaction.upsert("itemProgress", {
    id: getItemProgressId(studentId, templateItem.id),
    studentId,
    templateItemId: templateItem.id,
    ...toSnapshots(templateItem),
    ...changes,
  });
}
