import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useEffect } from "react";

export const SnackbarClearanceContext = createContext(null);

/** Keeps the snackbar above the bottom height points of the window while the calling screen has focus. */
export function useSnackbarClearance(height) {
  const reserveClearance = useContext(SnackbarClearanceContext);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? reserveClearance(height) : undefined), [height, isFocused, reserveClearance]);
}
