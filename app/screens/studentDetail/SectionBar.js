import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Touchable from "../../../components/Touchable";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

/** sections maps each section's name to { label }. The bar scrolls sideways when the labels do not fit. */
export default function SectionBar({ sections, section, onSelect }) {
  const { colors } = useTheme();
  const { isCompact, isStacked } = useResponsiveLayout();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.tabs}>
          {Object.entries(sections).map(([name, { label }]) => (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={name === section}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={styles.label}>
                <AppText
                  variant={isCompact || isStacked ? "caption" : "detail"}
                  weight="medium"
                  color={name === section ? "primary" : "textSecondary"}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {label}
                </AppText>
                {name === section && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  tabs: { flexGrow: 1, maxWidth: MAX_CONTENT_WIDTH, flexDirection: "row", paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACING.xs },
  label: { flexGrow: 1, justifyContent: "center" },
  indicator: { position: "absolute", bottom: 0, left: -2, right: -2, height: 3 },
});
