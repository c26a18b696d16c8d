import { StyleSheet, TextInput, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import Icon from "./Icon";
import IconButton from "./IconButton";
import useInputTheme from "./useInputTheme";

/** label is both the placeholder and the spoken name. */
export default function SearchField({ label, value, onChangeText }) {
  const { colors } = useTheme();
  const { themeProps, textStyle } = useInputTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <Icon name="search" />
      <TextInput
        {...themeProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, textStyle]}
      />
      {value !== "" && (
        <IconButton icon="close-circle" label="Clear search" size={20} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
