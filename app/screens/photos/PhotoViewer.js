import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import MessageView from "../../../components/MessageView";
import { useTheme } from "../../../context/ThemeContext";
import useImageUri from "../../../context/useImageUri";
import { MISSING_PHOTO, NO_PHOTO } from "./PhotoPlaceholder";
import ZoomableImage from "./ZoomableImage";

const MISSING_PHOTO_VIEW = {
  icon: MISSING_PHOTO.icon,
  title: MISSING_PHOTO.message,
  message: "Photos don’t sync. They stay on the device that added them, and in its backups.",
};
const NO_PHOTO_VIEW = { icon: NO_PHOTO.icon, title: NO_PHOTO.message, message: "Choose Edit to add one." };

/** Fills a screen with the stored image imageId, or says why there is none. label is the image's spoken name. */
export default function PhotoViewer({ imageId, label }) {
  const { colors } = useTheme();
  const uri = useImageUri(imageId);
  if (uri === null) {
    return (
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.message}>
        <MessageView {...(imageId ? MISSING_PHOTO_VIEW : NO_PHOTO_VIEW)} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.backdrop}>
      {uri ? (
        <ZoomableImage key={uri} uri={uri} label={label} />
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={colors.onHeader} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  message: { flexGrow: 1, justifyContent: "center" },
  backdrop: { flex: 1, justifyContent: "center", backgroundColor: "black" },
});
