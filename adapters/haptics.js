import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const haptics = {
  /** Never rejects: missing feedback must not fail the action that it accompanies. */
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
