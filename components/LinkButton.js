import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A compact text action, such as "Schedule" at the end of a row. */
export default function LinkButton({ label, color = "primary", isUnderlined, onPress, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} {...touchableProps} onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="detail" weight="medium" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  underlined: { textDecorationLine: "underline" },
});
