import { listChangedFields } from "./records/versionedRecord";

/** Returns the entries of values that the user changed. Saving only these keeps another device's edits. */
export function pickChangedValues(initialValues, values) {
  return Object.fromEntries(listChangedFields(initialValues, values).map((name) => [name, values[name]]));
}

/** Converts { value: label } into [{ value, label }]. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
