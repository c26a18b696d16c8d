import { indexItemProgress, listIncompleteItemsThrough } from "../../domain/checklist/progress";
import { AppError } from "../../domain/errors";
import { assignTemplate, getAssignment } from "./assignment";
import { saveItemProgress } from "./itemProgress";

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
