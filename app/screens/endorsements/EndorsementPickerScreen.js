import { useCallback } from "react";
import GroupHeading from "../../../components/GroupHeading";
import Screen from "../../../components/Screen";
import { useStudentRecords } from "../../../context/useRecords";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import WordingBrowser from "../wordings/WordingBrowser";
import BundleGrid from "./BundleGrid";

export default function EndorsementPickerScreen({ navigation, route }) {
  const { studentId } = route.params;
  const studentRecords = useStudentRecords(studentId);
  const openWording = useCallback(
    (wording) => navigation.navigate("EndorsementEditor", { studentId, wordingId: wording.id }),
    [navigation, studentId],
  );
  const openBundle = (bundleId) => navigation.navigate("EndorsementEditor", { studentId, bundleId });
  if (!studentRecords) return <DeletedRecordScreen />;

  return (
    <Screen title={`Endorse ${studentRecords.student.firstName}`} hasCancel>
      <WordingBrowser hasOwnWordings onSelect={openWording}>
        <GroupHeading title="What is it for?" />
        <BundleGrid studentRecords={studentRecords} onSelect={openBundle} />
        <GroupHeading title="All wordings" />
      </WordingBrowser>
    </Screen>
  );
}
