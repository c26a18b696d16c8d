import { Image, StyleSheet, View } from "react-native";
import { RADIUS } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useImageUri from "../../../context/useImageUri";
import PhotoPlaceholder, { MISSING_PHOTO } from "./PhotoPlaceholder";

/** Shows the image imageId, or pickedUri, a photo not yet stored, at the size of style. label is its spoken name. */
export default function StoredImage({ imageId, pickedUri, label, resizeMode = "cover", style }) {
  const { colors } = useTheme();
  const storedUri = useImageUri(imageId, { isThumbnail: true });
  const uri = pickedUri ?? storedUri;
  return (
    <View style={[styles.frame, style, !uri && { backgroundColor: colors.surfaceInset }]}>
      {uri === null && <PhotoPlaceholder {...MISSING_PHOTO} />}
      {uri && (
        <Image source={{ uri }} accessible aria-label={label} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADIUS.input },
});
