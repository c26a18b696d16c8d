import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** Looks like a text input, shows valueText, and opens a picker through onPress. onClear adds a clear button. */
export default function SelectField({
  label,
  valueText,
  placeholder = "Choose",
  icon = "chevron-down",
  error,
  hint,
  onPress,
  onClear,
  style,
}) {
  const { colors } = useTheme();
  const isClearable = Boolean(valueText && onClear);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.inputBorder },
        ]}
      >
        <Touchable aria-label={`${label}, ${valueText || placeholder}`} onPress={() => onPress()} style={styles.button}>
          <AppText color={valueText ? "textPrimary" : "textSecondary"} style={styles.value}>
            {valueText || placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && <IconButton icon="close-circle" size={20} label={`Clear ${label}`} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.input },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  value: { flex: 1 },
});
