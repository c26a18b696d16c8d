import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import AbsentPhotoList from "./AbsentPhotoList";
import BackupStatusCard from "./BackupStatusCard";
import ProgressDialog from "./ProgressDialog";
import RestoreSheet from "./RestoreSheet";
import useBackupFlow from "./useBackupFlow";
import useBackupStatus from "./useBackupStatus";
import useOperation from "./useOperation";
import useRestoreFlow from "./useRestoreFlow";

export default function BackupScreen() {
  const status = useBackupStatus();
  const { progress, runOperation, cancelOperation } = useOperation();
  const startBackup = useBackupFlow(runOperation);
  const { review, ...restoreFlow } = useRestoreFlow(runOperation, startBackup);

  return (
    <Screen title="Backup and Restore">
      <PageScrollView footer={<Button label="Back up now" icon="share-outline" onPress={startBackup} />}>
        <BackupStatusCard status={status} />
        <AppText variant="detail" color="textSecondary">
          Photos don’t sync, so only a backup protects them. The file isn’t encrypted: save it somewhere private, off
          this device.
        </AppText>

        <GroupHeading title="Restore" />
        <CardList>
          <ListRow
            leading={<IconTile icon="folder-open-outline" />}
            title="Choose a backup file"
            subtitle="Everything, or only missing photos"
            onPress={restoreFlow.chooseFile}
          />
        </CardList>

        {status?.absentImages.length > 0 && <AbsentPhotoList images={status.absentImages} />}
      </PageScrollView>

      {review && (
        <RestoreSheet
          manifest={review.archive.manifest}
          summary={review.summary}
          onRestore={restoreFlow.restoreEverything}
          onAddPhotos={restoreFlow.addMissingPhotos}
          onClose={restoreFlow.closeReview}
        />
      )}
      {progress && <ProgressDialog {...progress} onCancel={cancelOperation} />}
    </Screen>
  );
}
