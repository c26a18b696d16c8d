import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";

/** Returns the menu option that switches student.isMedicalRequired. */
export default function useMedicalRequiredOption(student) {
  const { students } = useServices();
  const { showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();
  const wasRequired = student.isMedicalRequired;

  const saveRequired = (isMedicalRequired) =>
    runWithRetry(() => students.updateStudent(student.id, { isMedicalRequired }));

  async function toggleRequired() {
    if (!(await saveRequired(!wasRequired))) return;
    showSnackbar({
      message: wasRequired ? "Marked no medical required" : "Tracking the medical again",
      action: { label: "Undo", onPress: () => saveRequired(wasRequired) },
    });
  }

  return {
    label: wasRequired ? "No medical required" : "Medical required",
    subtitle: wasRequired ? "For a sport, glider or balloon student" : "Track this student’s medical again",
    icon: "medkit-outline",
    onPress: toggleRequired,
  };
}
