import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { pickChangedValues } from "../../../domain/forms";
import { toStudentFields } from "../../../domain/students/studentForm";
import { getFullName } from "../../../domain/students/studentName";
import { joinWithAnd } from "../../../domain/text";

function describeStudentState({ deleted, status }) {
  if (deleted) return ", in Recently deleted,";
  return status === "archived" ? ", who is archived," : "";
}

function buildDuplicateDialog({ student, matchedFields }) {
  return {
    title: "Already a student?",
    message: `${getFullName(student)}${describeStudentState(student)} has the same ${joinWithAnd(matchedFields)}.`,
    actions: [
      { label: student.deleted ? "Restore and open" : "Open", value: "open" },
      { label: "Add anyway", value: "add", variant: "tinted" },
      { label: "Keep editing", variant: "text" },
    ],
  };
}

/** Returns the two ways in which the student form saves its values: { addStudent, updateStudent }. */
export default function useSaveStudent() {
  const { students, media, log } = useServices();
  const { showDialog, showSnackbar } = useFeedback();

  /** Never rejects: the student is already saved, and a retry of the whole save would add them twice. */
  async function savePhoto(studentId, photoUri) {
    try {
      if (photoUri) await students.setPhoto(studentId, photoUri);
    } catch (error) {
      log.error("Failed to save a student photo", { error });
      showSnackbar({ message: "Saved without the photo. Edit the student to add it again." });
    }
  }

  /** Resolves with the id of the new student, or of the duplicate that the user chose, or with null to keep editing. */
  async function addStudent(values) {
    const fields = toStudentFields(values);
    const duplicate = students.findDuplicate(fields);
    const choice = duplicate ? await showDialog(buildDuplicateDialog(duplicate)) : "add";
    if (!choice) return null;
    if (choice === "open") {
      if (duplicate.student.deleted) await students.undeleteStudent(duplicate.student.id);
      return duplicate.student.id;
    }
    const { id } = await students.addStudent(fields);
    await savePhoto(id, values.photoUri);
    return id;
  }

  async function updateStudent(studentId, values, initialValues) {
    const changes = pickChangedValues(toStudentFields(initialValues), toStudentFields(values));
    await students.updateStudent(studentId, changes);
    if (changes.photoId === null) await media.removeUnreferencedImages();
    await savePhoto(studentId, values.photoUri);
  }

  return { addStudent, updateStudent };
}
