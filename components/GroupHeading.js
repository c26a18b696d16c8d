import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";

/** The heading above a group of cards, with optional detail text at the end of the line. */
export default function GroupHeading({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
