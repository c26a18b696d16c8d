import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../constants/theme";
import BottomBar from "./BottomBar";
import ContentColumn from "./ContentColumn";

/** The room between the keyboard and the focused input: the BottomBar and one line of error text. */
const KEYBOARD_CLEARANCE = 120;

/** A scrolling page that keeps the focused input in view. header spans the full width; footer goes in a BottomBar. */
export default function PageScrollView({ header, footer, children, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
        style={styles.scrollView}
        {...scrollViewProps}
      >
        {header}
        <ContentColumn style={[styles.content, header && styles.contentUnderHeader]}>{children}</ContentColumn>
      </KeyboardAwareScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  contentUnderHeader: { paddingTop: SPACING.sm },
});
