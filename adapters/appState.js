import { AppState } from "react-native";

// iOS reports "inactive" under a permission prompt or Control Center, while the app is still on screen.
const isForegroundState = (state) => state !== "background";

export const appState = {
  isActive: () => isForegroundState(AppState.currentState),

  /** Calls `listener(isActive)` on each move between foreground and background. */
  subscribe(listener) {
    let isActive = appState.isActive();
    const subscription = AppState.addEventListener("change", (state) => {
      if (isForegroundState(state) === isActive) return;
      isActive = !isActive;
      listener(isActive);
    });
    return () => subscription.remove();
  },
};
