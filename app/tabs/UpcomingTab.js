import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ContentColumn from "../../components/ContentColumn";
import { NO_SCROLL_ANCHORING } from "../../components/scrollAnchoring";
import SkyHeader from "../../components/SkyHeader";
import { UPCOMING_EVENT_WINDOW_DAYS } from "../../constants/limits";
import { SPACING } from "../../constants/theme";
import useToday from "../../context/useToday";
import useUpcoming from "../../context/useUpcoming";
import AppBanner from "../common/AppBanner";
import useExpiryActions from "../screens/expiry/useExpiryActions";
import useReminderProblem from "../screens/reminders/useReminderProblem";
import UpcomingEmptyView from "../screens/upcoming/UpcomingEmptyView";
import UpcomingListItem from "../screens/upcoming/UpcomingListItem";
import { listUpcomingItems } from "../screens/upcoming/upcomingSections";

function UpcomingHeader() {
  const reminderProblem = useReminderProblem();
  return (
    <>
      <SkyHeader title="Upcoming" subtitle={`Next ${UPCOMING_EVENT_WINDOW_DAYS} days`} />
      <ContentColumn>
        <AppBanner screenBanner={reminderProblem} style={styles.banner} />
      </ContentColumn>
    </>
  );
}

export default function UpcomingTab() {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const upcoming = useUpcoming();
  const items = useMemo(() => listUpcomingItems(upcoming), [upcoming]);
  const { listOptions, openFix, sheet } = useExpiryActions();
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ sectionName }) => sectionName}
        renderItem={({ item }) => (
          <UpcomingListItem {...item} today={today} listOptions={listOptions} openFix={openFix} />
        )}
        ListHeaderComponent={UpcomingHeader}
        ListEmptyComponent={UpcomingEmptyView}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.sm },
});
