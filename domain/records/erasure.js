import { dequal } from "dequal/lite";
import { memoizeByObject } from "../memoize";
import { purgeRecord } from "./merge";
import { getParentRecord, listVersionedRecords, putRecords } from "./partition";
import { getLatestTimestampMs, isTombstone } from "./versionedRecord";

/** Returns the purgedAtMs of the student or template of partition, or 0 when that record is not a tombstone. */
export function getParentPurgedAtMs(partition) {
  const parentVersion = partition.versions[getParentRecord(partition)?.id];
  return parentVersion && isTombstone(parentVersion) ? parentVersion.purgedAtMs : 0;
}

/**
 * Returns a tombstone without the edits made after purgedAtMs. It does not raise purgedAtMs to cover them, because
 * that would also defeat an undelete or a restore that this device has not pulled.
 */
function eraseRecord(versionedRecord, purgedAtMs) {
  const tombstone = purgeRecord(versionedRecord, Infinity);
  const createdAtMs = Math.min(tombstone.version.createdAtMs, purgedAtMs);
  return { ...tombstone, version: { ...tombstone.version, createdAtMs, purgedAtMs } };
}

const hasEditAfterPurge = (version) => isTombstone(version) && getLatestTimestampMs(version) > version.purgedAtMs;

/**
 * Erases what a merge leaves of purged records: later edits of a tombstone, and the children of a purged parent.
 * Do not call it during a pull, which can deliver the children of a recovered student before the student.
 */
export const erasePurgedData = memoizeByObject((partition) => {
  const parentPurgedAtMs = getParentPurgedAtMs(partition);
  const hasPurgedData = (version) =>
    hasEditAfterPurge(version) ||
    version.purgedAtMs < parentPurgedAtMs ||
    (parentPurgedAtMs > 0 && !isTombstone(version));
  if (!Object.values(partition.versions).some(hasPurgedData)) return partition;

  const erasedRecords = listVersionedRecords(partition)
    .filter(({ version }) => hasPurgedData(version))
    .map((versionedRecord) =>
      eraseRecord(versionedRecord, Math.max(versionedRecord.version.purgedAtMs, parentPurgedAtMs)),
    )
    .filter(({ record, version }) => !dequal(version, partition.versions[record.id]));
  return putRecords(partition, erasedRecords);
});
