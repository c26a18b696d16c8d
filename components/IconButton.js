import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** label is the spoken name of the button. */
export default function IconButton({ icon, label, color, size = 22, onPress, style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
