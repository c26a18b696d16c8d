import { StyleSheet, View } from "react-native";
import ChipGroup from "../../../components/ChipGroup";
import IconTile from "../../../components/IconTile";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import usePreference from "../../../context/usePreference";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { toOptions } from "../../../domain/forms";

const THEME_OPTIONS = toOptions({ system: "System", light: "Light", dark: "Dark" });

export default function ThemeRow() {
  const { preferences } = useServices();
  const runWithRetry = useRunWithRetry();
  const theme = usePreference("theme", "system");
  const { isCompact, isStacked } = useResponsiveLayout();

  return (
    <View style={styles.row}>
      {!isCompact && !isStacked && <IconTile icon="contrast-outline" />}
      <ChipGroup
        label="Theme"
        isLabelHidden
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => runWithRetry(() => preferences.set("theme", value))}
        style={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 11,
  },
  chips: { flex: 1 },
});
