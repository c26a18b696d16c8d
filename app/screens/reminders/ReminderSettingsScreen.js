import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Card from "../../../components/Card";
import CardList from "../../../components/CardList";
import Chip from "../../../components/Chip";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { useInstructor } from "../../../context/useRecords";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { formatLeadDay, normalizeLeadDays } from "../../../domain/reminders/leadDays";
import LeadDaySheet from "./LeadDaySheet";
import useReminderProblem from "./useReminderProblem";

const SUGGESTED_LEAD_DAYS = [90, 60, 30, 14, 7, 3, 1, 0];

export default function ReminderSettingsScreen() {
  const { reminders } = useServices();
  const { showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();
  const { reminderLeadDays } = useInstructor();
  const problem = useReminderProblem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A custom day keeps its chip after it is switched off, so that a second tap undoes the first.
  const [toggledDays, setToggledDays] = useState([]);

  function toggleLeadDay(dayCount) {
    const isEnabled = reminderLeadDays.includes(dayCount);
    if (isEnabled && reminderLeadDays.length === 1) {
      showSnackbar({ message: "Keep at least one reminder. Choose another day first." });
      return;
    }
    setToggledDays([...toggledDays, dayCount]);
    runWithRetry(() => reminders.setLeadDay(dayCount, !isEnabled));
  }

  return (
    <Screen title="Reminders">
      <PageScrollView>
        {problem && <Banner {...problem} />}
        <Card style={styles.card}>
          <AppText role="heading" aria-level={2} variant="heading">
            How far ahead
          </AppText>
          <AppText variant="detail" color="textSecondary">
            Counted back from the last valid day. Choose as many as you like.
          </AppText>
          <View role="group" aria-label="Reminder days" style={styles.chips}>
            {normalizeLeadDays([...SUGGESTED_LEAD_DAYS, ...reminderLeadDays, ...toggledDays]).map((dayCount) => (
              <Chip
                key={dayCount}
                role="checkbox"
                label={formatLeadDay(dayCount)}
                icon={reminderLeadDays.includes(dayCount) ? "checkmark-circle" : "ellipse-outline"}
                isSelected={reminderLeadDays.includes(dayCount)}
                onPress={() => toggleLeadDay(dayCount)}
              />
            ))}
            <Chip role="button" icon="add" label="Other" onPress={() => setIsSheetOpen(true)} />
          </View>
        </Card>
        <GroupHeading title="How they work" />
        <CardList>
          <ListRow
            leading={<IconTile icon="sunny-outline" />}
            title="At 9:00 AM"
            subtitle="Items due on the same morning share one notification."
          />
          <ListRow
            leading={<IconTile icon="hourglass-outline" />}
            title="Only for expiry"
            subtitle="Endorsements, medicals, other dated documents, knowledge tests and your own RE or Exp. date."
          />
          <ListRow
            leading={<IconTile icon="phone-portrait-outline" />}
            title="Set on this device"
            subtitle="They need no signal. Open Shirttail once a month to keep them coming."
          />
        </CardList>
      </PageScrollView>
      {isSheetOpen && <LeadDaySheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginTop: SPACING.xs, marginBottom: -6 },
});
