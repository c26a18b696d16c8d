import { useCallback, useMemo, useRef, useState } from "react";
import Dialog from "../components/Dialog";
import MenuSheet from "../components/MenuSheet";
import OverlayHost from "../components/overlay/OverlayHost";
import Snackbar from "../components/Snackbar";
import { FeedbackContext } from "../context/FeedbackContext";
import { SnackbarClearanceContext } from "../context/SnackbarClearanceContext";

function buildConfirmationActions({ confirmLabel, cancelLabel = "Cancel", isDestructive }) {
  return [
    { label: confirmLabel, value: true, variant: isDestructive ? "destructive" : "primary" },
    { label: cancelLabel, value: false, variant: "text" },
  ];
}

/** Implements useFeedback. Dialogs and menus queue and show one at a time; a snackbar replaces the previous one. */
export default function FeedbackProvider({ children }) {
  const [prompts, setPrompts] = useState([]);
  const [snackbar, setSnackbar] = useState(null);
  const [clearances, setClearances] = useState([]);
  const lastIdRef = useRef(0);

  const feedback = useMemo(() => {
    function createId() {
      lastIdRef.current += 1;
      return lastIdRef.current;
    }

    async function showPrompt(Component, props) {
      const id = createId();
      const choice = await new Promise((resolve) => {
        setPrompts((queued) => [...queued, { id, Component, props: { ...props, onClose: resolve } }]);
      });
      setPrompts((queued) => queued.filter((prompt) => prompt.id !== id));
      choice?.onPress?.();
      return choice?.value;
    }

    return {
      showSnackbar: (props) => setSnackbar({ id: createId(), props }),
      hideSnackbar: () => setSnackbar(null),
      showDialog: (props) => showPrompt(Dialog, props),
      showMenu: (props) => showPrompt(MenuSheet, props),
      confirmAction: async ({ title, message, ...labels }) =>
        Boolean(await showPrompt(Dialog, { title, message, actions: buildConfirmationActions(labels) })),
    };
  }, []);

  const reserveClearance = useCallback((height) => {
    const clearance = { height };
    setClearances((reserved) => [...reserved, clearance]);
    return () => setClearances((reserved) => reserved.filter((other) => other !== clearance));
  }, []);

  const [prompt] = prompts;
  const clearance = Math.max(0, ...clearances.map(({ height }) => height));
  return (
    <FeedbackContext value={feedback}>
      <SnackbarClearanceContext value={reserveClearance}>
        <OverlayHost>
          {children}
          {snackbar && (
            <Snackbar key={snackbar.id} {...snackbar.props} clearance={clearance} onClose={feedback.hideSnackbar} />
          )}
          {prompt && <prompt.Component key={prompt.id} {...prompt.props} />}
        </OverlayHost>
      </SnackbarClearanceContext>
    </FeedbackContext>
  );
}
