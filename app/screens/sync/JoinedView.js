import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";
import useAnnouncement from "../../../components/useAnnouncement";
import { useStudentRecordsList } from "../../../context/useRecords";
import { formatCount } from "../../../domain/text";
import SyncStatusRow from "./SyncStatusRow";

const TITLE = "This device is connected";

/** Confirms a join, and shows the first sync as it runs. */
export default function JoinedView() {
  const navigation = useNavigation();
  const studentCount = useStudentRecordsList().length;
  const openStudents = () => navigation.popTo("Tabs", { screen: "Students" });
  useAnnouncement(TITLE);

  return (
    <PageScrollView footer={<Button label="See my students" onPress={openStudents} />}>
      <MessageView
        icon="checkmark"
        tone="success"
        title={TITLE}
        message="From now on, a change on one device shows up on the other."
      />
      <CardList>
        <SyncStatusRow />
        <ListRow
          title={`${formatCount(studentCount, "student")} on this device`}
          subtitle="Photos stay on the device that took them"
          leading={<IconTile icon="people-outline" />}
        />
      </CardList>
    </PageScrollView>
  );
}
