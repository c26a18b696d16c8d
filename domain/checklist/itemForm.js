import { object, string } from "yup";
import { MAX_ITEM_NOTE_LENGTH } from "../../constants/limits";
import { pickChangedValues } from "../forms";
import { createMultilineSchema } from "../textLength";
import { indexItemProgress } from "./progress";

export function createItemFormSchema(today) {
  return object({
    completedAt: string()
      .nullable()
      .test("notFuture", "Choose today or an earlier date.", (date) => !date || date <= today),
    note: createMultilineSchema(MAX_ITEM_NOTE_LENGTH),
  });
}

/** In the form, an item is complete exactly when completedAt has a date. */
export function toItemFormValues(studentRecords, item) {
  const progress = indexItemProgress(studentRecords.itemProgress).get(item.id);
  return { completedAt: progress?.complete ? progress.completedAt : null, note: progress?.note ?? "" };
}

/** Returns the itemProgress changes for the fields that the user edited. */
export function toProgressChanges(initialValues, values) {
  const { completedAt, ...noteChanges } = pickChangedValues(initialValues, { ...values, note: values.note.trim() });
  if (completedAt === undefined) return noteChanges;
  return completedAt === null ? { ...noteChanges, complete: false } : { ...noteChanges, complete: true, completedAt };
}
