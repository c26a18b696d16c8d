import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
/** Below this width per unit of fontScale, a line has no room for text beside a button or an avatar. */
const MIN_UNSTACKED_WIDTH = 300;

/** isCompact is true on the narrowest phones. isStacked is true where large text needs the whole width of a row. */
export default function useResponsiveLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { isCompact: width < MIN_REGULAR_WIDTH, isStacked: width / fontScale < MIN_UNSTACKED_WIDTH };
}
