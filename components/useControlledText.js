import { useLayoutEffect, useState } from "react";

/**
 * Returns the value and onChangeText props of a TextInput. Inside an Overlay, value arrives one commit after the
 * keystroke. TextInput would write the previous text back to the native input in between, which moves the cursor and
 * interrupts autocorrection and dictation, so the typed text replaces value for that one commit.
 */
export default function useControlledText({ value, onChangeText }) {
  const [pendingText, setPendingText] = useState(null);

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- This must share a commit with Overlay's update.
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  return {
    value: pendingText ?? value,
    onChangeText(text) {
      setPendingText(text);
      onChangeText(text);
    },
  };
}
