import { Children } from "react";
import { StyleSheet, View } from "react-native";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { SPACING } from "../../../constants/theme";

/** Lays out PhotoCards in two columns, or in one with large text. */
export default function PhotoGrid({ children }) {
  const { isStacked } = useResponsiveLayout();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, isStacked && styles.fullWidthCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.md / 2 },
  cell: { width: "50%", padding: SPACING.md / 2 },
  fullWidthCell: { width: "100%" },
});
