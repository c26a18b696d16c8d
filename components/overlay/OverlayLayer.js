import { useEffect } from "react";
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../context/ThemeContext";
import useAnnouncement from "../useAnnouncement";

function useAndroidBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

/** The scrim and the animated panel of one Overlay. Calls onClosed(id) when the closing animation ends. */
export default function OverlayLayer({ id, label, isSheet, isOpen, isTop, onDismiss, onClosed, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const progress = useSharedValue(isReducedMotion ? 1 : 0);
  useAnnouncement(label);
  useAndroidBack(isTop, onDismiss);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
    if (isOpen) return undefined;
    const timer = setTimeout(() => onClosed(id), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, onClosed, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    isSheet ? { transform: [{ translateY: (1 - progress.get()) * height }] } : { opacity: progress.get() },
  );

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      aria-hidden={!isTop}
      inert={!isTop}
      onAccessibilityEscape={() => onDismiss()}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area that a sheet reserves.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, !isOpen && styles.closing]}
      >
        <View
          style={[styles.fill, isSheet ? styles.sheetArea : styles.dialogArea, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.panel,
              isSheet ? styles.sheet : styles.dialog,
              { backgroundColor: colors.surface },
              panelStyle,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden" },
  fill: { flex: 1 },
  closing: { pointerEvents: "none" },
  sheetArea: { justifyContent: "flex-end" },
  dialogArea: { justifyContent: "center", padding: SPACING.xl },
  panel: { width: "100%", flexShrink: 1, alignSelf: "center", overflow: "hidden" },
  sheet: { maxWidth: MAX_CONTENT_WIDTH, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: { maxWidth: 400, borderRadius: RADIUS.sheet },
});
