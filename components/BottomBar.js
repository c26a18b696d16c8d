import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../constants/theme";
import { useSnackbarClearance } from "../context/SnackbarClearanceContext";
import { useTheme } from "../context/ThemeContext";
import ContentColumn from "./ContentColumn";

/** Holds a screen's main action, above the home indicator and the keyboard. */
export default function BottomBar({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.bar, { paddingBottom: bottom, backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
