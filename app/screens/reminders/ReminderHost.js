import { StackActions, useNavigation } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { IsOverlayOpenContext } from "../../../components/overlay/OverlayHost";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useReminderState from "../../../context/useReminderState";
import { SOURCE_SECTIONS } from "../expiry/sourceSections";

const PERMISSION_CONFIRMATION = {
  title: "Get a reminder before it expires?",
  message:
    "Shirttail can remind you at 9:00 AM before a solo, a medical or your instructor privileges run out. It sends no other notifications.",
  confirmLabel: "Turn on reminders",
  cancelLabel: "Not now",
};

/** Asks for notification permission when there is first something to remind of, and opens a tapped notification. */
export default function ReminderHost() {
  const navigation = useNavigation();
  const { reminders, store } = useServices();
  const { confirmAction } = useFeedback();
  const { shouldAskPermission } = useReminderState();
  const isOverlayOpen = useContext(IsOverlayOpenContext);

  useEffect(() => {
    if (!shouldAskPermission) return;
    confirmAction(PERMISSION_CONFIRMATION).then((isConfirmed) =>
      isConfirmed ? reminders.requestPermission() : reminders.postponePermission(),
    );
  }, [confirmAction, reminders, shouldAskPermission]);

  // Navigating under a sheet would discard its input, abort a backup, or leave the sheet over another student's screen.
  // subscribeToTaps delivers the tap that arrived while there was no subscriber.
  useEffect(() => {
    if (isOverlayOpen) return undefined;
    return reminders.subscribeToTaps((data) => {
      if (data?.studentId && store.getStudentRecords(data.studentId)) {
        const params = { studentId: data.studentId, section: SOURCE_SECTIONS[data.sourceType] };
        navigation.dispatch(StackActions.push("StudentDetail", params));
      } else {
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Upcoming" }));
      }
    });
  }, [isOverlayOpen, navigation, reminders, store]);

  return null;
}
