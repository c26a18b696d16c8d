import { DOCUMENT_TYPE_LABELS } from "../../../constants/labels";
import { defineEnum, defineOptional, INSTANT, KEY, OPTIONAL_DATE, OPTIONAL_ID, OPTIONAL_INSTANT } from "../fieldTypes";

export const EXPIRY_BASIS_LABELS = { under40: "Under 40", atLeast40: "40 or older", basicMed: "BasicMed" };

export const DOCUMENT_FIELDS = {
  studentId: KEY,
  type: defineEnum(DOCUMENT_TYPE_LABELS),
  imageId: OPTIONAL_ID,
  expiresAt: OPTIONAL_DATE,
  // The inputs of calculateMedicalExpiry. They are null for every type but a medical.
  examDate: OPTIONAL_DATE,
  courseDate: OPTIONAL_DATE,
  expiryBasis: defineOptional(defineEnum(EXPIRY_BASIS_LABELS).isValid),
  addedAt: INSTANT,
  // Set by "No longer needed".
  dismissedAt: OPTIONAL_INSTANT,
};
