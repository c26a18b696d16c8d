import { strToU8 } from "fflate";
import { MAX_PARTITION_BYTES } from "../../constants/limits";
import { AppError } from "../errors";
import { isObject } from "../records/fieldTypes";
import { GENERAL_PARTITION_ID, getPartitionId } from "../records/partition";
import { applyDefaults, findInvalidField } from "../records/schema";
import { INSTRUCTOR_ID } from "../records/schemas/instructor";
import { getItemProgressId } from "../records/schemas/itemProgress";

const PARENT_RECORD_TYPES = ["student", "template"];

function hasExpectedId(recordType, record) {
  if (recordType === "instructor") return record.id === INSTRUCTOR_ID;
  if (recordType === "itemProgress") return record.id === getItemProgressId(record.studentId, record.templateItemId);
  // A partition keeps versions in an object by record id, where "__proto__" is not an ordinary key.
  return record.id !== INSTRUCTOR_ID && record.id !== "__proto__";
}

function findRecordProblem(recordType, record) {
  const invalidFieldName = findInvalidField(recordType, record);
  if (invalidFieldName) return `invalid field ${invalidFieldName}`;
  if (!hasExpectedId(recordType, record)) return "unexpected id";
  if (record.deleted && !record.deletedAt) return "deleted without deletedAt";
  if (strToU8(JSON.stringify(record)).length > MAX_PARTITION_BYTES) return `exceeds ${MAX_PARTITION_BYTES} bytes`;
  return null;
}

/**
 * Returns validateRecords(recordType, values), to be called for each records file of one backup, parents first.
 * It returns the records, with the default for each field that was added to the schema after the backup was made.
 * It throws backup/invalid-record for an invalid field, a duplicate id, a missing parent or an oversized record.
 */
export function createRecordValidator() {
  const recordIds = new Set();
  const partitionIds = new Set([GENERAL_PARTITION_ID]);

  function registerRecord(recordType, record) {
    if (recordIds.has(record.id)) return "duplicate id";
    recordIds.add(record.id);

    const partitionId = getPartitionId(recordType, record);
    if (PARENT_RECORD_TYPES.includes(recordType)) partitionIds.add(partitionId);
    return partitionIds.has(partitionId) ? null : "missing parent";
  }

  return function validateRecords(recordType, values) {
    if (!Array.isArray(values) || !values.every(isObject)) {
      throw new AppError("backup/invalid-record", `Records file of ${recordType} is not an array of objects`);
    }
    return values.map((value) => {
      const record = applyDefaults(recordType, value);
      const problem = findRecordProblem(recordType, record) ?? registerRecord(recordType, record);
      if (problem) throw new AppError("backup/invalid-record", `Invalid ${recordType} record: ${problem}`);
      return record;
    });
  };
}
