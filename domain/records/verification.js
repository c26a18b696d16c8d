import { isObject } from "./fieldTypes";
import { EMPTY_PARTITION, getPartitionId, listVersionedRecords, putRecords } from "./partition";
import { findInvalidField, RECORD_SCHEMAS } from "./schema";
import { isTombstone } from "./versionedRecord";

const isObjectOf = (value, isValidValue) => isObject(value) && Object.values(value).every(isValidValue);
const isSet = (set) => isObjectOf(set, (entry) => Number.isFinite(entry?.timestampMs));

function isVersion(version) {
  return (
    isObject(version) &&
    Number.isFinite(version.createdAtMs) &&
    Number.isFinite(version.purgedAtMs) &&
    isObjectOf(version.timestamps, Number.isFinite) &&
    isObjectOf(version.sets, isSet)
  );
}

/** A tombstone holds the default even in a required field. */
function isValidTombstone(recordType, record) {
  const isValidField = ([fieldName, { isKey, isValid, defaultValue }]) =>
    isValid(record[fieldName]) || (!isKey && record[fieldName] === defaultValue);
  return record.deleted === true && Object.entries(RECORD_SCHEMAS[recordType].fields).every(isValidField);
}

export function isValidVersionedRecord({ recordType, record, version }) {
  if (!Object.hasOwn(RECORD_SCHEMAS, recordType) || !isVersion(version)) return false;
  return isTombstone(version) ? isValidTombstone(recordType, record) : !findInvalidField(recordType, record);
}

/** Returns partition without its malformed records, or partition itself when it is valid. It must pass isPartition. */
export function omitMalformedRecords(partition, partitionId) {
  const records = listVersionedRecords(partition);
  const validRecords = records.filter(
    (entry) => isValidVersionedRecord(entry) && getPartitionId(entry.recordType, entry.record) === partitionId,
  );
  const validIds = new Set(validRecords.map(({ record }) => record.id));
  const dirtyIds = partition.dirtyIds.filter((id) => validIds.has(id));
  const isValid =
    validIds.size === records.length &&
    validIds.size === Object.keys(partition.versions).length &&
    dirtyIds.length === partition.dirtyIds.length &&
    Object.values(partition.tables).every((table) => table.length > 0);
  return isValid ? partition : { ...putRecords(EMPTY_PARTITION, validRecords), dirtyIds };
}
