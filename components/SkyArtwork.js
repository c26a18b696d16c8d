import { memo, useId } from "react";
import { Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop, Svg } from "react-native-svg";
import { MAX_CONTENT_WIDTH, SKY_PALETTES } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import TrainerShape from "./TrainerShape";

// The cloud paths are drawn on a canvas of this size.
const CANVAS_WIDTH = 390;
const CANVAS_HEIGHT = 130;
const FAR_CLOUDS =
  "M0 112q22-14 48-5 20-13 46-2 26-9 48 3 24-12 50-1 20-14 46-4 22-9 42 5 24-7 46 1 14-17 38-12 12-9 26-6v39H0z";
const NEAR_CLOUDS = "M0 122q30-11 58-2 26-10 54 0 30-8 56 1 28-11 56-1 24-12 52-2 24-7 46 1 16-13 40-8 14-6 28-3v24H0z";

/** The dawn sky. The clouds stretch to width, and the sun and the trainer stay at the end of the content column. */
function SkyArtwork({ width, height }) {
  const { colors, colorScheme } = useTheme();
  const sky = SKY_PALETTES[colorScheme];
  const skyId = useId();
  const glowId = useId();
  const sunX = (width + Math.min(width, MAX_CONTENT_WIDTH)) / 2 - 72;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.header} />
          <Stop offset={0.62} stopColor={sky.middle} />
          <Stop offset={1} stopColor={sky.horizon} />
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={sky.glow} />
          <Stop offset={0.35} stopColor={sky.glow} stopOpacity={0.7} />
          <Stop offset={1} stopColor={sky.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height - 2} fill={`url(#${skyId})`} />
      <Ellipse cx={sunX} cy={height - 18} rx={190} ry={84} fill={`url(#${glowId})`} />
      <Circle cx={sunX} cy={height - 27} r={17} fill={sky.sun} />
      <G transform={`translate(0 ${height - CANVAS_HEIGHT}) scale(${width / CANVAS_WIDTH} 1)`}>
        <Path d={FAR_CLOUDS} fill={colors.onHeader} opacity={sky.cloudOpacity} />
        <Path d={NEAR_CLOUDS} fill={colors.background} />
      </G>
      <TrainerShape
        transform={`translate(${sunX - 26} ${height / 2 - 31}) rotate(-9) scale(0.62)`}
        bodyColor={colors.onHeader}
        windowColor={sky.middle}
      />
    </Svg>
  );
}

export default memo(SkyArtwork);
