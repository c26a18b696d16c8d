import Banner from "../../components/Banner";
import { useServices } from "../../context/ServicesContext";
import usePreference from "../../context/usePreference";
import { useStoreValue } from "../../context/useRecords";
import useRunWithRetry from "../../context/useRunWithRetry";
import SyncBanner from "../screens/sync/SyncBanner";

const ACKNOWLEDGED_COUNT_PREFERENCE = "acknowledgedQuarantinedCount";

/** The one banner of a tab: a storage problem, or else screenBanner (Banner props), or else the sync banner, if any. */
export default function AppBanner({ screenBanner, style }) {
  const { store, preferences } = useServices();
  const runWithRetry = useRunWithRetry();
  const acknowledgedCount = usePreference(ACKNOWLEDGED_COUNT_PREFERENCE, 0);
  const quarantinedCount = useStoreValue(() => store.getLoadProblems().quarantinedCount);
  const { newerFormatCount } = store.getLoadProblems();

  if (quarantinedCount > acknowledgedCount) {
    return (
      <Banner
        tone="error"
        message="Some records on this device were damaged and have been set aside. If sync does not bring them back, restore a backup in Settings."
        onDismiss={() => runWithRetry(() => preferences.set(ACKNOWLEDGED_COUNT_PREFERENCE, quarantinedCount))}
        style={style}
      />
    );
  }
  if (newerFormatCount > 0) {
    return (
      <Banner
        message="Some records were saved by a newer version of Shirttail. Update the app to see them."
        style={style}
      />
    );
  }
  return screenBanner ? <Banner {...screenBanner} style={style} /> : <SyncBanner style={style} />;
}
