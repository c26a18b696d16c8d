import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { useTheme } from "../context/ThemeContext";
import TrainerShape from "./TrainerShape";

const WINDSOCK_COLOR = "#ED8936";
const WINDSOCK_STRIPE_COLOR = "#FEEBC8";

export default function AirfieldIllustration() {
  const { colors } = useTheme();
  const lineProps = { stroke: colors.inputBorder, strokeWidth: 2, strokeLinecap: "round" };
  return (
    <View aria-hidden>
      <Svg width={255} height={170} viewBox="0 0 240 160">
        <Circle cx={120} cy={80} r={78} fill={colors.primaryTint} />
        <Circle cx={162} cy={46} r={14} fill={colors.accent} />
        <Path {...lineProps} d="M14 132h212M30 132V34" />
        <Path {...lineProps} d="M46 144h150" strokeDasharray={[14, 12]} />
        <Path d="M31 34l34 8v7l-34 3z" fill={WINDSOCK_COLOR} />
        <Path d="M42 36.6l9 2.1v11.5l-9 .8z" fill={WINDSOCK_STRIPE_COLOR} />
        <TrainerShape
          transform="translate(56 69) scale(1.52)"
          bodyColor={colors.primary}
          windowColor={colors.primaryTint}
        />
      </Svg>
    </View>
  );
}
