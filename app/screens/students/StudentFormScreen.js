import { useState } from "react";
import Button from "../../../components/Button";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { useServices } from "../../../context/ServicesContext";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { useStudentRecords } from "../../../context/useRecords";
import { applyDefaults } from "../../../domain/records/schema";
import { STUDENT_FORM_SCHEMA, toStudentFormValues } from "../../../domain/students/studentForm";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import ContactFields from "./ContactFields";
import DetailFields from "./DetailFields";
import TrainingFields from "./TrainingFields";
import useSaveStudent from "./useSaveStudent";

/** Route params: studentId to edit a student, and photoUri for a photo recovered after Android stopped the app. */
export default function StudentFormScreen({ navigation, route }) {
  const { studentId, photoUri = "" } = route.params ?? {};
  const { students } = useServices();
  const { addStudent, updateStudent } = useSaveStudent();
  const studentRecords = useStudentRecords(studentId);
  const isNewStudent = !studentId;
  const [initialValues] = useState(() => {
    const student = studentRecords?.student ?? applyDefaults("student", students.getDefaultTraining());
    return { ...toStudentFormValues(student), photoUri };
  });

  const form = useForm({
    initialValues,
    validationSchema: STUDENT_FORM_SCHEMA,
    onSave: isNewStudent ? saveNewStudent : saveExistingStudent,
  });
  const allowLeaving = useDiscardGuard(form.dirty || form.values.photoUri !== "");

  async function saveNewStudent(values) {
    const openedStudentId = await addStudent(values);
    if (!openedStudentId) return false;
    allowLeaving();
    navigation.replace("StudentDetail", { studentId: openedStudentId });
    return true;
  }

  async function saveExistingStudent(values) {
    await updateStudent(studentId, values, initialValues);
    allowLeaving();
    navigation.goBack();
  }

  if (!isNewStudent && !studentRecords && !form.dirty) return <DeletedRecordScreen />;

  return (
    <Screen title={isNewStudent ? "New Student" : "Edit Student"} hasCancel>
      <PageScrollView footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}>
        <ContactFields form={form} studentId={studentId} />
        <TrainingFields form={form} isNewStudent={isNewStudent} />
        <DetailFields form={form} isInitiallyExpanded={!isNewStudent} />
      </PageScrollView>
    </Screen>
  );
}
