import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import MessageView from "../../components/MessageView";
import PageScrollView from "../../components/PageScrollView";
import Screen from "../../components/Screen";
import { DELETED_RETENTION_DAYS } from "../../constants/limits";

const STUDENT_MESSAGE = `You can bring them back from Recently deleted, in Settings, for ${DELETED_RETENTION_DAYS} days.`;

/** Replaces a screen whose record was deleted while it was open. recordName is a noun such as "student". */
export default function DeletedRecordScreen({ recordName = "student" }) {
  const navigation = useNavigation();
  return (
    <Screen title="Deleted">
      <PageScrollView>
        <MessageView
          icon="trash-outline"
          tone="neutral"
          title={`This ${recordName} was deleted`}
          message={recordName === "student" ? STUDENT_MESSAGE : "It was removed on another device, or by a restore."}
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </MessageView>
      </PageScrollView>
    </Screen>
  );
}
