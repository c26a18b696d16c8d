import { useNavigation } from "@react-navigation/native";
import Divider from "../../../components/Divider";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import SyncStatusRow from "./SyncStatusRow";
import useShouldSaveKey from "./useShouldSaveKey";

/** The sync rows of a Settings card, with the dividers between them. */
export default function SyncSettingsRows() {
  const navigation = useNavigation();
  const shouldSaveKey = useShouldSaveKey();
  return (
    <>
      <SyncStatusRow />
      <Divider isInset />
      <ListRow
        title="Use on another device"
        subtitle={shouldSaveKey ? "Your sync key isn’t saved yet" : "Show your sync key"}
        leading={<IconTile icon="key-outline" tone={shouldSaveKey ? "warning" : "primary"} />}
        onPress={() => navigation.navigate("SyncKey")}
      />
      <Divider isInset />
      <ListRow
        title="Enter a sync key"
        subtitle="Get records from another device"
        leading={<IconTile icon="enter-outline" />}
        onPress={() => navigation.navigate("JoinDevice")}
      />
    </>
  );
}
