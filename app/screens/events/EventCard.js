import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import StatusChip from "../../../components/StatusChip";
import Touchable from "../../../components/Touchable";
import { RATINGS_BY_ID } from "../../../constants/ratings";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import useToday from "../../../context/useToday";
import { formatDate, formatTime, toLocalInstant } from "../../../domain/dates";
import { getDisplayDate, getEventTitle } from "../../../domain/events/events";
import { getResultChip } from "../../../domain/instructorRecord/chips";
import { isPassedKnowledgeTest } from "../../../domain/status/knowledgeTestStatus";
import { joinDetails } from "../../../domain/text";
import CheckridePrerequisites from "../expiry/CheckridePrerequisites";
import RetestDeadline from "../expiry/RetestDeadline";
import EventDateTile from "./EventDateTile";
import KnowledgeTestValidity from "./KnowledgeTestValidity";

const NEEDS_RESULT_CHIP = { tone: "warning", icon: "help-circle", label: "Add result" };

/** Returns StatusChip props, or null for an event that is still to come. */
function getEventChip({ result, score, at }, now) {
  if (result === "pending") return at <= now.toISOString() ? NEEDS_RESULT_CHIP : null;
  const chip = getResultChip(result);
  return { ...chip, label: joinDetails(chip.label, score !== null && `${score}%`) };
}

export default function EventCard({ studentRecords, event, onPress }) {
  const { calendar } = useServices();
  const today = useToday();
  const date = getDisplayDate(event);
  const chip = getEventChip(event, calendar.getNow());
  // The tile has no year, so the text gives it when it is not the current one.
  const dayText = date.slice(0, 4) === today.slice(0, 4) ? format(toLocalInstant(date), "EEE") : `${formatDate(date)},`;
  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.summary}>
        <EventDateTile at={toLocalInstant(date)} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText weight="medium">{getEventTitle(event)}</AppText>
            {chip && <StatusChip {...chip} />}
          </View>
          {event.rating !== null && (
            <AppText variant="detail" color="textSecondary">
              {RATINGS_BY_ID[event.rating]?.label}
            </AppText>
          )}
          <AppText variant="detail" color="textSecondary">
            {joinDetails(`${dayText} ${formatTime(event.at)}`, event.examiner)}
          </AppText>
        </View>
        {!chip && <Icon name="chevron-forward" />}
      </Touchable>
      {event.notes !== "" && (
        <AppText variant="detail" numberOfLines={4} style={styles.block}>
          {event.notes}
        </AppText>
      )}
      {isPassedKnowledgeTest(event) && <KnowledgeTestValidity studentRecords={studentRecords} event={event} />}
      <RetestDeadline studentRecords={studentRecords} event={event} style={styles.block} />
      <CheckridePrerequisites studentRecords={studentRecords} event={event} style={styles.block} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  block: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
