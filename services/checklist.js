import {
  indexItemProgress,
  isTransferred,
  listIncompleteItemsThrough,
  omitTransferredProgress,
  serializeProgressValues,
} from "../domain/checklist/progress";
import { listTransfers, mergeProgress } from "../domain/checklist/reassignment";
import { AppError } from "../domain/errors";
import { getItemProgressId } from "../domain/records/schemas/itemProgress";
import { listGateEvents, listGateItems } from "../domain/stageGates";

function toSnapshots({ title, category, reference = null }) {
  return { titleSnapshot: title, categorySnapshot: category, referenceSnapshot: reference };
}

function hasStaleSnapshots(progress, templateItem) {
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

/** Returns { studentRecords, template }; template is null when none is assigned. Throws for an unknown studentId. */
export function getAssignment(store, studentId) {
  const studentRecords = store.getStudentRecords(studentId);
  if (!studentRecords) throw new AppError("record/not-found", `Student ${studentId} does not exist or is deleted`);
  return { studentRecords, template: store.getTemplate(studentRecords.student.templateId) };
}

/** Assigns templateId, or no template for null, and moves progress and stage checks to the matching items. */
function assignTemplate(transaction, store, studentId, templateId) {
  const { studentRecords, template: previousTemplate } = getAssignment(store, studentId);
  const nextTemplate = store.getTemplate(templateId);
  if (templateId !== null && !nextTemplate) {
    throw new AppError("record/not-found", `Template ${templateId} does not exist or is deleted`);
  }
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);

  // Later matches use the snapshots, and an item may have been renamed since it was marked.
  for (const item of previousTemplate?.items ?? []) {
    const progress = progressByItemId.get(item.id);
    if (progress && hasStaleSnapshots(progress, item)) saveItemProgress(transaction, studentId, item, {});
  }
  // On a return to a template, the items whose values were transferred start empty.
  for (const item of nextTemplate?.items ?? []) {
    const progress = progressByItemId.get(item.id);
    if (!progress?.transferredValues) continue;
    const changes = isTransferred(progress) ? { complete: false, note: "" } : {};
    saveItemProgress(transaction, studentId, item, { ...changes, transferredValues: null });
  }
  transferProgress(transaction, studentRecords, previousTemplate, nextTemplate);
  transaction.update("student", studentRecords.student, { templateId });
}

function transferProgress(transaction, studentRecords, previousTemplate, nextTemplate) {
  const studentId = studentRecords.student.id;
  const progressByItemId = indexItemProgress(omitTransferredProgress(studentRecords.itemProgress));
  for (const { sourceItem, targetItem } of listTransfers(studentRecords, previousTemplate, nextTemplate)) {
    const source = progressByItemId.get(sourceItem.id);
    saveItemProgress(transaction, studentId, targetItem, mergeProgress(source, progressByItemId.get(targetItem.id)));
    if (source) transaction.update("itemProgress", source, { transferredValues: serializeProgressValues(source) });
    if (!targetItem.stageGate) continue;
    const stage = listGateItems(nextTemplate).indexOf(targetItem) + 1;
    for (const event of listGateEvents(studentRecords.events, sourceItem.id)) {
      transaction.update("event", event, { gateItemId: targetItem.id, stage });
    }
  }
}

/**
 * The methods that change completion resolve with the previous completions, [{ id, studentId, complete, completedAt }],
 * which restoreCompletions takes to undo the change.
 */
export function createChecklistService({ store, calendar }) {
  function getAssignedItem(studentId, templateItemId) {
    const { studentRecords, template } = getAssignment(store, studentId);
    const item = template?.items.find(({ id }) => id === templateItemId);
    if (!item) throw new AppError("record/not-found", `Item ${templateItemId} is not in the assigned template`);
    return { studentRecords, template, item };
  }

  /** Skips the items that are already in that state, so that a repeated call keeps their dates. */
  function setItemsComplete(transaction, studentRecords, items, isComplete) {
    const studentId = studentRecords.student.id;
    const progressByItemId = indexItemProgress(studentRecords.itemProgress);
    const changes = isComplete ? { complete: true, completedAt: calendar.getToday() } : { complete: false };
    return items.flatMap((item) => {
      const { complete = false, completedAt = null } = progressByItemId.get(item.id) ?? {};
      if (complete === isComplete) return [];
      const { id } = saveItemProgress(transaction, studentId, item, changes);
      return [{ id, studentId, complete, completedAt }];
    });
  }

  return {
    setItemComplete: (studentId, templateItemId, isComplete) =>
      store.edit((transaction) => {
        const { studentRecords, item } = getAssignedItem(studentId, templateItemId);
        return setItemsComplete(transaction, studentRecords, [item], isComplete);
      }),

    /** Marks every item in template order, across categories, up to and including templateItemId. */
    completeItemsThrough: (studentId, templateItemId) =>
      store.edit((transaction) => {
        const { studentRecords, template } = getAssignedItem(studentId, templateItemId);
        const items = listIncompleteItemsThrough(studentRecords, template, templateItemId);
        return setItemsComplete(transaction, studentRecords, items, true);
      }),

    restoreCompletions: (previousCompletions) =>
      store.edit((transaction) => {
        for (const { complete, completedAt, ...keys } of previousCompletions) {
          transaction.update("itemProgress", keys, complete ? { complete, completedAt } : { complete });
        }
      }),

    /** changes may have note, complete and completedAt. */
    updateItemProgress: (studentId, templateItemId, changes) =>
      store.edit((transaction) =>
        saveItemProgress(transaction, studentId, getAssignedItem(studentId, templateItemId).item, changes),
      ),

    assignTemplate: (studentId, templateId) =>
      store.edit((transaction) => assignTemplate(transaction, store, studentId, templateId)),
  };
}
