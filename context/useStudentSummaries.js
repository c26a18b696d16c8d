import { memoizeByObject } from "../domain/memoize";
import { summarizeStudent } from "../domain/status/studentSummary";
import { useServices } from "./ServicesContext";
import { useOwnTemplates, useStudentRecordsList, useTemplate } from "./useRecords";
import useToday from "./useToday";

// The caller also passes the own templates, so that an edit of one invalidates the cached list.
const summarizeStudents = memoizeByObject((allStudentRecords, store, today) =>
  allStudentRecords.map((studentRecords) =>
    summarizeStudent(studentRecords, store.getTemplate(studentRecords.student.templateId), today),
  ),
);

/** Returns the summary of every student, archived ones included. An edit recomputes only the edited student's. */
export function useStudentSummaries() {
  const { store } = useServices();
  return summarizeStudents(useStudentRecordsList(), store, useToday(), useOwnTemplates());
}

export function useStudentSummary(studentRecords) {
  return summarizeStudent(studentRecords, useTemplate(studentRecords.student.templateId), useToday());
}
