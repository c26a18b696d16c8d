/** For maintainVisibleContentPosition. By default FlashList scrolls to follow the first visible row when rows change. */
export const NO_SCROLL_ANCHORING = { disabled: true };
