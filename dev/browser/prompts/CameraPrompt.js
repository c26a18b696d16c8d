import { useState } from "react";
import { Image, Pressable, StyleSheet, View } from "react-native";
import PromptButton from "./PromptButton";
import PromptSheet from "./PromptSheet";

export default function CameraPrompt({ photos, onClose }) {
  const [photoIndex, setPhotoIndex] = useState(0);
  const { title, uri } = photos[photoIndex];
  return (
    <PromptSheet title="Camera" onClose={onClose}>
      <View style={styles.viewfinder}>
        <Image source={{ uri }} aria-label={title} style={styles.photo} />
        <Pressable role="button" aria-label="Shutter" onPress={() => onClose(uri)} style={styles.shutter} />
      </View>
      <PromptButton label="Point at another document" onPress={() => setPhotoIndex((photoIndex + 1) % photos.length)} />
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: "center", gap: 32, paddingVertical: 32, backgroundColor: "#000000" },
  photo: { width: "100%", aspectRatio: 4 / 3 },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 6,
    borderColor: "#8E8E93",
    backgroundColor: "#FFFFFF",
  },
});
