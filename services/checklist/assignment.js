import {
  indexItemProgress,
  isTransferred,
  omitTransferredProgress,
  serializeProgressValues,
} from "../../domain/checklist/progress";
import { listTransfers, mergeProgress } from "../../domain/checklist/reassignment";
import { listGateEvents, listGateItems } from "../../domain/checklist/stageGates";
import { createNotFoundError } from "../../domain/errors";
import { hasStaleSnapshots, saveItemProgress } from "./itemProgress";

/** Returns { studentRecords, template }; template is null when none is assigned. Throws for an unknown studentId. */
export function getAssignment(store, studentId) {
  const studentRecords = store.getStudentRecords(studentId);
  if (!studentRecords) throw createNotFoundError("student", studentId);
  return { studentRecords, template: store.getTemplate(studentRecords.student.templateId) };
}

/** Assigns templateId, or no template for null, and moves progress and stage checks to the matching items. */
export function assignTemplate(transaction, store, studentId, templateId) {
  const { studentRecords, template: previousTemplate } = getAssignment(store, studentId);
  const nextTemplate = store.getTemplate(templateId);
  if (templateId !== null && !nextTemplate) throw createNotFoundError("template", templateId);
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
