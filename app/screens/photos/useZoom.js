import { useEffect, useState } from "react";
import { Image } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ANIMATION_DURATION_MS } from "../../../constants/theme";
import { INITIAL_TRANSFORM, MIN_SCALE, panTransform, zoomTransform } from "../../../domain/photos/zoom";

const DOUBLE_TAP_SCALE = 3;
const EMPTY_SIZE = { width: 0, height: 0 };

/** Pinch, pan and double tap for the image at uri. scale is the last settled scale; zoomTo and panBy serve buttons. */
export default function useZoom(uri) {
  const [scale, setScale] = useState(MIN_SCALE);
  const [size, setSize] = useState(EMPTY_SIZE);
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const viewport = { ...size, imageAspectRatio };

  useEffect(() => {
    Image.getSize(uri, (width, height) => setImageAspectRatio(width / height));
  }, [uri]);

  function animateTo(nextTransform) {
    transform.set(withTiming(nextTransform, { duration: ANIMATION_DURATION_MS }));
    setScale(nextTransform.scale);
  }

  function zoomTo(nextScale, focalPoint = { x: viewport.width / 2, y: viewport.height / 2 }) {
    animateTo(zoomTransform(transform.get(), nextScale, focalPoint, viewport));
  }

  /** x and y are fractions of the viewport. */
  function panBy({ x, y }) {
    animateTo(panTransform(transform.get(), { x: x * viewport.width, y: y * viewport.height }, viewport));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      transform.set(zoomTransform(current, current.scale * scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => scheduleOnRN(setScale, transform.get().scale));
  const pan = Gesture.Pan()
    .enabled(scale > MIN_SCALE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, viewport)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomTo(scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE, { x, y }));

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale: currentScale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: currentScale }] };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { scale, gesture, animatedStyle, handleLayout, zoomTo, panBy };
}
