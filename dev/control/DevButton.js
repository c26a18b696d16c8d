import { Pressable, StyleSheet, Text } from "react-native";

/** A button, or a switch when `isChecked` is a boolean. */
export default function DevButton({ label, isChecked, onPress }) {
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "switch"}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isChecked && styles.checkedButton, pressed && styles.pressedButton]}
    >
      <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: 8, backgroundColor: "#2D3748" },
  checkedButton: { backgroundColor: "#F6AD55" },
  pressedButton: { opacity: 0.7 },
  label: { fontSize: 13, color: "#F7FAFC" },
  checkedLabel: { color: "#1A202C" },
});
