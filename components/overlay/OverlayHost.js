import { createContext, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import OverlayLayer from "./OverlayLayer";

export const OverlayHostContext = createContext(null);
export const IsOverlayOpenContext = createContext(false);

/**
 * Draws sheets and dialogs above children. They are plain views, because iOS refuses to present a system picker, a
 * share sheet or a second modal while a native modal is opening or closing.
 */
export default function OverlayHost({ children }) {
  const [layersById, setLayersById] = useState({});

  const host = useMemo(
    () => ({
      showLayer: (id, layer) => setLayersById((layers) => ({ ...layers, [id]: { ...layer, isOpen: true } })),
      closeLayer: (id) => setLayersById((layers) => ({ ...layers, [id]: { ...layers[id], isOpen: false } })),
      removeLayer: (id) => setLayersById(({ [id]: removedLayer, ...otherLayers }) => otherLayers),
    }),
    [],
  );

  const topLayerId = Object.keys(layersById).findLast((id) => layersById[id].isOpen);
  const isCovered = topLayerId !== undefined;
  return (
    <OverlayHostContext value={host}>
      <View role="main" aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.content}>
        <IsOverlayOpenContext value={isCovered}>{children}</IsOverlayOpenContext>
      </View>
      {Object.entries(layersById).map(([id, layer]) => (
        <OverlayLayer key={id} {...layer} id={id} isTop={id === topLayerId} onClosed={host.removeLayer} />
      ))}
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
