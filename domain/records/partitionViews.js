// The plain views of a partition's tables. Each keeps its identity until the data in it changes.
import { memoizeByObject } from "../memoize";
import { compareStrings } from "../text";

const EMPTY_TABLE = [];
const filterDeletedRecords = memoizeByObject((table) => table.filter((record) => !record.deleted));

export function listVisibleRecords(table = EMPTY_TABLE) {
  return filterDeletedRecords(table);
}

export const getStudentRecordsView = memoizeByObject((tables) => ({
  student: tables.student[0],
  itemProgress: listVisibleRecords(tables.itemProgress),
  endorsements: listVisibleRecords(tables.endorsement),
  documents: listVisibleRecords(tables.document),
  events: listVisibleRecords(tables.event),
}));

/** Two devices can give two items the same order; the id then orders them alike on both. */
function compareTemplateItems(left, right) {
  return left.order - right.order || compareStrings(left.id, right.id);
}

export const getTemplateView = memoizeByObject((tables) => ({
  ...tables.template[0],
  items: [...listVisibleRecords(tables.templateItem)].sort(compareTemplateItems),
}));
