import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

export default function CountTiles({ recordCounts: { studentCount, endorsementCount }, imageCount }) {
  const { colors } = useTheme();
  const countsByNoun = { student: studentCount, endorsement: endorsementCount, photo: imageCount };

  return (
    <View style={styles.row}>
      {Object.entries(countsByNoun).map(([noun, count]) => (
        <View key={noun} accessible style={[styles.tile, { backgroundColor: colors.surfaceInset }]}>
          <AppText variant="title">{count}</AppText>
          <AppText variant="caption" color="textSecondary">
            {count === 1 ? noun : `${noun}s`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
