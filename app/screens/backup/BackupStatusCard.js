import { ActivityIndicator, StyleSheet, View } from "react-native";
import Card from "../../../components/Card";
import FieldFrame from "../../../components/FieldFrame";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import { formatBackupTime, formatPhotoSubject, getStatusTone } from "./backupText";
import CountTiles from "./CountTiles";

/** status is the result of useBackupStatus. */
export default function BackupStatusCard({ status }) {
  const { colors } = useTheme();
  if (!status) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
      </Card>
    );
  }

  const { lastBackupAt, recordCounts, imageCount, unsavedImageCount } = status;
  const tone = getStatusTone(status);
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={<IconTile icon={tone === "success" ? "checkmark-circle-outline" : "archive-outline"} tone={tone} />}
        title={lastBackupAt ? "Last backup" : "No backup yet"}
        subtitle={lastBackupAt ? formatBackupTime(lastBackupAt) : "Keep a second copy"}
      />
      <View style={styles.details}>
        <FieldFrame label="On this device now">
          <CountTiles recordCounts={recordCounts} imageCount={imageCount} />
        </FieldFrame>
        {unsavedImageCount > 0 && (
          <StatusChip
            tone="warning"
            icon="alert-circle"
            label={`${formatPhotoSubject(unsavedImageCount)} not in a backup`}
          />
        )}
        {imageCount > 0 && unsavedImageCount === 0 && (
          <StatusChip tone="success" icon="checkmark-circle" label="Every photo on this device is in a backup" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 150, justifyContent: "center" },
  card: { paddingTop: SPACING.xs },
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
