import { StyleSheet, View } from "react-native";
import { createAnimatedComponent, useAnimatedProps, withTiming } from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";
import { ANIMATION_DURATION_MS } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";

const SIZE = 68;
const STROKE_WIDTH = 6;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

const AnimatedCircle = createAnimatedComponent(Circle);

/** A completion ring for a dark header. */
export default function ProgressRing({ percentage, label }) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percentage / 100), { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.onHeaderTint} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText weight="semibold" color="onHeader" allowFontScaling={false}>
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
