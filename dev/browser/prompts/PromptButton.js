import { Pressable, StyleSheet, Text } from "react-native";
import { useSystemColors } from "../systemColors";

export default function PromptButton({ label, isFilled = false, onPress }) {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={isFilled && [styles.filledButton, { backgroundColor: colors.fill }]}
    >
      <Text style={[styles.label, { color: colors.accent }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  filledButton: { margin: 16, borderRadius: 12 },
  label: { padding: 16, textAlign: "center", fontSize: 17 },
});
