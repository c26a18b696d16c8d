import { StyleSheet, View } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "../constants/theme";

/** Applies the page margins, and centers the content on a tablet. */
export default function ContentColumn({ style, ...viewProps }) {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingHorizontal: SPACING.lg },
});
