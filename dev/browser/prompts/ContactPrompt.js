import Ionicons from "@expo/vector-icons/Ionicons";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useSystemColors } from "../systemColors";
import PromptSheet from "./PromptSheet";

export default function ContactPrompt({ contacts, onClose }) {
  const colors = useSystemColors();

  function renderContact(contact) {
    const detail = contact.phoneNumbers?.[0].number ?? contact.emails?.[0].email;
    const name = contact.name ?? detail;
    return (
      <Pressable key={name} role="button" aria-label={name} onPress={() => onClose(contact)} style={styles.row}>
        <Ionicons name="person-circle" size={44} color={colors.secondaryText} />
        <View style={[styles.textColumn, { borderColor: colors.fill }]}>
          <Text style={[styles.name, { color: colors.text }]}>{name}</Text>
          <Text style={{ color: colors.secondaryText }}>{detail}</Text>
        </View>
      </Pressable>
    );
  }

  return (
    <PromptSheet title="Contacts" onClose={onClose}>
      {contacts.map(renderContact)}
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 14 },
  textColumn: { flex: 1, gap: 2, paddingVertical: 10, borderBottomWidth: 1 },
  name: { fontSize: 17 },
});
