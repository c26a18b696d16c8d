import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

function scaleTextProps(props, fontScale) {
  const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const style = [
    props.style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
  return { ...props, style };
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it once, before the first render. */
export function simulateFontScale(fontScale) {
  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}
