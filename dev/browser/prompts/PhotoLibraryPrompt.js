import { Image, Pressable, StyleSheet, View } from "react-native";
import { chooseFile } from "../files";
import PromptButton from "./PromptButton";
import PromptSheet from "./PromptSheet";

export default function PhotoLibraryPrompt({ photos, onClose }) {
  async function chooseImageFile() {
    const file = await chooseFile("image/*");
    if (file) onClose(URL.createObjectURL(file));
  }

  return (
    <PromptSheet title="Photos" onClose={onClose}>
      <View style={styles.grid}>
        {photos.map(({ title, uri }) => (
          <Pressable key={uri} role="button" aria-label={title} onPress={() => onClose(uri)} style={styles.cell}>
            <Image source={{ uri }} style={styles.photo} />
          </Pressable>
        ))}
      </View>
      <PromptButton label="Choose a file from this computer" isFilled onPress={chooseImageFile} />
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "50%", padding: 1 },
  photo: { aspectRatio: 4 / 3 },
});
