import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

/** Separates the characters, so that a screen reader spells each group rather than pronouncing it. */
function spellGroups(groups) {
  return groups.map((group) => [...group].join(" ")).join(", ");
}

export default function SyncKeyCard({ syncKey }) {
  const { colors } = useTheme();
  const { isStacked } = useResponsiveLayout();
  const groups = syncKey.split("-");
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="key-outline" />
        <View style={styles.headerText}>
          <AppText role="heading" aria-level={2} variant="heading">
            Your sync key
          </AppText>
          <AppText variant="detail" color="textSecondary">
            Opens your records on a second device or a replacement phone
          </AppText>
        </View>
      </View>
      <View accessible role="group" aria-label={`Sync key: ${spellGroups(groups)}`} style={styles.groups}>
        {groups.map((group, index) => (
          <View
            key={index}
            style={[styles.group, isStacked && styles.wideGroup, { backgroundColor: colors.surfaceInset }]}
          >
            <AppText weight="semibold">{group}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headerText: { flex: 1 },
  groups: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  // Four groups to a line, or two with large text.
  group: {
    flexGrow: 1,
    minWidth: "23%",
    alignItems: "center",
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
  wideGroup: { minWidth: "48%" },
});
