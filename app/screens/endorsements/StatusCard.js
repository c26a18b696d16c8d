import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { useServices } from "../../../context/ServicesContext";
import { useInstructor } from "../../../context/useRecords";
import useReminderState from "../../../context/useReminderState";
import useToday from "../../../context/useToday";
import { formatDate, toLocalDate } from "../../../domain/dates";
import { getReminderTime, listStudentReminders } from "../../../domain/reminders/reminders";
import { getEndorsementStatuses } from "../../../domain/status/endorsementStatus";
import { describeStatus, getRequirementNote } from "../../../domain/status/statusLabels";
import { formatCount, joinDetails } from "../../../domain/text";

export default function StatusCard({ endorsement, studentRecords }) {
  const { calendar } = useServices();
  const { permission } = useReminderState();
  const { reminderLeadDays } = useInstructor();
  const today = useToday();
  const { id, voidedAt, voidReason } = endorsement;
  const status = getEndorsementStatuses(studentRecords, today).get(id);
  const { tone, icon, title, detail } = describeStatus(status);
  const requirementNote = getRequirementNote(endorsement, status);

  const reminderCount = listStudentReminders(studentRecords, reminderLeadDays, today).filter(
    ({ date, item }) => item.record.id === id && getReminderTime(date) > calendar.getNow(),
  ).length;
  const reminderText = permission === "granted" && reminderCount > 0 && `${formatCount(reminderCount, "reminder")} set`;

  return (
    <Card isPadded={false}>
      <ListRow
        accessible
        leading={<IconTile icon={icon} tone={tone} />}
        title={voidedAt ? `Voided ${formatDate(toLocalDate(voidedAt))}` : title}
        subtitle={voidReason || joinDetails(detail, reminderText)}
      >
        {Boolean(requirementNote) && requirementNote !== detail && (
          <AppText variant="detail" color="textSecondary">
            {requirementNote}
          </AppText>
        )}
      </ListRow>
    </Card>
  );
}
