import {
  BOOLEAN,
  DATE,
  defineList,
  defineRequired,
  ID_SET,
  isObject,
  isString,
  KEY,
  OPTIONAL_DATE,
  OPTIONAL_ID,
  OPTIONAL_INSTANT,
  OPTIONAL_TEXT,
  TEXT,
} from "../fieldTypes";
import { INSTRUCTOR_FIELDS } from "./instructor";

const SIGNER_PROFILE_FIELDS = ["name", "certNumber", "certExpiry", "certExpiryKind", "signatureImageId"];

function isValidity(value) {
  if (!isObject(value)) return false;
  if (["days", "calendarMonths"].includes(value.kind)) return Number.isInteger(value.periodCount);
  return ["none", "singleFlight", "manual"].includes(value.kind);
}

function isSigner(value) {
  return (
    isObject(value) &&
    BOOLEAN.isValid(value.isOtherInstructor) &&
    SIGNER_PROFILE_FIELDS.every((fieldName) => INSTRUCTOR_FIELDS[fieldName].isValid(value[fieldName]))
  );
}

/** Copied from the wording into each endorsement, so that a later change to the wording never alters it. */
export const WORDING_RULE_FIELDS = {
  code: TEXT,
  title: TEXT,
  acNumber: OPTIONAL_TEXT,
  citations: defineList(isString),
  validity: { defaultValue: { kind: "none" }, isValid: isValidity },
  supersessionGroup: TEXT,
  scopeFields: defineList(isString),
  requiredGroups: defineList(isString),
  retentionCategory: OPTIONAL_TEXT,
};

export const WORDING_FIELDS = { ...WORDING_RULE_FIELDS, body: TEXT, builtIn: BOOLEAN };

/** The only fields that an edit may change once locked is true. */
export const UNLOCKED_ENDORSEMENT_FIELDS = ["imageIds", "voidedAt", "voidReason", "dismissedAt"];

export const ENDORSEMENT_FIELDS = {
  ...WORDING_RULE_FIELDS,
  studentId: KEY,
  wordingId: OPTIONAL_ID,
  text: TEXT,
  // Placeholder, scope and anchor values by name. Dates are YYYY-MM-DD.
  values: { defaultValue: {}, isValid: (value) => isObject(value) && Object.values(value).every(isString) },
  rating: OPTIONAL_ID,
  signer: defineRequired(isSigner),
  issuedAt: DATE,
  expiresAt: OPTIONAL_DATE,
  createdAt: OPTIONAL_INSTANT,
  locked: BOOLEAN,
  imageIds: ID_SET,
  voidedAt: { ...OPTIONAL_INSTANT, isNeverCleared: true, survivesPurge: true },
  voidReason: { ...TEXT, isNeverCleared: true },
  // Set by "No longer needed".
  dismissedAt: OPTIONAL_INSTANT,
};
