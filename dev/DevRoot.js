import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import App from "../app/App";
import PromptHost from "./browser/prompts/PromptHost";
import DevControl from "./control/DevControl";
import { loadSampleData } from "./sampleData/loadSampleData";

/** Renders the app with the dev control below it. The app is unmounted while sample data replaces its records. */
export default function DevRoot({ environment, adapters, settings }) {
  const { launchOptions, drawSampleImage, tapNextReminder } = environment;
  const [pendingSampleData, setPendingSampleData] = useState(launchOptions.sampleData);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    if (!pendingSampleData) return;
    loadSampleData({ adapters, drawSampleImage, studentCount: pendingSampleData.studentCount }).finally(() =>
      setPendingSampleData(false),
    );
  }, [adapters, drawSampleImage, pendingSampleData]);

  return (
    <View style={styles.root}>
      <View style={styles.app}>{!pendingSampleData && <App key={launchCount} adapters={adapters} />}</View>
      {!launchOptions.isControlHidden && (
        <DevControl
          settings={settings}
          clock={adapters.clock}
          onLoadSampleData={setPendingSampleData}
          onRestart={() => setLaunchCount(launchCount + 1)}
          onTapNextReminder={tapNextReminder}
        />
      )}
      <PromptHost />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  app: { flex: 1, overflow: "hidden" },
});
