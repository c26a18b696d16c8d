import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { formatDate, toLocalDate } from "../../../domain/dates";
import { formatPhotoSubject, getStatusTone } from "./backupText";
import useBackupStatus from "./useBackupStatus";

function describeLastBackup({ lastBackupAt }) {
  return lastBackupAt ? `Last backup ${formatDate(toLocalDate(lastBackupAt))}` : "No backup yet";
}

export default function BackupSettingsRow() {
  const navigation = useNavigation();
  const status = useBackupStatus();

  return (
    <ListRow
      leading={<IconTile icon="archive-outline" tone={status ? getStatusTone(status) : "primary"} />}
      title="Backup and Restore"
      subtitle={status ? describeLastBackup(status) : "Records and photos in one file"}
      onPress={() => navigation.navigate("Backup")}
    >
      {status?.unsavedImageCount > 0 && (
        <AppText variant="detail" color="warning">
          {formatPhotoSubject(status.unsavedImageCount)} not in a backup
        </AppText>
      )}
    </ListRow>
  );
}
