// A versioned record is { recordType, record, version }. record is the plain record, and version holds:
//   createdAtMs  when the record was created, or last recreated by an undelete or a restore
//   purgedAtMs   the timestamp of the delete that a purge made permanent, or 0
//   timestamps   the edit timestamp of each field; a field without one holds its default
//   sets         the observed-remove set of each field that has a setKind
// An editContext is { now, timestampMs, createId }.
import { dequal } from "dequal/lite";
import { readSetValue, writeSetValue } from "./observedRemoveSet";
import { applyDefaults, pickKeyFields, RECORD_SCHEMAS } from "./schema";

function writeFields({ recordType, record, version }, values, fieldNames, editContext) {
  const nextRecord = { ...record };
  const timestamps = { ...version.timestamps };
  const sets = { ...version.sets };
  for (const fieldName of fieldNames) {
    const field = RECORD_SCHEMAS[recordType].fields[fieldName];
    const value = values[fieldName];
    if (field.isKey || (field.isNeverCleared && value === field.defaultValue)) continue;
    if (field.setKind) {
      sets[fieldName] = writeSetValue(field.setKind, sets[fieldName] ?? {}, value, editContext);
      nextRecord[fieldName] = readSetValue(field.setKind, sets[fieldName]);
    } else {
      timestamps[fieldName] = editContext.timestampMs;
      nextRecord[fieldName] = value;
    }
  }
  return { recordType, record: nextRecord, version: { ...version, timestamps, sets } };
}

/** Returns the names of the fields in changes whose values differ from those in record. */
export function listChangedFields(record, changes) {
  return Object.keys(changes).filter((fieldName) => !dequal(record[fieldName], changes[fieldName]));
}

/** Applies changes, and stamps only the fields whose values differ. */
export function editRecord(versionedRecord, changes, editContext) {
  return writeFields(versionedRecord, changes, listChangedFields(versionedRecord.record, changes), editContext);
}

/** Fields that hold their default stay unstamped, so that they lose to any edit from another device. */
export function createRecord(recordType, values, editContext) {
  const record = applyDefaults(recordType, pickKeyFields(recordType, values));
  const version = { createdAtMs: editContext.timestampMs, purgedAtMs: 0, timestamps: {}, sets: {} };
  return editRecord({ recordType, record, version }, values, editContext);
}

/** Writes every field of record as a new edit with new set tags, so that it beats every earlier edit and purge. */
export function recreateRecord(versionedRecord, record, editContext) {
  const { defaults, fieldNames } = RECORD_SCHEMAS[versionedRecord.recordType];
  const cleared = editRecord(versionedRecord, defaults, editContext);
  const written = writeFields(cleared, record, fieldNames, editContext);
  return { ...written, version: { ...written.version, createdAtMs: editContext.timestampMs } };
}

export function isTombstone(version) {
  return version.purgedAtMs >= version.createdAtMs;
}

export function getLatestTimestampMs(version) {
  const setEntries = Object.values(version.sets).flatMap((set) => Object.values(set));
  return Math.max(
    version.createdAtMs,
    version.purgedAtMs,
    ...Object.values(version.timestamps),
    ...setEntries.map((entry) => entry.timestampMs),
  );
}
