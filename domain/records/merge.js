import { mergeSets, readSetValue } from "./observedRemoveSet";
import { applyDefaults, pickKeyFields, RECORD_SCHEMAS } from "./schema";
import { isTombstone } from "./versionedRecord";

function readField({ record, version }, fieldName) {
  return { value: record[fieldName], timestampMs: version.timestamps[fieldName] ?? 0 };
}

function selectLaterEdit(leftEdit, rightEdit) {
  if (leftEdit.timestampMs !== rightEdit.timestampMs) {
    return leftEdit.timestampMs > rightEdit.timestampMs ? leftEdit : rightEdit;
  }
  return JSON.stringify(leftEdit.value) > JSON.stringify(rightEdit.value) ? leftEdit : rightEdit;
}

/**
 * Merges two versions of one record. The later edit wins each field, and a purge erases every edit up to its
 * timestamp. The function is commutative, associative and idempotent.
 */
export function mergeRecords(left, right) {
  const { recordType } = left;
  const record = applyDefaults(recordType, pickKeyFields(recordType, left.record));
  const createdAtMs = Math.max(left.version.createdAtMs, right.version.createdAtMs);
  const purgedAtMs = Math.max(left.version.purgedAtMs, right.version.purgedAtMs);
  const version = { createdAtMs, purgedAtMs, timestamps: {}, sets: {} };
  record.deleted = isTombstone(version);

  for (const [fieldName, field] of Object.entries(RECORD_SCHEMAS[recordType].fields)) {
    const leftSet = left.version.sets[fieldName];
    const rightSet = right.version.sets[fieldName];
    if (leftSet || rightSet) {
      version.sets[fieldName] = mergeSets(leftSet ?? {}, rightSet ?? {}, purgedAtMs);
      record[fieldName] = readSetValue(field.setKind, version.sets[fieldName]);
      continue;
    }
    const { value, timestampMs } = selectLaterEdit(readField(left, fieldName), readField(right, fieldName));
    if (timestampMs > (field.survivesPurge ? 0 : purgedAtMs)) {
      version.timestamps[fieldName] = timestampMs;
      record[fieldName] = value;
    }
  }
  return { recordType, record, version };
}

/** Returns versionedRecord without the edits made at or before purgedAtMs. */
export function purgeRecord(versionedRecord, purgedAtMs) {
  return mergeRecords(versionedRecord, { ...versionedRecord, version: { ...versionedRecord.version, purgedAtMs } });
}
