import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import Screen from "../../../components/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import { useTemplate } from "../../../context/useRecords";
import { getDisplayName } from "../../../domain/students/studentName";
import AssignTemplateSheet from "../checklist/AssignTemplateSheet";
import ChecklistSection from "../checklist/ChecklistSection";
import DocumentsSection from "../documents/DocumentsSection";
import EndorsementsSection from "../endorsements/EndorsementsSection";
import EventsSection from "../events/EventsSection";
import useStudentLifecycleActions from "../students/useStudentLifecycleActions";
import CollapsingHeaderLayout from "./CollapsingHeaderLayout";
import StudentDetailsSheet from "./StudentDetailsSheet";
import StudentHeader from "./StudentHeader";

const SECTIONS = {
  checklist: { label: "Checklist", Component: ChecklistSection },
  endorsements: { label: "Endorsements", Component: EndorsementsSection },
  documents: { label: "Documents", Component: DocumentsSection },
  events: { label: "Events", Component: EventsSection },
};

export default function StudentDetail({ studentRecords, section }) {
  const { student } = studentRecords;
  const navigation = useNavigation();
  const { pdf } = useServices();
  const { showMenu, showSnackbar, hideSnackbar } = useFeedback();
  const { runAction } = useAction();
  const template = useTemplate(student.templateId);
  const lifecycleOptions = useStudentLifecycleActions(studentRecords);
  const [isNameInBar, setIsNameInBar] = useState(false);
  const [openSheetName, setOpenSheetName] = useState(null);
  const showDetails = useCallback(() => setOpenSheetName("details"), []);
  const closeSheet = () => setOpenSheetName(null);
  const SectionComponent = SECTIONS[section].Component;

  function editStudent() {
    closeSheet();
    navigation.navigate("StudentForm", { studentId: student.id });
  }

  function shareRecordPdf() {
    showSnackbar({ message: "Preparing the student record…" });
    return pdf.shareStudentRecordPdf(student.id).finally(hideSnackbar);
  }

  function showOverflowMenu() {
    const options = [
      { label: "Details and notes", icon: "information-circle-outline", onPress: showDetails },
      { label: "Assign template", icon: "clipboard-outline", onPress: () => setOpenSheetName("template") },
      { label: "Student record PDF", icon: "share-outline", onPress: () => runAction(shareRecordPdf) },
      ...lifecycleOptions,
    ];
    showMenu({ title: getDisplayName(student), options });
  }

  return (
    <Screen
      title={isNameInBar ? getDisplayName(student) : null}
      actions={[
        { icon: "create-outline", label: "Edit student", onPress: editStudent },
        { icon: "ellipsis-horizontal", label: "More options", onPress: showOverflowMenu },
      ]}
    >
      <CollapsingHeaderLayout
        header={<StudentHeader studentRecords={studentRecords} template={template} onShowDetails={showDetails} />}
        sections={SECTIONS}
        section={section}
        onSelectSection={(nextSection) => navigation.setParams({ section: nextSection })}
        onTitleHiddenChange={setIsNameInBar}
      >
        <SectionComponent studentRecords={studentRecords} />
      </CollapsingHeaderLayout>
      {openSheetName === "details" && (
        <StudentDetailsSheet student={student} onEdit={editStudent} onClose={closeSheet} />
      )}
      {openSheetName === "template" && <AssignTemplateSheet studentRecords={studentRecords} onClose={closeSheet} />}
    </Screen>
  );
}
