// A field type is { defaultValue, isValid(value) }, plus optional flags that select a merge rule.
import { isValidDate } from "../dates";

/** Ids become storage keys, file names and Firestore document ids, so they exclude "/" and ".". */
const ID_PATTERN = /^[\w-]{1,200}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export const isString = (value) => typeof value === "string";
const isId = (value) => isString(value) && ID_PATTERN.test(value);
export const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const isInstant = (value) => isString(value) && INSTANT_PATTERN.test(value) && !Number.isNaN(Date.parse(value));

/** The default, null, is invalid, so a new record must supply the field. */
export function defineRequired(isValid) {
  return { defaultValue: null, isValid };
}

export function defineOptional(isValid) {
  return { defaultValue: null, isValid: (value) => value === null || isValid(value) };
}

/** Accepts the keys of labels, and defaults to the first. */
export function defineEnum(labels) {
  const values = Object.keys(labels);
  return { defaultValue: values[0], isValid: (value) => values.includes(value) };
}

export function defineList(isValidElement, defaultValue = []) {
  return { defaultValue, isValid: (value) => Array.isArray(value) && value.every(isValidElement) };
}

export const TEXT = { defaultValue: "", isValid: isString };
export const OPTIONAL_TEXT = defineOptional(isString);
export const BOOLEAN = { defaultValue: false, isValid: (value) => typeof value === "boolean" };
export const INTEGER = { defaultValue: 0, isValid: Number.isInteger };
export const OPTIONAL_INTEGER = defineOptional(Number.isInteger);
export const DATE = defineRequired(isValidDate);
export const OPTIONAL_DATE = defineOptional(isValidDate);
export const INSTANT = defineRequired(isInstant);
export const OPTIONAL_INSTANT = defineOptional(isInstant);
export const OPTIONAL_ID = defineOptional(isId);

/** Part of the record's identity: never edited, never stamped, and kept in a tombstone. */
export const KEY = { ...defineRequired(isId), isKey: true };
/** A boolean that merges as an observed-remove set, so true wins a concurrent edit. */
export const SET_FLAG = { ...BOOLEAN, setKind: "flag" };
/** A list of ids that merges as an observed-remove set. */
export const ID_SET = { ...defineList(isId), setKind: "list" };
