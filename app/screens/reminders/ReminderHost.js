import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useReminderState from "../../../context/useReminderState";
import { SOURCE_SECTIONS } from "../expiry/sourceSections";

const PERMISSION_CONFIRMATION = {
  title: "Get a reminder before it expires?",
  message:
    "Shirttail can remind you at 9:00 AM before a solo, a medical or your own date runs out. It sends no other notifications.",
  confirmLabel: "Turn on reminders",
  cancelLabel: "Not now",
};

/** Asks for notification permission when there is first something to remind of, and opens a tapped notification. */
export default function ReminderHost() {
  const navigation = useNavigation();
  const { reminders, store } = useServices();
  const { confirmAction } = useFeedback();
  const { shouldAskPermission } = useReminderState();

  useEffect(() => {
    if (!shouldAskPermission) return;
    confirmAction(PERMISSION_CONFIRMATION).then((isConfirmed) =>
      isConfirmed ? reminders.requestPermission() : reminders.postponePermission(),
    );
  }, [confirmAction, reminders, shouldAskPermission]);

  useEffect(
    () =>
      reminders.subscribeToTaps((data) => {
        if (data?.studentId && store.getStudentRecords(data.studentId)) {
          const params = { studentId: data.studentId, section: SOURCE_SECTIONS[data.sourceType] };
          navigation.dispatch(StackActions.push("StudentDetail", params));
        } else {
          navigation.dispatch(StackActions.popTo("Tabs", { screen: "Upcoming" }));
        }
      }),
    [navigation, reminders, store],
  );

  return null;
}
