import { memoizeByObject } from "../memoize";

/** Returns a Map from templateItemId to its record in itemProgress. An untouched item has no entry. */
export const indexItemProgress = memoizeByObject((itemProgress) => {
  const progressByItemId = new Map();
  for (const progress of itemProgress) progressByItemId.set(progress.templateItemId, progress);
  return progressByItemId;
});

export function serializeProgressValues({ complete, completedAt, note }) {
  return JSON.stringify([complete, completedAt, note]);
}

/**
 * Returns whether the values of progress now belong to a matching item. The source of a transfer is marked instead of
 * cleared, so an edit made to it on an offline device is not overwritten, and shows as earlier training.
 */
export function isTransferred(progress) {
  return progress.transferredValues !== null && progress.transferredValues === serializeProgressValues(progress);
}

export function omitTransferredProgress(itemProgress) {
  return itemProgress.filter((progress) => !isTransferred(progress));
}

/** progress is undefined for an untouched item. */
export function isCompleteOrAnnotated(progress) {
  return progress !== undefined && (progress.complete || progress.note !== "");
}

/** Returns the items of template that are not complete, in template order, up to and including lastItemId. */
export function listIncompleteItemsThrough(studentRecords, template, lastItemId) {
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  const lastIndex = template.items.findIndex((item) => item.id === lastItemId);
  return template.items.slice(0, lastIndex + 1).filter((item) => !progressByItemId.get(item.id)?.complete);
}

/** Returns the first item of template that is not complete, or null. */
export function findNextItem(studentRecords, template) {
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  return template?.items.find((item) => !progressByItemId.get(item.id)?.complete) ?? null;
}
