import { StyleSheet, View } from "react-native";
import Avatar from "../../../components/Avatar";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { RADIUS } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useTheme } from "../../../context/ThemeContext";
import useImageUri from "../../../context/useImageUri";
import { getInitials } from "../../../domain/students/studentName";
import usePhotoPicker from "../photos/usePhotoPicker";

const AVATAR_SIZE = 56;
const PHOTO_OPTIONS = [
  { label: "Replace photo", icon: "camera-outline", value: "replace" },
  { label: "Remove photo", icon: "trash-outline", isDestructive: true, value: "remove" },
];

/** Shows and edits the photoId and photoUri of the student form. studentId is undefined for a new student. */
export default function StudentPhotoButton({ form, studentId }) {
  const { colors } = useTheme();
  const { showMenu } = useFeedback();
  const pickPhoto = usePhotoPicker();
  const { photoId, photoUri } = form.values;
  const storedUri = useImageUri(photoId, { isThumbnail: true });
  const hasPhoto = Boolean(photoUri || photoId);

  async function editPhoto() {
    const choice = hasPhoto ? await showMenu({ title: "Student photo", options: PHOTO_OPTIONS }) : "replace";
    if (choice === "remove") form.setValues((values) => ({ ...values, photoId: null, photoUri: "" }));
    if (choice === "replace") {
      const uri = await pickPhoto({ title: "Student photo", target: { kind: "studentPhoto", studentId } });
      if (uri) form.setFieldValue("photoUri", uri);
    }
  }

  return (
    <View>
      <Avatar
        initials={getInitials(form.values)}
        colorKey={studentId ?? ""}
        imageUri={photoUri || storedUri}
        size={AVATAR_SIZE}
      />
      <Touchable
        aria-label={hasPhoto ? "Change photo" : "Add photo"}
        onPress={editPhoto}
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}>
          <Icon name="camera" size={12} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
