import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import Screen from "../../../components/Screen";
import { useServices } from "../../../context/ServicesContext";
import useDeleteAndLeave from "../../../context/useDeleteAndLeave";
import { useStudentRecords } from "../../../context/useRecords";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import PhotoViewer from "./PhotoViewer";

const DELETE_CONFIRMATION = {
  title: "Delete this photo?",
  message: "The endorsement stays on file. The photo can’t be brought back.",
  confirmLabel: "Delete",
};

export default function SignedCopyScreen({ route }) {
  const { studentId, endorsementId, imageId } = route.params;
  const { documents } = useServices();
  const endorsement = useStudentRecords(studentId)?.endorsements.find(({ id }) => id === endorsementId);
  const { confirmDelete, isLeaving } = useDeleteAndLeave({
    confirmation: DELETE_CONFIRMATION,
    onDelete: () => documents.removeSignedCopy(endorsement, imageId),
    successMessage: "Photo deleted",
  });

  if (!endorsement?.imageIds.includes(imageId))
    return isLeaving ? <Screen /> : <DeletedRecordScreen recordName="photo" />;
  return (
    <Screen title="Signed Copy">
      <PhotoViewer imageId={imageId} label={`Signed copy of ${endorsement.title}`} />
      <BottomBar>
        <Button label="Delete photo" icon="trash-outline" variant="destructiveText" onPress={confirmDelete} />
      </BottomBar>
    </Screen>
  );
}
