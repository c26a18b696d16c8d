import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../constants/theme";

/** Lays its children side by side, and stacks them when each would be narrower than minWidth at the current text size. */
export default function FieldRow({ minWidth = 136, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
