import { createContext, useContext } from "react";

export const FeedbackContext = createContext(null);

/**
 * Returns functions whose identities never change:
 * - showSnackbar({ message, action?: { label, onPress } }) and hideSnackbar()
 * - showDialog({ title, message, actions: [{ label, value, variant? }] }) resolves with the chosen value, or undefined
 * - confirmAction({ title, message, confirmLabel, cancelLabel?, isDestructive? }) resolves with a boolean
 * - showMenu({ title, options: [{ label, subtitle?, icon, isDestructive?, value?, onPress? }] }) calls the chosen
 *   option's onPress and resolves with its value, or undefined
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
