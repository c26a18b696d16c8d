import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { RADIUS, SPACING, TONES } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useToday from "../../../context/useToday";
import { formatDate, formatShortDate } from "../../../domain/dates";
import { getEventDate } from "../../../domain/events/events";
import { findRetestDeadline } from "../../../domain/events/retestDeadline";

function describeReason({ reason, attempt, firstAttempt }, today) {
  if (reason === "knowledgeTest") return "The knowledge test ends that day • §\u00a061.39(a)(1)";
  if (reason === "credit")
    return `60 days from the ${formatShortDate(getEventDate(attempt), today)} checkride • §\u00a061.43(f)`;
  return `2 calendar months from its start on ${formatShortDate(getEventDate(firstAttempt), today)} • §\u00a061.39(g)`;
}

function describeFirstCredit({ firstAttempt, firstCreditEndDate }, today) {
  const attemptDate = formatShortDate(getEventDate(firstAttempt), today);
  return `Credit from the ${attemptDate} attempt runs only through ${formatShortDate(firstCreditEndDate, today)}.`;
}

/** Shows the last day to finish a failed or discontinued checkride, and why. Renders nothing when there is none. */
export default function RetestDeadline({ studentRecords, event, style }) {
  const { colors } = useTheme();
  const today = useToday();
  const deadline = findRetestDeadline(studentRecords, event);
  if (!deadline) return null;
  const hasPassed = deadline.date < today;
  const isScheduledLate = event.result === "pending" && getEventDate(event) > deadline.date;
  const { color, tint } = TONES[hasPassed || isScheduledLate ? "error" : "primary"];
  const lines = [
    describeReason(deadline, today),
    deadline.firstCreditEndDate < deadline.date && describeFirstCredit(deadline, today),
    isScheduledLate && "This checkride is after that date.",
  ].filter(Boolean);
  return (
    <View accessible style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      <Icon name="hourglass-outline" color={color} />
      <View style={styles.text}>
        <AppText weight="medium" color={color}>
          {hasPassed ? "The deadline to finish was" : "Finish by"} {formatDate(deadline.date)}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="detail">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.button },
  text: { flex: 1, gap: 2 },
});
