import CardList from "../../components/CardList";
import GroupHeading from "../../components/GroupHeading";
import IconTile from "../../components/IconTile";
import ListRow from "../../components/ListRow";
import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import { DELETED_RETENTION_DAYS } from "../../constants/limits";
import { useDeletedStudentRecordsList, useOwnWordings } from "../../context/useRecords";
import { formatCount } from "../../domain/text";
import AppBanner from "../common/AppBanner";
import BackupSettingsRow from "../screens/backup/BackupSettingsRow";
import ReminderSettingsRow from "../screens/reminders/ReminderSettingsRow";
import InstructorProfileRow from "../screens/settings/InstructorProfileRow";
import ThemeRow from "../screens/settings/ThemeRow";
import SyncSettingsRows from "../screens/sync/SyncSettingsRows";

export default function SettingsTab({ navigation }) {
  const wordingCount = useOwnWordings().length;
  const deletedCount = useDeletedStudentRecordsList().length;

  return (
    <PageScrollView header={<SkyHeader title="Settings" subtitle="Only you can read your records" />}>
      <AppBanner />
      <CardList>
        <InstructorProfileRow />
      </CardList>

      <GroupHeading title="Your records" />
      <CardList>
        <SyncSettingsRows />
        <BackupSettingsRow />
        <ListRow
          leading={<IconTile icon="trash-outline" />}
          title="Recently deleted"
          subtitle={deletedCount > 0 ? formatCount(deletedCount, "student") : `Kept for ${DELETED_RETENTION_DAYS} days`}
          onPress={() => navigation.navigate("RecentlyDeleted")}
        />
      </CardList>

      <GroupHeading title="Endorsements" />
      <CardList>
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title="My wordings"
          subtitle={wordingCount > 0 ? formatCount(wordingCount, "wording") : "Write your own, or adapt a built-in"}
          onPress={() => navigation.navigate("WordingList")}
        />
        <ListRow
          leading={<IconTile icon="reader-outline" />}
          title="Instructor record"
          subtitle="Solo and test sign-offs, for § 61.189"
          onPress={() => navigation.navigate("InstructorRecord")}
        />
      </CardList>

      <GroupHeading title="Preferences" />
      <CardList>
        <ReminderSettingsRow />
        <ThemeRow />
        <ListRow
          leading={<IconTile icon="help-buoy-outline" />}
          title="Help & Support"
          onPress={() => navigation.navigate("Help")}
        />
      </CardList>
    </PageScrollView>
  );
}
