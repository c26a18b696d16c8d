import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function CheckboxRow({ label, hint, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? "checkbox" : "square-outline"} size={26} color={isChecked ? "primary" : "inputBorder"} />
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="detail" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
