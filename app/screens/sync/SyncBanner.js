import { useNavigation } from "@react-navigation/native";
import Banner from "../../../components/Banner";
import { useServices } from "../../../context/ServicesContext";
import usePreference from "../../../context/usePreference";
import useRunWithRetry from "../../../context/useRunWithRetry";
import useShouldSaveKey from "./useShouldSaveKey";
import useSyncStatus from "./useSyncStatus";

const SUGGESTION_DISMISSED_PREFERENCE = "isSyncKeySuggestionDismissed";

const UNAVAILABLE_BANNER = {
  tone: "neutral",
  icon: "cloud-offline-outline",
  message: "Cloud unavailable. Saving locally.",
};
const PROBLEM_BANNERS = {
  notConfigured: UNAVAILABLE_BANNER,
  offline: UNAVAILABLE_BANNER,
  unavailable: UNAVAILABLE_BANNER,
  refused: UNAVAILABLE_BANNER,
  storageFailed: { message: "Free up space on this device to keep syncing." },
  outdated: { icon: "arrow-up-circle", message: "Update Shirttail to see the latest from your other device." },
};

function selectVisibleProblem({ problem, newerCount, dismissedProblem }) {
  const currentProblem = problem ?? (newerCount > 0 ? "outdated" : null);
  return currentProblem === dismissedProblem ? null : currentProblem;
}

/** Shows a sync problem, or else the suggestion to save the sync key, or nothing. */
export default function SyncBanner({ style }) {
  const navigation = useNavigation();
  const { sync, preferences } = useServices();
  const runWithRetry = useRunWithRetry();
  const problem = useSyncStatus(selectVisibleProblem);
  const canShowKey = useSyncStatus((status) => status.problem === null);
  const shouldSaveKey = useShouldSaveKey();
  const isSuggestionDismissed = usePreference(SUGGESTION_DISMISSED_PREFERENCE, false);

  if (problem) {
    return <Banner {...PROBLEM_BANNERS[problem]} onDismiss={() => sync.dismissProblem(problem)} style={style} />;
  }
  if (!canShowKey || !shouldSaveKey || isSuggestionDismissed) return null;
  return (
    <Banner
      tone="primary"
      icon="key-outline"
      message="Save your sync key in case you lose this device."
      action={{ label: "Show key", onPress: () => navigation.navigate("SyncKey") }}
      onDismiss={() => runWithRetry(() => preferences.set(SUGGESTION_DISMISSED_PREFERENCE, true))}
      style={style}
    />
  );
}
