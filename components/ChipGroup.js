import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import Chip from "./Chip";
import FieldFrame from "./FieldFrame";

/** A single choice among options, each { value, label }. The chips wrap, or scroll sideways when isScrollable. */
export default function ChipGroup({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  error,
  hint,
  isScrollable,
  chipBackground,
  style,
}) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !isScrollable && styles.wrapped]}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          background={chipBackground}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

// The negative margins cancel the chips' touch padding, and let a scrolling row reach the page edges.
const styles = StyleSheet.create({
  chips: { flexDirection: "row", columnGap: SPACING.sm },
  wrapped: { flexWrap: "wrap", marginVertical: -6 },
  scrollView: { marginVertical: -6, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
