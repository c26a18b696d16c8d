import { indexItemProgress } from "./progress";

/** Counts only the items of template, which may be null. percentage is rounded down, and null without items. */
export function calculateCompletion(studentRecords, template) {
  const items = template?.items ?? [];
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  const completedItemCount = items.filter((item) => progressByItemId.get(item.id)?.complete).length;
  const totalItemCount = items.length;
  const percentage = totalItemCount === 0 ? null : Math.floor((completedItemCount * 100) / totalItemCount);
  return { completedItemCount, totalItemCount, percentage };
}
