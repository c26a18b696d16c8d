import { ScrollView, StyleSheet, Text, View } from "react-native";
import { useSystemColors } from "../systemColors";
import PromptButton from "./PromptButton";

export default function PromptSheet({ title, closeLabel = "Cancel", onClose, children }) {
  const colors = useSystemColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, { backgroundColor: colors.background }]}>
        <View style={styles.header}>
          <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
          <PromptButton label={closeLabel} onPress={() => onClose(null)} />
        </View>
        <ScrollView>{children}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "flex-end", backgroundColor: "#00000080" },
  sheet: {
    width: "100%",
    maxWidth: 480,
    maxHeight: "92%",
    paddingBottom: 16,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
  },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 16 },
  title: { flex: 1, fontSize: 20, fontWeight: "700" },
});
