import { millisecondsInDay } from "date-fns/constants";
import { useState, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { formatDate, toLocalDate } from "../../domain/dates";
import DevButton from "./DevButton";

const SLOW_MEDIA_DELAY_MS = 1500;
const DAY_OFFSETS = [-1, 1, 7, 30];
const SWITCH_LABELS = {
  isOffline: "Offline",
  isContactsDenied: "Deny contacts",
  isCameraDenied: "Deny camera",
  isNotificationsDenied: "Deny notifications",
  isStorageFailing: "Fail saves",
};

/** A collapsible bar. It takes its own space below the app, so it never covers one of the app's controls. */
export default function DevControl({ settings, clock, onLoadSampleData, onRestart, onTapNextReminder }) {
  const values = useSyncExternalStore(settings.subscribe, settings.getValues);
  const [isExpanded, setIsExpanded] = useState(false);

  function setClockOffset(clockOffsetMs) {
    settings.updateValues({ clockOffsetMs });
    onRestart();
  }

  function loadSampleData(sampleData) {
    setIsExpanded(false);
    onLoadSampleData(sampleData);
  }

  return (
    <View style={styles.bar}>
      <Pressable role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text style={styles.title}>{isExpanded ? "Hide dev tools" : "Dev tools: sample data, permissions, date"}</Text>
      </Pressable>
      {isExpanded && (
        <View style={styles.panel}>
          <Text style={styles.caption}>Replace all records with</Text>
          <DevButton label="Sample data" onPress={() => loadSampleData(true)} />
          <DevButton label="300 students" onPress={() => loadSampleData({ studentCount: 300 })} />

          <Text style={styles.caption}>Simulate</Text>
          {Object.entries(SWITCH_LABELS).map(([name, label]) => (
            <DevButton
              key={name}
              label={label}
              isChecked={values[name]}
              onPress={() => settings.updateValues({ [name]: !values[name] })}
            />
          ))}
          <DevButton
            label="Slow photos"
            isChecked={values.mediaDelayMs > 0}
            onPress={() => settings.updateValues({ mediaDelayMs: values.mediaDelayMs > 0 ? 0 : SLOW_MEDIA_DELAY_MS })}
          />
          {onTapNextReminder && <DevButton label="Tap next reminder" onPress={onTapNextReminder} />}
          <DevButton label="Restart app" onPress={onRestart} />

          <Text style={styles.caption}>Date: {formatDate(toLocalDate(clock.getNow()))}</Text>
          {DAY_OFFSETS.map((dayCount) => (
            <DevButton
              key={dayCount}
              label={`${dayCount > 0 ? "+" : ""}${dayCount} d`}
              onPress={() => setClockOffset(values.clockOffsetMs + dayCount * millisecondsInDay)}
            />
          ))}
          <DevButton label="Today" onPress={() => setClockOffset(0)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: "#05080F" },
  title: { padding: 6, textAlign: "center", fontSize: 12, color: "#F6AD55" },
  panel: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingHorizontal: 12, paddingBottom: 12 },
  caption: { width: "100%", marginTop: 4, fontSize: 12, color: "#CBD5E0" },
});
