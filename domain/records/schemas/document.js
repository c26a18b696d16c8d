import { DOCUMENT_TYPE_LABELS } from "../../../constants/labels";
import { defineEnum, INSTANT, KEY, OPTIONAL_DATE, OPTIONAL_ID, OPTIONAL_INSTANT } from "../fieldTypes";

export const DOCUMENT_FIELDS = {
  studentId: KEY,
  type: defineEnum(DOCUMENT_TYPE_LABELS),
  imageId: OPTIONAL_ID,
  expiresAt: OPTIONAL_DATE,
  examDate: OPTIONAL_DATE,
  addedAt: INSTANT,
  // Set by "No longer needed".
  dismissedAt: OPTIONAL_INSTANT,
};
