import { createContext, useContext, useRef } from "react";
import { useAnimatedScrollHandler } from "react-native-reanimated";

/** Holds { scrollOffset, initialOffset, topInset, layoutHeight }, from CollapsingHeaderLayout. */
export const SectionScrollContext = createContext(null);

/**
 * Returns the props that connect a section's scroll view to the collapsing header. scrollToOffset(offset) must scroll
 * that view without animation. The minimum height lets even a short section reach initialOffset.
 */
export function useSectionScrollProps(scrollToOffset) {
  const { scrollOffset, initialOffset, topInset, layoutHeight } = useContext(SectionScrollContext);
  const isInitialOffsetAppliedRef = useRef(false);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function applyInitialOffset() {
    if (isInitialOffsetAppliedRef.current) return;
    isInitialOffsetAppliedRef.current = true;
    scrollOffset.set(initialOffset);
    scrollToOffset(initialOffset);
  }

  return {
    onScroll: handleScroll,
    scrollEventThrottle: 16,
    onContentSizeChange: applyInitialOffset,
    contentContainerStyle: { paddingTop: topInset, minHeight: initialOffset > 0 ? layoutHeight + initialOffset : 0 },
  };
}
