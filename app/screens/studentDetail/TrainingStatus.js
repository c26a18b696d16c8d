import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { SPACING } from "../../../constants/theme";
import useToday from "../../../context/useToday";
import { describeStage } from "../../../domain/checklist/descriptions";
import { describeScheduledEvent, findNextEvent } from "../../../domain/events/events";

/** The student's stage and next event, on the dark header. Renders nothing when there is neither. */
export default function TrainingStatus({ studentRecords, template }) {
  const today = useToday();
  const nextEvent = findNextEvent(studentRecords.events, today);
  const entries = [
    { icon: "flag", text: describeStage(studentRecords, template) },
    { icon: "calendar", text: nextEvent && describeScheduledEvent(nextEvent, today) },
  ].filter((entry) => entry.text);

  if (entries.length === 0) return null;
  return (
    <View style={styles.entries}>
      {entries.map(({ icon, text }) => (
        <View key={icon} style={styles.entry}>
          <Icon name={icon} size={15} color="accent" />
          <AppText variant="detail" weight="medium" color="onHeader" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs, pointerEvents: "none" },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
