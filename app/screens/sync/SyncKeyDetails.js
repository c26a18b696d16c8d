import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import PageScrollView from "../../../components/PageScrollView";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import SyncKeyCard from "./SyncKeyCard";

export default function SyncKeyDetails({ syncKey }) {
  const { device } = useServices();
  const { showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();

  async function copyKey() {
    await device.clipboard.copyText(syncKey);
    showSnackbar({ message: "Sync key copied" });
  }

  return (
    // The content has no control, so the scroll view takes keyboard focus itself.
    <PageScrollView
      tabIndex={0}
      footer={<Button label="Copy key" icon="copy-outline" onPress={() => runWithRetry(copyKey)} />}
    >
      <SyncKeyCard syncKey={syncKey} />

      <GroupHeading title="Keep it safe" />
      <CardList>
        <ListRow
          title="Save it off this device"
          subtitle="Use a password manager, or write it down. No one can reset it for you."
          leading={<IconTile icon="create-outline" />}
        />
        <ListRow
          title="Don’t share it"
          subtitle="Anyone who has it can read and change your records, and it can’t be revoked."
          leading={<IconTile icon="eye-off-outline" tone="warning" />}
        />
      </CardList>

      <GroupHeading title="On the other device" />
      <CardList>
        <ListRow
          title="Type or paste the key"
          subtitle="Open Shirttail, go to Settings, and choose Enter a sync key."
          leading={<IconTile icon="enter-outline" />}
        />
        <ListRow
          title="Photos don’t sync"
          subtitle="They stay on the device that took them. A backup includes them."
          leading={<IconTile icon="images-outline" />}
        />
      </CardList>

      <GroupHeading title="Privacy" />
      <CardList>
        <ListRow
          title="Encrypted before it leaves"
          subtitle="The cloud holds record IDs, types, times and encrypted contents. Names, notes and endorsements can’t be read without this key."
          leading={<IconTile icon="lock-closed-outline" tone="success" />}
        />
      </CardList>
    </PageScrollView>
  );
}
