import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../context/ThemeContext";

/** A decorative Ionicons glyph. color is a palette token. */
function Icon({ name, size = 20, color = "textSecondary", style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

export default memo(Icon);
