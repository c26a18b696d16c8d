import { useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { OverlayHostContext } from "./OverlayHost";

/**
 * Shows children in the OverlayHost while mounted. They render there, so they see the app's root contexts, but not
 * the screen's navigation or any context that the screen provides.
 */
export default function Overlay({ label, isSheet = false, onDismiss, children }) {
  const { showLayer, closeLayer, removeLayer } = useContext(OverlayHostContext);
  const id = useId();
  const hideLayer = useReducedMotion() ? removeLayer : closeLayer;

  useLayoutEffect(() => {
    showLayer(id, { label, isSheet, onDismiss, children });
  }, [children, id, isSheet, label, onDismiss, showLayer]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => hideLayer(id);
  }, [hideLayer, id]);

  return null;
}
