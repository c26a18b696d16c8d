import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import IconTile from "../../../components/IconTile";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import ProgressBar from "../../../components/ProgressBar";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import { useFocusedStoreValue } from "../../../context/useRecords";
import { describeSyncStatus } from "../../../domain/sync/statusLabels";
import useSyncStatus from "./useSyncStatus";

const REFRESH_INTERVAL_MS = 20_000;
const PROBLEMS_WITHOUT_RETRY = ["notConfigured", "refused"];

/** Returns the current time, refreshed while the screen has focus. */
function useNow() {
  const { calendar } = useServices();
  const [now, setNow] = useState(calendar.getNow);
  useFocusEffect(
    useCallback(() => {
      setNow(calendar.getNow());
      const timer = setInterval(() => setNow(calendar.getNow()), REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [calendar]),
  );
  return now;
}

export default function SyncStatusRow() {
  const { sync, store } = useServices();
  const status = useSyncStatus();
  const dirtyCount = useFocusedStoreValue(store.countDirtyRecords);
  const now = useNow();
  const { tone, icon, title, detail } = describeSyncStatus(status, dirtyCount, now);
  const { progress, problem } = status;

  async function syncAndAnnounce() {
    await sync.syncNow();
    const result = describeSyncStatus(sync.getStatus(), store.countDirtyRecords(), now);
    AccessibilityInfo.announceForAccessibility(result.title);
  }

  return (
    <ListRow
      title={title}
      subtitle={detail}
      leading={<IconTile icon={icon} tone={tone} />}
      control={!PROBLEMS_WITHOUT_RETRY.includes(problem) && <LinkButton label="Sync now" onPress={syncAndAnnounce} />}
    >
      {progress?.direction === "upload" && progress.completedCount > 0 && (
        <ProgressBar
          label="Upload progress"
          percentage={(progress.completedCount * 100) / progress.totalCount}
          style={styles.progressBar}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progressBar: { marginTop: SPACING.sm },
});
