import { useNavigation } from "@react-navigation/native";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { getDisplayName } from "../../../domain/students/studentName";
import buildDeleteDialog from "./buildDeleteDialog";

/** Returns the showMenu options that archive or unarchive, and delete, the student of studentRecords. */
export default function useStudentLifecycleActions(studentRecords) {
  const { students, pdf, calendar } = useServices();
  const { showDialog, showSnackbar } = useFeedback();
  const navigation = useNavigation();
  const runWithRetry = useRunWithRetry();
  const { student } = studentRecords;

  /** applyChange and revertChange each take the student's id. Resolves with whether the change was saved. */
  async function runWithUndo(applyChange, revertChange, outcome) {
    if (!(await runWithRetry(() => applyChange(student.id)))) return false;
    const action = { label: "Undo", onPress: () => runWithRetry(() => revertChange(student.id)) };
    showSnackbar({ message: `${getDisplayName(student)} ${outcome}`, action });
    return true;
  }

  const archiveStudent = () => runWithUndo(students.archiveStudent, students.unarchiveStudent, "archived");
  const unarchiveStudent = () => runWithUndo(students.unarchiveStudent, students.archiveStudent, "unarchived");

  async function deleteStudent() {
    if (await runWithUndo(students.deleteStudent, students.undeleteStudent, "deleted")) navigation.popTo("Tabs");
  }

  async function confirmDeletion() {
    const choice = await showDialog(buildDeleteDialog(studentRecords, calendar.getToday()));
    if (choice === "archive") await archiveStudent();
    if (choice === "delete") await deleteStudent();
    if (choice === "pdf") {
      await runWithRetry(() => pdf.shareStudentRecordPdf(student.id));
      await confirmDeletion();
    }
  }

  return [
    student.status === "archived"
      ? {
          label: "Unarchive",
          subtitle: "Turns reminders back on",
          icon: "arrow-undo-outline",
          onPress: unarchiveStudent,
        }
      : {
          label: "Archive",
          subtitle: "Keeps the records, stops reminders",
          icon: "archive-outline",
          onPress: archiveStudent,
        },
    { label: "Delete student", icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
  ];
}
