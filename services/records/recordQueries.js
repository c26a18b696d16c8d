import { BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";
import {
  GENERAL_PARTITION_ID,
  getParentRecord,
  getStudentPartitionId,
  getTemplatePartitionId,
} from "../../domain/records/partition";
import { listDirtyPartitionRecords } from "../../domain/records/partitionSync";
import { getStudentRecordsView, getTemplateView, listVisibleRecords } from "../../domain/records/partitionViews";
import { applyDefaults, RECORD_TYPES } from "../../domain/records/schema";
import { INSTRUCTOR_ID } from "../../domain/records/schemas/instructor";
import { isTombstone } from "../../domain/records/versionedRecord";

const DEFAULT_INSTRUCTOR = applyDefaults("instructor", { id: INSTRUCTOR_ID });

// A pull can deliver children before their parent, so a partition may have no parent record yet.
const hasVisibleStudent = (partition) => partition?.tables.student?.[0].deleted === false;
const hasVisibleTemplate = (partition) => partition?.tables.template?.[0].deleted === false;

function hasSoftDeletedStudent(partition) {
  const student = partition.tables.student?.[0];
  return Boolean(student?.deleted) && !isTombstone(partition.versions[student.id]);
}

/** Wraps listElements so that it runs once per revision, and returns the previous array while the elements are identical. */
function cacheList(getRevision, listElements) {
  let previous = [];
  let previousRevision = null;
  return () => {
    if (getRevision() === previousRevision) return previous;
    previousRevision = getRevision();
    const next = listElements();
    if (next.length !== previous.length || next.some((element, index) => element !== previous[index])) previous = next;
    return previous;
  };
}

/**
 * The read methods of the record store, over partitions: a Map by id. getRevision() must change whenever that Map does.
 * Results keep their identity until they change.
 */
export function createRecordQueries(partitions, getRevision) {
  const createListQuery = (isIncluded, getView) =>
    cacheList(getRevision, () => [...partitions.values()].filter(isIncluded).map(({ tables }) => getView(tables)));
  const getGeneralTable = (recordType) => partitions.get(GENERAL_PARTITION_ID)?.tables[recordType];

  return {
    getStudentRecords(studentId) {
      const partition = partitions.get(getStudentPartitionId(studentId));
      return hasVisibleStudent(partition) ? getStudentRecordsView(partition.tables) : null;
    },

    getTemplate(templateId) {
      if (Object.hasOwn(BUILT_IN_TEMPLATES_BY_ID, templateId)) return BUILT_IN_TEMPLATES_BY_ID[templateId];
      const partition = partitions.get(getTemplatePartitionId(templateId));
      return hasVisibleTemplate(partition) ? getTemplateView(partition.tables) : null;
    },

    /** Returns the { timestampMs, storedAtMs } of a soft-deleted student, as trackDeletion describes, or undefined. */
    getDeletion: (studentId) => partitions.get(getStudentPartitionId(studentId))?.deletion,

    getInstructor: () => getGeneralTable("instructor")?.[0] ?? DEFAULT_INSTRUCTOR,
    listOwnWordings: () => listVisibleRecords(getGeneralTable("wording")),
    listOwnTemplates: createListQuery(hasVisibleTemplate, getTemplateView),
    listStudentRecords: createListQuery(hasVisibleStudent, getStudentRecordsView),
    listDeletedStudentRecords: createListQuery(hasSoftDeletedStudent, getStudentRecordsView),

    /** Returns the plain records by record type: all visible ones, and soft-deleted students with their children. */
    exportTables() {
      const tables = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, []]));
      for (const [partitionId, partition] of partitions) {
        const isSoftDeleted = hasSoftDeletedStudent(partition);
        const parent = getParentRecord(partition);
        if (partitionId !== GENERAL_PARTITION_ID && parent?.deleted !== false && !isSoftDeleted) continue;
        if (isSoftDeleted) tables.student.push(parent);
        for (const [recordType, table] of Object.entries(partition.tables)) {
          tables[recordType].push(...listVisibleRecords(table));
        }
      }
      return tables;
    },

    countDirtyRecords: () => [...partitions.values()].reduce((count, { dirtyIds }) => count + dirtyIds.length, 0),

    listDirtyRecords(limit = Infinity) {
      const dirtyRecords = [];
      for (const partition of partitions.values()) {
        if (dirtyRecords.length >= limit) break;
        dirtyRecords.push(...listDirtyPartitionRecords(partition));
      }
      return dirtyRecords.slice(0, limit);
    },
  };
}
