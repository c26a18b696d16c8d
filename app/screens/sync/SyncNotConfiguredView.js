import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";

export default function SyncNotConfiguredView() {
  const navigation = useNavigation();
  return (
    <PageScrollView>
      <MessageView
        icon="cloud-offline-outline"
        tone="neutral"
        title="Sync is not set up"
        message="This copy of Shirttail keeps records on this device only. To move them, make a backup on one device and restore it on the other."
      >
        <Button label="Open Backup and Restore" icon="archive-outline" onPress={() => navigation.replace("Backup")} />
      </MessageView>
    </PageScrollView>
  );
}
