import { CERT_EXPIRY_KIND_LABELS } from "../../../constants/labels";
import { defineEnum, defineList, OPTIONAL_DATE, OPTIONAL_ID, TEXT } from "../fieldTypes";

/** Every device uses this id, so that their profiles merge into one record. */
export const INSTRUCTOR_ID = "instructor";

export const INSTRUCTOR_FIELDS = {
  name: TEXT,
  certNumber: TEXT,
  certExpiry: OPTIONAL_DATE,
  certExpiryKind: defineEnum(CERT_EXPIRY_KIND_LABELS),
  signatureImageId: OPTIONAL_ID,
  reminderLeadDays: defineList((dayCount) => Number.isInteger(dayCount) && dayCount >= 0, [30, 14, 7, 0]),
};
