import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import { getDisplayName } from "../../../domain/students/studentName";
import DocumentSheet from "../documents/DocumentSheet";
import StoredImage from "./StoredImage";

const ACTION_LABELS = {
  document: "Continue with the document",
  endorsement: "Attach as signed copy",
  studentPhoto: "Use as profile photo",
  signature: "Use as my signature",
};

/**
 * Offers a photo that was taken while Android had killed the app. Its target is { kind, studentId?, endorsementId?,
 * documentId?, values? }, where kind is a key of ACTION_LABELS and values are the document form's unsaved values.
 */
export default function PhotoRecoveryHost() {
  const navigation = useNavigation();
  const { documents, instructor, photoPicker, store, students } = useServices();
  const { showSnackbar } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [photo, setPhoto] = useState(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const confirmDiscard = useDiscardConfirmation(photo !== null);

  useEffect(() => {
    photoPicker.recoverPhoto().then((recoveredPhoto) => recoveredPhoto && setPhoto(recoveredPhoto));
  }, [photoPicker]);

  if (!photo) return null;
  const { uri, target } = photo;
  const { kind, studentId } = target;
  const studentRecords = studentId && store.getStudentRecords(studentId);
  const closeSheet = () => setPhoto(null);

  function savePhoto() {
    if (kind === "endorsement") return documents.attachSignedCopy({ id: target.endorsementId, studentId }, uri);
    if (kind === "studentPhoto") return students.setPhoto(studentId, uri);
    return instructor.updateProfile({}, uri);
  }

  async function acceptPhoto() {
    if (kind === "document") {
      navigation.navigate("StudentDetail", { studentId, section: "documents" });
      setIsFormOpen(true);
    } else if (kind === "studentPhoto" && !studentId) {
      navigation.navigate("StudentForm", { photoUri: uri });
      closeSheet();
    } else if (await runAction(savePhoto)) {
      showSnackbar({ message: "Photo saved" });
      closeSheet();
    }
  }

  if (isFormOpen) {
    const document = studentRecords?.documents.find(({ id }) => id === target.documentId);
    return (
      <DocumentSheet
        studentId={studentId}
        document={document}
        draftValues={{ ...target.values, photoUri: uri }}
        onClose={closeSheet}
      />
    );
  }
  const subject = studentRecords ? `this photo for ${getDisplayName(studentRecords.student)}` : "this photo";
  return (
    <BottomSheet
      title="Keep this photo?"
      onClose={() => confirmDiscard(closeSheet)}
      footer={
        <>
          <Button label={ACTION_LABELS[kind]} isBusy={isRunning} onPress={acceptPhoto} />
          <Button label="Discard" variant="destructiveText" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">{`Your phone closed Shirttail while you were adding ${subject}.`}</AppText>
      <StoredImage pickedUri={uri} label="Recovered photo" resizeMode="contain" style={styles.photo} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220 },
});
