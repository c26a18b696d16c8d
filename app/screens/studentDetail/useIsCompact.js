import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is as narrow as that of the smallest phones. */
export default function useIsCompact() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
