import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import useDiscardConfirmation from "./useDiscardConfirmation";

/**
 * Asks before the screen closes by button, swipe or Android Back while isDirty.
 * Returns allowLeaving(), to call before navigating away after a save.
 */
export default function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeavingAllowedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
