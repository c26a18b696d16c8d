import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import PhotoCard from "./PhotoCard";
import PhotoGrid from "./PhotoGrid";
import usePhotoPicker from "./usePhotoPicker";

/** The button that attaches a photo to endorsement, and the photos attached so far. The parent sets the gap. */
export default function SignedCopies({ endorsement }) {
  const navigation = useNavigation();
  const { documents } = useServices();
  const { showSnackbar } = useFeedback();
  const { runAction, isRunning } = useAction();
  const pickPhoto = usePhotoPicker();
  const { id: endorsementId, studentId, imageIds } = endorsement;

  async function attachPhoto() {
    const uri = await pickPhoto({ title: "Signed copy", target: { kind: "endorsement", studentId, endorsementId } });
    if (uri && (await runAction(() => documents.attachSignedCopy(endorsement, uri)))) {
      showSnackbar({ message: "Signed copy attached" });
    }
  }

  return (
    <>
      <Button
        label="Attach photo of signed copy"
        icon="camera-outline"
        variant="tinted"
        isBusy={isRunning}
        onPress={attachPhoto}
      />
      {imageIds.length > 0 && (
        <PhotoGrid>
          {imageIds.map((imageId, index) => (
            <PhotoCard
              key={imageId}
              imageId={imageId}
              title={imageIds.length === 1 ? "Signed copy" : `Signed copy ${index + 1}`}
              onPress={() => navigation.navigate("SignedCopy", { studentId, endorsementId, imageId })}
            />
          ))}
        </PhotoGrid>
      )}
    </>
  );
}
