import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../../constants/theme";

/** From this text size on, a word such as "Endorsement" no longer fits half of a phone's width. */
const SINGLE_COLUMN_FONT_SCALE = 1.3;

/** Lays out PhotoCards in two columns. */
export default function PhotoGrid({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, fontScale >= SINGLE_COLUMN_FONT_SCALE && styles.fullWidthCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.md / 2 },
  cell: { width: "50%", padding: SPACING.md / 2 },
  fullWidthCell: { width: "100%" },
});
