import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import SectionBar from "./SectionBar";
import { SectionScrollContext } from "./SectionScrollContext";

// The first render uses these heights, before the measured ones arrive.
const ESTIMATED_HEADER_HEIGHT = 144;
const ESTIMATED_BAR_HEIGHT = 49;
/** The scroll offset at which the header's first line is hidden. */
const TITLE_HIDDEN_OFFSET = 24;

/**
 * Draws header and a SectionBar over children, the selected section. The header follows that section's scroll offset
 * on the UI thread until only the bar is left. Both stay mounted when the section changes, and keep their position.
 */
export default function CollapsingHeaderLayout({
  header,
  sections,
  section,
  onSelectSection,
  onTitleHiddenChange,
  children,
}) {
  const scrollOffset = useSharedValue(0);
  const [initialOffset, setInitialOffset] = useState(0);
  const [layoutHeight, setLayoutHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [barHeight, setBarHeight] = useState(ESTIMATED_BAR_HEIGHT);

  const scrollContext = useMemo(
    () => ({ scrollOffset, initialOffset, layoutHeight, topInset: headerHeight + barHeight }),
    [barHeight, headerHeight, initialOffset, layoutHeight, scrollOffset],
  );
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get(), 0, headerHeight) }],
  }));
  useAnimatedReaction(
    () => scrollOffset.get() > TITLE_HIDDEN_OFFSET,
    (isHidden, wasHidden) => {
      if (isHidden !== Boolean(wasHidden)) scheduleOnRN(onTitleHiddenChange, isHidden);
    },
  );

  function selectSection(nextSection) {
    setInitialOffset(clamp(scrollOffset.get(), 0, headerHeight));
    onSelectSection(nextSection);
  }

  return (
    <View onLayout={(event) => setLayoutHeight(event.nativeEvent.layout.height)} style={styles.layout}>
      <Animated.View pointerEvents="box-none" style={[styles.overlay, translationStyle]}>
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)} style={styles.header}>
          {header}
        </View>
        <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          <SectionBar sections={sections} section={section} onSelect={selectSection} />
        </View>
      </Animated.View>
      <SectionScrollContext value={scrollContext}>{children}</SectionScrollContext>
    </View>
  );
}

// box-none passes a drag that starts on the header to the section beneath it.
const styles = StyleSheet.create({
  layout: { flex: 1, overflow: "hidden" },
  overlay: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  header: { pointerEvents: "box-none" },
});
