import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import FieldFrame from "./FieldFrame";
import useControlledText from "./useControlledText";
import useInputTheme from "./useInputTheme";

/** With nextRef, the return key reads Next and moves the focus there. Other props, ref included, go to TextInput. */
export default function TextField({ label, error, hint, nextRef, onFocus, onBlur, style, inputStyle, ...inputProps }) {
  const { colors } = useTheme();
  const { themeProps, textStyle } = useInputTheme();
  const controlledTextProps = useControlledText(inputProps);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = error ? colors.error : validBorderColor;
  const returnKeyProps = nextRef
    ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => nextRef.current?.focus() }
    : { returnKeyType: inputProps.multiline ? undefined : "done" };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...themeProps}
        {...returnKeyProps}
        {...inputProps}
        {...controlledTextProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          textStyle,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
          inputStyle,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  multiline: { minHeight: 104, paddingTop: SPACING.md, lineHeight: 24, textAlignVertical: "top" },
  focused: { outlineStyle: "solid", outlineWidth: 1 },
});
