import { StyleSheet, Text } from "react-native";
import { useSystemColors } from "../systemColors";
import PromptButton from "./PromptButton";
import PromptSheet from "./PromptSheet";

export default function MessagePrompt({ title, message, confirmLabel, closeLabel, onClose }) {
  const colors = useSystemColors();
  return (
    <PromptSheet title={title} closeLabel={closeLabel} onClose={onClose}>
      <Text style={[styles.message, { color: colors.text }]}>{message}</Text>
      {confirmLabel && <PromptButton label={confirmLabel} isFilled onPress={() => onClose(true)} />}
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 16, paddingVertical: 8, fontSize: 16, lineHeight: 22 },
});
