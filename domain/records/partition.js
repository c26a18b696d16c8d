// A partition is the unit of storage: a student with its children, a template with its items, or the general
// partition. It is immutable, and is stored as it is held in memory, so that loading it is one JSON.parse.
import { groupBy } from "../collections";
import { isObject } from "./fieldTypes";
import { getLatestTimestampMs } from "./versionedRecord";

export const STORAGE_FORMAT_VERSION = 1;
export const GENERAL_PARTITION_ID = "general";

export const EMPTY_PARTITION = {
  formatVersion: STORAGE_FORMAT_VERSION,
  lastEditTimestampMs: 0,
  tables: {},
  versions: {},
  dirtyIds: [],
};

export const getStudentPartitionId = (studentId) => `student/${studentId}`;
export const getTemplatePartitionId = (templateId) => `template/${templateId}`;

export function getPartitionId(recordType, record) {
  switch (recordType) {
    case "instructor":
    case "wording":
      return GENERAL_PARTITION_ID;
    case "template":
      return getTemplatePartitionId(record.id);
    case "templateItem":
      return getTemplatePartitionId(record.templateId);
    case "student":
      return getStudentPartitionId(record.id);
    default:
      return getStudentPartitionId(record.studentId);
  }
}

/** Returns a Map from partition id to the entries, each { recordType, record }, that belong to it. */
export function groupByPartition(entries) {
  return groupBy(entries, ({ recordType, record }) => getPartitionId(recordType, record));
}

export function isPartition(value) {
  return (
    value?.formatVersion === STORAGE_FORMAT_VERSION &&
    Number.isFinite(value.lastEditTimestampMs) &&
    Array.isArray(value.dirtyIds) &&
    isObject(value.versions) &&
    isObject(value.tables) &&
    Object.values(value.tables).every((table) => Array.isArray(table) && !table.includes(null))
  );
}

/** Returns the student or template that owns the other records of partition; undefined for the general partition. */
export function getParentRecord(partition) {
  return partition.tables.student?.[0] ?? partition.tables.template?.[0];
}

/**
 * When the student of partition is newly soft-deleted, sets partition.deletion to { timestampMs, storedAtMs }: the edit
 * timestamp of the delete, and now. It is never synced, so storedAtMs is always a reading of this device's clock.
 */
export function trackDeletion(partition, now) {
  const student = partition.tables.student?.[0];
  const timestampMs = student?.deleted && partition.versions[student.id].timestamps.deleted;
  if (!timestampMs || timestampMs === partition.deletion?.timestampMs) return partition;
  return { ...partition, deletion: { timestampMs, storedAtMs: now.getTime() } };
}

export function listVersionedRecords(partition) {
  return Object.entries(partition.tables).flatMap(([recordType, table]) =>
    table.map((record) => ({ recordType, record, version: partition.versions[record.id] })),
  );
}

export function indexVersionedRecords(partition) {
  return new Map(
    listVersionedRecords(partition).map((versionedRecord) => [versionedRecord.record.id, versionedRecord]),
  );
}

function putTableRecords(table, records) {
  const recordsById = new Map([...table, ...records].map((record) => [record.id, record]));
  return [...recordsById.values()];
}

/** Inserts or replaces versionedRecords and marks them dirty. Tables that they do not touch keep their identity. */
export function putRecords(partition, versionedRecords) {
  if (versionedRecords.length === 0) return partition;
  const versions = { ...partition.versions };
  const dirtyIds = new Set(partition.dirtyIds);
  const recordsByType = {};
  let { lastEditTimestampMs } = partition;
  for (const { recordType, record, version } of versionedRecords) {
    recordsByType[recordType] ??= [];
    recordsByType[recordType].push(record);
    versions[record.id] = version;
    dirtyIds.add(record.id);
    lastEditTimestampMs = Math.max(lastEditTimestampMs, getLatestTimestampMs(version));
  }
  const tables = { ...partition.tables };
  for (const [recordType, records] of Object.entries(recordsByType)) {
    tables[recordType] = putTableRecords(tables[recordType] ?? [], records);
  }
  return { ...partition, lastEditTimestampMs, tables, versions, dirtyIds: [...dirtyIds] };
}
