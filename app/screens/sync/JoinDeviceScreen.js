import { useState } from "react";
import Screen from "../../../components/Screen";
import JoinDeviceForm from "./JoinDeviceForm";
import JoinedView from "./JoinedView";
import SyncNotConfiguredView from "./SyncNotConfiguredView";
import useSyncStatus from "./useSyncStatus";

export default function JoinDeviceScreen() {
  const isConfigured = useSyncStatus((status) => status.problem !== "notConfigured");
  const [hasJoined, setHasJoined] = useState(false);

  function renderContent() {
    if (!isConfigured) return <SyncNotConfiguredView />;
    return hasJoined ? <JoinedView /> : <JoinDeviceForm onJoined={() => setHasJoined(true)} />;
  }

  return <Screen title="Enter a Sync Key">{renderContent()}</Screen>;
}
