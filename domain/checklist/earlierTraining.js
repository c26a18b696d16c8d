import { compareStrings } from "../text";
import { isCompleteOrAnnotated, omitTransferredProgress } from "./progress";

/** Returns the completed or annotated progress whose item is not in template, oldest first. template may be null. */
export function listEarlierTraining(studentRecords, template) {
  const itemIds = new Set(template?.items.map((item) => item.id));
  return omitTransferredProgress(studentRecords.itemProgress)
    .filter((progress) => isCompleteOrAnnotated(progress) && !itemIds.has(progress.templateItemId))
    .sort(compareByCompletion);
}

/** Completed progress sorts by date, before progress that has only a note. */
function compareByCompletion(left, right) {
  if (left.complete !== right.complete) return left.complete ? -1 : 1;
  return left.complete ? compareStrings(left.completedAt ?? "", right.completedAt ?? "") : 0;
}
