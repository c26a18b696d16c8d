import { listEarlierTraining } from "./earlierTraining";
import { matchItems } from "./matching";
import { indexItemProgress, isCompleteOrAnnotated, omitTransferredProgress } from "./progress";
import { findGatePass } from "./stageGates";

/**
 * Returns [{ sourceItem, targetItem }] for the progress and stage checks that move when nextTemplate replaces
 * previousTemplate. Either template may be null. They move instead of being copied, so each fact counts once, and a
 * return to an earlier template brings the corrections made since.
 *
 * The items of previousTemplate match first. Earlier training then matches, by its snapshots, the items left empty.
 */
export function listTransfers(studentRecords, previousTemplate, nextTemplate) {
  if (!nextTemplate || nextTemplate.id === previousTemplate?.id) return [];
  const itemProgress = omitTransferredProgress(studentRecords.itemProgress);
  const progressByItemId = indexItemProgress(itemProgress);
  const checkedGateIds = new Set(studentRecords.events.map((event) => event.gateItemId));
  const hasRecords = (item) => isCompleteOrAnnotated(progressByItemId.get(item.id)) || checkedGateIds.has(item.id);

  const previousItems = previousTemplate?.items ?? [];
  const templateTransfers = matchItems(previousItems, nextTemplate.items).filter(
    ({ sourceItem, targetItem }) =>
      hasRecords(sourceItem) &&
      !hasDateConflict(progressByItemId.get(sourceItem.id), progressByItemId.get(targetItem.id)),
  );

  const templateItemIds = new Set([...previousItems, ...nextTemplate.items].map((item) => item.id));
  const earlierItems = itemProgress.map(toSnapshotItem).filter((item) => !templateItemIds.has(item.id));
  const filledItems = new Set(templateTransfers.map((transfer) => transfer.targetItem));
  const emptyItems = nextTemplate.items.filter((item) => !filledItems.has(item) && !hasRecords(item));
  return [...templateTransfers, ...matchItems(earlierItems.filter(hasRecords), emptyItems)];
}

/** Returns the changes that add sourceProgress to targetProgress and lose neither note. Either may be undefined. */
export function mergeProgress(sourceProgress, targetProgress) {
  const notes = new Set([targetProgress?.note, sourceProgress?.note].filter(Boolean));
  const note = [...notes].join("\n");
  return sourceProgress?.complete ? { note, complete: true, completedAt: sourceProgress.completedAt } : { note };
}

/** Returns what the student will have once nextTemplate replaces previousTemplate, for the confirmation. */
export function previewReassignment(studentRecords, previousTemplate, nextTemplate) {
  const transfers = listTransfers(studentRecords, previousTemplate, nextTemplate);
  const sourceIdsByTargetId = new Map(transfers.map(({ sourceItem, targetItem }) => [targetItem.id, sourceItem.id]));
  const sourceIds = new Set(sourceIdsByTargetId.values());
  const progressByItemId = indexItemProgress(omitTransferredProgress(studentRecords.itemProgress));
  const isComplete = (itemId) => progressByItemId.get(itemId)?.complete;

  const nextItems = nextTemplate?.items ?? [];
  const earlierTraining = listEarlierTraining(studentRecords, nextTemplate);
  return {
    completedItemCount: nextItems.filter(({ id }) => isComplete(id) || isComplete(sourceIdsByTargetId.get(id))).length,
    transferredPassCount: [...sourceIds].filter((id) => findGatePass(studentRecords.events, id)).length,
    earlierItemCount: earlierTraining.filter((progress) => !sourceIds.has(progress.templateItemId)).length,
  };
}

/** One item cannot hold two completion dates, so the source then stays under earlier training. */
function hasDateConflict(sourceProgress, targetProgress) {
  if (!sourceProgress?.complete || !targetProgress?.complete) return false;
  return sourceProgress.completedAt !== targetProgress.completedAt;
}

function toSnapshotItem({ templateItemId, titleSnapshot, categorySnapshot, referenceSnapshot }) {
  return { id: templateItemId, title: titleSnapshot, category: categorySnapshot, reference: referenceSnapshot };
}
