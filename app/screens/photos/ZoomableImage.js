import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import { RADIUS, SHADOWS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import { MAX_SCALE, MIN_SCALE } from "../../../domain/photos/zoom";
import useZoom from "./useZoom";

const PAN_BUTTONS = [
  { label: "Pan left", icon: "arrow-back", offset: { x: 0.5, y: 0 } },
  { label: "Pan up", icon: "arrow-up", offset: { x: 0, y: 0.3 } },
  { label: "Pan down", icon: "arrow-down", offset: { x: 0, y: -0.3 } },
  { label: "Pan right", icon: "arrow-forward", offset: { x: -0.5, y: 0 } },
];

/** Fills its parent with the image at uri. Buttons do everything that the gestures do. */
export default function ZoomableImage({ uri, label }) {
  const { colors } = useTheme();
  const { scale, gesture, animatedStyle, handleLayout, zoomTo, panBy } = useZoom(uri);
  const isZoomed = scale > MIN_SCALE;
  const navigation = useNavigation();

  // On iOS, a pan to the right would otherwise also swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isZoomed }), [isZoomed, navigation]);

  const toolbarStyle = [styles.toolbar, { backgroundColor: colors.summaryButton }];
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Image
              source={{ uri }}
              accessible
              aria-label={label}
              resizeMode="contain"
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {isZoomed && (
          <View style={toolbarStyle}>
            {PAN_BUTTONS.map(({ offset, ...buttonProps }) => (
              <IconButton key={buttonProps.label} {...buttonProps} color="onHeader" onPress={() => panBy(offset)} />
            ))}
          </View>
        )}
        <View style={toolbarStyle}>
          <IconButton
            icon="remove"
            label="Zoom out"
            color="onHeader"
            disabled={!isZoomed}
            onPress={() => zoomTo(Math.ceil(scale) - 1)}
          />
          <AppText aria-live="polite" variant="detail" weight="medium" color="onHeader" isCentered style={styles.scale}>
            {`${Math.round(scale * 100)}%`}
          </AppText>
          <IconButton
            icon="add"
            label="Zoom in"
            color="onHeader"
            disabled={scale >= MAX_SCALE}
            onPress={() => zoomTo(Math.floor(scale) + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: "hidden" },
  controls: {
    position: "absolute",
    bottom: SPACING.md,
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  toolbar: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.pill, boxShadow: SHADOWS.raised },
  scale: { minWidth: 44 },
});
