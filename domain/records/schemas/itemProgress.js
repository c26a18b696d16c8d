import { KEY, OPTIONAL_DATE, OPTIONAL_TEXT, SET_FLAG, TEXT } from "../fieldTypes";

/** The id is deterministic, so that two devices that touch one item create one record. */
export function getItemProgressId(studentId, templateItemId) {
  return `${studentId}_${templateItemId}`;
}

export const ITEM_PROGRESS_FIELDS = {
  studentId: KEY,
  templateItemId: KEY,
  titleSnapshot: TEXT,
  categorySnapshot: OPTIONAL_TEXT,
  referenceSnapshot: OPTIONAL_TEXT,
  complete: SET_FLAG,
  // Meaningful only while complete is true. Marking incomplete keeps it, so a completion that wins a merge has a date.
  completedAt: OPTIONAL_DATE,
  note: TEXT,
  // The values that a reassignment moved to a matching item, from serializeProgressValues.
  transferredValues: OPTIONAL_TEXT,
};
