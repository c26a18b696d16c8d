import { useNavigation } from "@react-navigation/native";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { useInstructor } from "../../../context/useRecords";
import useReminderState from "../../../context/useReminderState";
import { describeLeadDays } from "../../../domain/reminders/leadDays";

export default function ReminderSettingsRow() {
  const navigation = useNavigation();
  const { reminderLeadDays } = useInstructor();
  const { permission } = useReminderState();
  const isOff = permission === "denied" || permission === "undetermined";
  return (
    <ListRow
      title="Reminders"
      subtitle={isOff ? "Notifications are off" : describeLeadDays(reminderLeadDays)}
      leading={
        isOff ? <IconTile icon="notifications-off-outline" tone="warning" /> : <IconTile icon="notifications-outline" />
      }
      onPress={() => navigation.navigate("ReminderSettings")}
    />
  );
}
