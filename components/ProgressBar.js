import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { ANIMATION_DURATION_MS, RADIUS } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";

const WIDTH_TRANSITION = { transitionProperty: "width", transitionDuration: ANIMATION_DURATION_MS };

/**
 * Without label, the bar is decorative and screen readers skip it. Pass isAnimated={false} in a recycled list row,
 * where the bar would otherwise animate from the previous row's value.
 */
export default function ProgressBar({ percentage, label, color = "progressFill", isAnimated = true, style }) {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const fillStyle = [styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }];
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(percentage),
      }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors.divider }, style]}>
      {isAnimated && !isReducedMotion ? (
        <Animated.View style={[fillStyle, WIDTH_TRANSITION]} />
      ) : (
        <View style={fillStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
});
