import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../constants/theme";

/** A Pressable with the button role, the minimum touch size, and pressed and disabled states. */
export default function Touchable({ role = "button", disabled, style, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
