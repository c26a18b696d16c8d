import { getParentRecord, indexVersionedRecords, putRecords } from "./partition";
import { applyDefaults, pickKeyFields } from "./schema";
import { createRecord, editRecord, recreateRecord } from "./versionedRecord";

/** A record with a deterministic id is reset rather than deleted, because another device may still edit it. */
function discardRecord(versionedRecord, editContext) {
  const { recordType, record } = versionedRecord;
  const defaults = applyDefaults(recordType, pickKeyFields(recordType, record));
  switch (recordType) {
    case "instructor":
      return editRecord(versionedRecord, defaults, editContext);
    case "itemProgress": {
      const { titleSnapshot, categorySnapshot, referenceSnapshot } = record;
      const snapshots = { titleSnapshot, categorySnapshot, referenceSnapshot };
      return editRecord(versionedRecord, { ...defaults, ...snapshots }, editContext);
    }
    case "student":
      return editRecord(versionedRecord, { deleted: true, deletedAt: editContext.now.toISOString() }, editContext);
    default:
      return editRecord(versionedRecord, { deleted: true }, editContext);
  }
}

/**
 * Returns partition with backupEntries, each { recordType, record }, written as new edits and every other record
 * discarded. When the backup lacks the parent, the children stay whole, so that an undelete brings them back.
 */
export function restorePartition(partition, backupEntries, editContext) {
  const unmatchedRecordsById = indexVersionedRecords(partition);
  const restoredRecords = backupEntries.map(({ recordType, record }) => {
    const existing =
      unmatchedRecordsById.get(record.id) ?? createRecord(recordType, pickKeyFields(recordType, record), editContext);
    unmatchedRecordsById.delete(record.id);
    return recreateRecord(existing, record, editContext);
  });

  const unmatchedParent = unmatchedRecordsById.get(getParentRecord(partition)?.id);
  const unmatchedRecords = unmatchedParent ? [unmatchedParent] : [...unmatchedRecordsById.values()];
  const discardedRecords = unmatchedRecords
    .filter(({ record }) => !record.deleted)
    .map((versionedRecord) => discardRecord(versionedRecord, editContext));
  return putRecords(partition, [...restoredRecords, ...discardedRecords]);
}
