import { ITEM_CATEGORY_LABELS } from "../../../constants/labels";
import { listEarlierTraining } from "../../../domain/checklist/earlierTraining";
import { groupItemsByCategory } from "../../../domain/checklist/groups";
import { indexItemProgress } from "../../../domain/checklist/progress";
import { listGateStatuses } from "../../../domain/checklist/stageGates";

export const EARLIER_TRAINING_GROUP_KEY = "earlierTraining";

/**
 * Flattens the checklist for a virtualized list. Each row is { type, key, isLast, props }: type is "group", "item" or
 * "earlierItem", isLast marks the bottom of a card, and props are the row component's data.
 */
export function listChecklistRows(studentRecords, template, { filter, expandedGroupKeys }) {
  const groups = [
    ...listCategoryGroups(studentRecords, template, filter),
    getEarlierGroup(studentRecords, template, filter),
  ];
  return groups.flatMap(({ childRows, ...groupProps }) => {
    if (childRows.length === 0) return [];
    const isExpanded = expandedGroupKeys.includes(groupProps.groupKey);
    const groupRow = { type: "group", key: groupProps.groupKey, props: { ...groupProps, isExpanded } };
    const rows = isExpanded ? [groupRow, ...childRows] : [groupRow];
    rows.at(-1).isLast = true;
    return rows;
  });
}

function listCategoryGroups(studentRecords, template, filter) {
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  const gateStatuses = listGateStatuses(studentRecords, template);
  const gateStatusByItem = new Map(gateStatuses.map((gateStatus) => [gateStatus.gateItem, gateStatus]));
  return groupItemsByCategory(studentRecords, template, filter).map(({ category, items, ...counts }) => ({
    groupKey: category,
    title: ITEM_CATEGORY_LABELS[category],
    ...counts,
    childRows: items.map((item) => ({
      type: "item",
      key: item.id,
      props: { item, progress: progressByItemId.get(item.id), gateStatus: gateStatusByItem.get(item) },
    })),
  }));
}

/** Earlier training is never to do, and is done only where it was completed. */
function getEarlierGroup(studentRecords, template, filter) {
  const childRows = listEarlierTraining(studentRecords, template)
    .filter((progress) => filter === "all" || (filter === "done" && progress.complete))
    .map((progress) => ({ type: "earlierItem", key: progress.id, props: { progress } }));
  return {
    groupKey: EARLIER_TRAINING_GROUP_KEY,
    title: "Earlier training",
    totalItemCount: childRows.length,
    childRows,
  };
}
