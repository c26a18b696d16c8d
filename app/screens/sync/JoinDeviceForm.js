import { useFormik } from "formik";
import { Keyboard, StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import { bindTextField } from "../../../components/formBindings";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import PageScrollView from "../../../components/PageScrollView";
import TextField from "../../../components/TextField";
import { FONT_FAMILIES } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import useDiscardGuard from "../../../context/useDiscardGuard";
import { JOIN_SCHEMA } from "../../../domain/sync/joinSchema";

const FAILURE_MESSAGES = {
  notFound: "This key was not found. Open Shirttail on the other device, let it sync, and check the key again.",
  offline: "You’re offline. Connect to the internet and try again.",
  sameKey: "This device already uses this key. Enter it on your other device instead.",
  unavailable: "Can’t reach the cloud right now. Nothing has changed. Try again in a few minutes.",
};
const MERGE_MESSAGE =
  "This device already has records. Every device with this key will get both sets. This can’t be undone.";
const REPLACED_KEY_MESSAGE = "This device will stop using its current sync key.";

export default function JoinDeviceForm({ onJoined }) {
  const { store, sync } = useServices();
  const { confirmAction } = useFeedback();
  const { runAction, isRunning } = useAction();
  const form = useFormik({
    initialValues: { syncKey: "" },
    validationSchema: JOIN_SCHEMA,
    onSubmit: ({ syncKey }, { setFieldError }) => runAction(() => joinWithKey(syncKey, setFieldError)),
  });
  useDiscardGuard(form.dirty && !isRunning);

  function confirmMerge() {
    const message = sync.getStatus().isKeyLinked ? `${MERGE_MESSAGE} ${REPLACED_KEY_MESSAGE}` : MERGE_MESSAGE;
    return confirmAction({ title: "Merge your records?", message, confirmLabel: "Merge records" });
  }

  async function joinWithKey(syncKey, setFieldError) {
    Keyboard.dismiss();
    const hasRecords = Object.values(store.exportTables()).some((table) => table.length > 0);
    if (hasRecords && !(await confirmMerge())) return;
    const result = await sync.joinWithKey(syncKey);
    if (result === "joined") onJoined();
    else setFieldError("syncKey", FAILURE_MESSAGES[result]);
  }

  return (
    <PageScrollView footer={<Button label="Connect this device" isBusy={isRunning} onPress={form.submitForm} />}>
      <AppText color="textSecondary">
        Your sync key brings your records here and keeps your devices up to date. There is no account or password.
      </AppText>
      <TextField
        label="Sync key"
        placeholder="8 groups of 4 characters"
        hint="Capitals, spaces and dashes don’t matter."
        {...bindTextField(form, "syncKey")}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={() => form.submitForm()}
        inputStyle={styles.input}
      />

      <GroupHeading title="Where to find it" />
      <CardList>
        <ListRow
          title="On your other device"
          subtitle="Open Shirttail, go to Settings, and choose Use on another device."
          leading={<IconTile icon="phone-portrait-outline" />}
        />
        <ListRow
          title="Lost that device?"
          subtitle="Use the copy you saved. Without one, restore a backup in Settings."
          leading={<IconTile icon="help-buoy-outline" />}
        />
      </CardList>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76, fontFamily: FONT_FAMILIES.medium, letterSpacing: 1 },
});
