import { AppError } from "../errors";
import { purgeRecord } from "./merge";
import { getPartitionId, getStudentPartitionId, indexVersionedRecords } from "./partition";
import { applyDefaults, findInvalidField, pickKeyFields, RECORD_SCHEMAS } from "./schema";
import { UNLOCKED_ENDORSEMENT_FIELDS } from "./schemas/endorsement";
import { createRecord, editRecord, isTombstone, listChangedFields, recreateRecord } from "./versionedRecord";

function assertValid(recordType, record) {
  const fieldName = findInvalidField(recordType, record);
  if (fieldName) throw new AppError("record/invalid", `Invalid ${recordType}.${fieldName} in record ${record.id}`);
}

function assertUnlocked(record, changedFields) {
  const fieldName = record.locked && changedFields.find((name) => !UNLOCKED_ENDORSEMENT_FIELDS.includes(name));
  if (fieldName) throw new AppError("record/locked", `Cannot change ${fieldName} of locked endorsement ${record.id}`);
}

function createNotFoundError(id) {
  return new AppError("record/not-found", `Record ${id} does not exist or is deleted`);
}

/**
 * Collects the edits of one partition. Returns { transaction, getOutcome }: transaction has the edit methods, and
 * getOutcome() returns { partitionId, changedRecords, addsContent }. addsContent is false when the edits only
 * delete, void, undelete or purge, which a partition at its size limit must still allow.
 */
export function beginTransaction(getPartition, editContext) {
  const editedAt = new Date(editContext.timestampMs).toISOString();
  const changedRecordsById = new Map();
  let partitionId = null;
  let recordsById = null;
  let addsContent = false;

  function selectPartition(requestedId) {
    partitionId ??= requestedId;
    if (requestedId !== partitionId) throw new Error(`Transaction on ${partitionId} cannot edit ${requestedId}`);
    recordsById ??= indexVersionedRecords(getPartition(partitionId));
  }

  function isVisible(id) {
    return recordsById.get(id)?.record.deleted === false;
  }

  /** Returns the versioned record with the id in keys, or undefined. Throws when its parent is missing or deleted. */
  function findRecord(recordType, keys) {
    selectPartition(getPartitionId(recordType, keys));
    const { studentId, templateId } = pickKeyFields(recordType, keys);
    const parentId = studentId ?? templateId;
    if (parentId && !isVisible(parentId)) throw createNotFoundError(parentId);
    return recordsById.get(keys.id);
  }

  function getDeletedStudent(studentId) {
    selectPartition(getStudentPartitionId(studentId));
    const student = recordsById.get(studentId);
    if (!student?.record.deleted || isTombstone(student.version)) {
      throw new AppError("record/not-found", `Student ${studentId} is not soft-deleted`);
    }
    return student;
  }

  function stageRecord(versionedRecord) {
    recordsById.set(versionedRecord.record.id, versionedRecord);
    changedRecordsById.set(versionedRecord.record.id, versionedRecord);
    return versionedRecord.record;
  }

  /** Returns editedAt for each of fieldNames that recordType has. */
  function getEditTimeValues(recordType, fieldNames) {
    const existingNames = fieldNames.filter((fieldName) => fieldName in RECORD_SCHEMAS[recordType].fields);
    return Object.fromEntries(existingNames.map((fieldName) => [fieldName, editedAt]));
  }

  const transaction = {
    create(recordType, values) {
      const id = values.id ?? editContext.createId();
      const editTimeValues = getEditTimeValues(recordType, ["createdAt", "updatedAt"]);
      const record = applyDefaults(recordType, { ...editTimeValues, ...values, id });
      assertValid(recordType, record);
      const existing = findRecord(recordType, record);
      if (isVisible(id)) throw new AppError("record/invalid", `Record ${id} already exists`);
      addsContent = true;
      return stageRecord(
        existing ? recreateRecord(existing, record, editContext) : createRecord(recordType, record, editContext),
      );
    },

    update(recordType, keys, changes) {
      const existing = findRecord(recordType, keys);
      if (!isVisible(keys.id)) throw createNotFoundError(keys.id);
      assertValid(recordType, { ...existing.record, ...changes });
      const changedFields = listChangedFields(existing.record, changes);
      if (changedFields.length === 0) return existing.record;
      assertUnlocked(existing.record, changedFields);
      if (!changes.deleted && !changes.voidedAt) addsContent = true;
      const editTimeValues = getEditTimeValues(recordType, ["updatedAt"]);
      // Only a student can be undeleted, so any other record becomes a tombstone at once.
      if (changes.deleted && recordType !== "student")
        return stageRecord(purgeRecord(existing, editContext.timestampMs));
      return stageRecord(editRecord(existing, { ...changes, ...editTimeValues }, editContext));
    },

    upsert(recordType, values) {
      selectPartition(getPartitionId(recordType, values));
      if (isVisible(values.id)) return transaction.update(recordType, values, values);
      return transaction.create(recordType, values);
    },

    /** Stamps every field of the student and its children again, so that they beat a purge by a stale device. */
    undeleteStudent(studentId) {
      stageRecord(editRecord(getDeletedStudent(studentId), { deleted: false, deletedAt: null }, editContext));
      for (const existing of [...recordsById.values()]) {
        if (!existing.record.deleted) stageRecord(recreateRecord(existing, existing.record, editContext));
      }
    },

    /** Replaces the student with a tombstone that carries the timestamp of the delete. The store erases the children. */
    purgeStudent(studentId) {
      const student = getDeletedStudent(studentId);
      stageRecord(purgeRecord(student, student.version.timestamps.deleted));
    },
  };

  const getOutcome = () => ({ partitionId, changedRecords: [...changedRecordsById.values()], addsContent });
  return { transaction, getOutcome };
}
