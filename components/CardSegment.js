import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import Divider from "./Divider";

const SHADOW_MARGIN = SPACING.sm;

/**
 * One row of a virtualized list, drawn so that consecutive rows look like one CardList. The surface extends past each
 * inner edge and is clipped there, so no shadow falls between rows.
 */
export default function CardSegment({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
        <View
          style={[
            styles.surface,
            isFirst && styles.firstSurface,
            isLast && styles.lastSurface,
            { backgroundColor: colors.surface },
          ]}
        />
      </View>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -SHADOW_MARGIN,
    right: -SHADOW_MARGIN,
    overflow: "hidden",
    pointerEvents: "none",
  },
  firstClip: { top: -SHADOW_MARGIN },
  lastClip: { bottom: -SHADOW_MARGIN },
  surface: {
    flex: 1,
    marginHorizontal: SHADOW_MARGIN,
    marginTop: -SHADOW_MARGIN,
    marginBottom: -SHADOW_MARGIN,
    boxShadow: SHADOWS.card,
  },
  firstSurface: { marginTop: SHADOW_MARGIN, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSurface: {
    marginBottom: SHADOW_MARGIN,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
