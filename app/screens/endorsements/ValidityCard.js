import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Divider from "../../../components/Divider";
import Icon from "../../../components/Icon";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import { useTheme } from "../../../context/ThemeContext";
import useReminderState from "../../../context/useReminderState";
import { formatDate, formatShortDate } from "../../../domain/dates";
import { describeExpiryReason, findEarliestEndingEntry, getExpiryLabel } from "../../../domain/endorsements/labels";
import { listReminderDates } from "../../../domain/reminders/reminders";
import { SOLO_GROUP } from "../../../domain/status/scope";
import { SOLO_DEPENDENCY_NOTE } from "../../../domain/status/statusLabels";
import { joinDetails } from "../../../domain/text";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

function describeReminders(endorsement, { studentRecords, instructor, today }, { permission, now }) {
  if (studentRecords.student.status === "archived") return "No reminders for an archived student";
  if (permission === "denied") return "No reminders: notifications are off";
  const dates = listReminderDates(endorsement, instructor.reminderLeadDays, now);
  return joinDetails(...dates.map((date) => formatShortDate(date, today))) || "No reminders to come";
}

/** Shows when the first of entries ends, why, and its reminder dates. */
export default function ValidityCard({ entries, isTitleShown, context }) {
  const { colors } = useTheme();
  const { calendar } = useServices();
  const { permission } = useReminderState();
  const entry = findEarliestEndingEntry(entries);
  const { endorsement } = entry;
  const { title, expiresAt, validity, requiredGroups } = endorsement;
  const undatedText = validity.kind === "none" ? "No expiry" : "Choose the date below";
  const notes = [
    describeExpiryReason(entry, context.today),
    expiresAt && expiresAt < context.today && "This date has already passed",
    requiredGroups.includes(SOLO_GROUP) && SOLO_DEPENDENCY_NOTE,
  ];

  return (
    <LinearGradient
      colors={[colors.header, colors.headerGradientEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      {isTitleShown && (
        <>
          <AppText weight="medium" color="onHeader">
            {title}
          </AppText>
          <Divider color="onHeaderTint" />
        </>
      )}
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text}>
          {Boolean(expiresAt) && (
            <AppText variant="detail" color="onHeaderMuted">
              {getExpiryLabel(endorsement)}
            </AppText>
          )}
          <AppText variant="display" color="onHeader">
            {expiresAt ? formatDate(expiresAt) : undatedText}
          </AppText>
          {notes.filter(Boolean).map((note) => (
            <AppText key={note} variant="detail" color="onHeaderMuted">
              {note}
            </AppText>
          ))}
        </View>
        <Icon name={expiresAt ? "hourglass-outline" : "ribbon-outline"} size={32} color="accent" />
      </View>
      {Boolean(expiresAt) && (
        <>
          <Divider color="onHeaderTint" />
          <ReminderLine text={describeReminders(endorsement, context, { permission, now: calendar.getNow() })} />
        </>
      )}
    </LinearGradient>
  );
}

function ReminderLine({ text }) {
  return (
    <View accessible role="group" aria-label={`Reminders: ${text}`} style={styles.row}>
      <Icon name="notifications-outline" size={16} color="onHeader" />
      <AppText variant="detail" color="onHeader" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
