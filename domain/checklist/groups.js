import { ITEM_CATEGORY_LABELS } from "../../constants/labels";
import { indexItemProgress } from "./progress";

/**
 * Returns { category, items, completedItemCount, totalItemCount } for each category that has an item passing filter,
 * which is "all", "toDo" or "done". items are in template order. The counts ignore filter.
 */
export function groupItemsByCategory(studentRecords, template, filter) {
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  const isComplete = (item) => progressByItemId.get(item.id)?.complete;
  const groups = Object.keys(ITEM_CATEGORY_LABELS).map((category) => {
    const all = template?.items.filter((item) => item.category === category) ?? [];
    const itemsByFilter = { all, done: all.filter(isComplete), toDo: all.filter((item) => !isComplete(item)) };
    return {
      category,
      items: itemsByFilter[filter],
      completedItemCount: itemsByFilter.done.length,
      totalItemCount: all.length,
    };
  });
  return groups.filter((group) => group.items.length > 0);
}
