import { dequal } from "dequal/lite";
import { mergeRecords } from "./merge";
import { getParentRecord, indexVersionedRecords, putRecords } from "./partition";

/** Lists the parent first, so that the cloud never holds recovered children under a parent that is still purged. */
export function listDirtyPartitionRecords(partition) {
  if (partition.dirtyIds.length === 0) return [];
  const recordsById = indexVersionedRecords(partition);
  const parentId = getParentRecord(partition)?.id;
  const childIds = partition.dirtyIds.filter((id) => id !== parentId);
  const orderedIds = partition.dirtyIds.includes(parentId) ? [parentId, ...childIds] : childIds;
  return orderedIds.map((id) => recordsById.get(id));
}

export function markPartitionDirty(partition) {
  const recordIds = Object.keys(partition.versions);
  return recordIds.length === partition.dirtyIds.length ? partition : { ...partition, dirtyIds: recordIds };
}

/** Sets the dirty flag of each record in cloudRecords to whether the local copy differs from it. */
export function updateDirtyFlags(partition, cloudRecords) {
  const recordsById = indexVersionedRecords(partition);
  const dirtyIds = new Set(partition.dirtyIds);
  for (const { record, version } of cloudRecords) {
    const local = recordsById.get(record.id);
    if (dequal(local.version, version) && dequal(local.record, record)) dirtyIds.delete(record.id);
    else dirtyIds.add(record.id);
  }
  return dequal([...dirtyIds], partition.dirtyIds) ? partition : { ...partition, dirtyIds: [...dirtyIds] };
}

function putChangedRecords(partition, versionedRecords) {
  const recordsById = indexVersionedRecords(partition);
  const changedRecords = versionedRecords.filter((changed) => !dequal(recordsById.get(changed.record.id), changed));
  return putRecords(partition, changedRecords);
}

/** Merges cloudRecords into partition. Each one ends up dirty only if the result differs from the cloud copy. */
export function mergeIntoPartition(partition, cloudRecords) {
  const recordsById = indexVersionedRecords(partition);
  for (const cloudRecord of cloudRecords) {
    const local = recordsById.get(cloudRecord.record.id);
    recordsById.set(cloudRecord.record.id, local ? mergeRecords(local, cloudRecord) : cloudRecord);
  }
  const mergedPartition = putChangedRecords(partition, [...recordsById.values()]);
  return updateDirtyFlags(mergedPartition, cloudRecords);
}
