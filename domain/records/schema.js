import { BOOLEAN, KEY } from "./fieldTypes";
import { DOCUMENT_FIELDS } from "./schemas/document";
import { ENDORSEMENT_FIELDS, WORDING_FIELDS } from "./schemas/endorsement";
import { EVENT_FIELDS } from "./schemas/event";
import { INSTRUCTOR_FIELDS } from "./schemas/instructor";
import { ITEM_PROGRESS_FIELDS } from "./schemas/itemProgress";
import { STUDENT_FIELDS } from "./schemas/student";
import { TEMPLATE_FIELDS, TEMPLATE_ITEM_FIELDS } from "./schemas/template";

function defineSchema(ownFields) {
  const fields = { id: KEY, ...ownFields, deleted: BOOLEAN };
  const fieldNames = Object.keys(fields);
  const defaults = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, fields[fieldName].defaultValue]));
  const keyFieldNames = fieldNames.filter((fieldName) => fields[fieldName].isKey);
  return { fields, fieldNames, keyFieldNames, defaults };
}

export const RECORD_SCHEMAS = {
  instructor: defineSchema(INSTRUCTOR_FIELDS),
  wording: defineSchema(WORDING_FIELDS),
  template: defineSchema(TEMPLATE_FIELDS),
  templateItem: defineSchema(TEMPLATE_ITEM_FIELDS),
  student: defineSchema(STUDENT_FIELDS),
  itemProgress: defineSchema(ITEM_PROGRESS_FIELDS),
  endorsement: defineSchema(ENDORSEMENT_FIELDS),
  document: defineSchema(DOCUMENT_FIELDS),
  event: defineSchema(EVENT_FIELDS),
};

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);

/** Returns a record of recordType that has the default for each field missing from values. */
export function applyDefaults(recordType, values) {
  return { ...RECORD_SCHEMAS[recordType].defaults, ...values };
}

/** Returns the name of the first field of record that is invalid, missing or unknown; undefined when there is none. */
export function findInvalidField(recordType, record) {
  const { fields, fieldNames } = RECORD_SCHEMAS[recordType];
  return (
    fieldNames.find((fieldName) => !fields[fieldName].isValid(record[fieldName])) ??
    Object.keys(record).find((fieldName) => !Object.hasOwn(fields, fieldName))
  );
}

/** Returns the id of record and the ids of its parents. */
export function pickKeyFields(recordType, record) {
  return Object.fromEntries(
    RECORD_SCHEMAS[recordType].keyFieldNames.map((fieldName) => [fieldName, record[fieldName]]),
  );
}
