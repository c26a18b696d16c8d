import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import Button from "../../../components/Button";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import useAnnouncement from "../../../components/useAnnouncement";
import { useServices } from "../../../context/ServicesContext";
import { useTheme } from "../../../context/ThemeContext";
import SyncKeyDetails from "./SyncKeyDetails";
import SyncNotConfiguredView from "./SyncNotConfiguredView";

const LOADING_RESULT = { status: "loading" };
const FAILURE_MESSAGES = {
  offline: {
    title: "You’re offline",
    message: "Connect to the internet once to set up your sync key. After that, you can open it anywhere.",
  },
  unavailable: {
    title: "Can’t reach the cloud",
    message: "Your sync key is not ready yet. Your records are saved on this device. Try again in a few minutes.",
  },
};

export default function SyncKeyScreen() {
  const { sync } = useServices();
  const { colors } = useTheme();
  const [{ status, syncKey }, setResult] = useState(LOADING_RESULT);
  const failure = FAILURE_MESSAGES[status];
  useAnnouncement(failure?.title);

  useEffect(() => {
    if (status === "loading") sync.getSyncKey().then(setResult);
  }, [status, sync]);

  return (
    <Screen title="Sync Key">
      {status === "ready" && <SyncKeyDetails syncKey={syncKey} />}
      {status === "notConfigured" && <SyncNotConfiguredView />}
      {status === "loading" && (
        <PageScrollView>
          <MessageView icon="key-outline" title="Setting up your key" message="This takes a moment the first time.">
            <ActivityIndicator aria-label="Setting up your key" size="large" color={colors.primary} />
          </MessageView>
        </PageScrollView>
      )}
      {failure && (
        <PageScrollView>
          <MessageView icon="cloud-offline-outline" tone="warning" {...failure}>
            <Button label="Try again" onPress={() => setResult(LOADING_RESULT)} />
          </MessageView>
        </PageScrollView>
      )}
    </Screen>
  );
}
