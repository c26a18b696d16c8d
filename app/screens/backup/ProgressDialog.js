import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Overlay from "../../../components/overlay/Overlay";
import ProgressBar from "../../../components/ProgressBar";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

const PHASES = {
  starting: { title: "Getting ready", isCancellable: true },
  preparing: { title: "Gathering records and photos", isCancellable: true },
  writing: { title: "Writing your backup", isCancellable: true },
  sharing: { title: "Choose where to save it", isCancellable: false },
  checking: { title: "Checking the backup", isCancellable: true },
  importing: { title: "Copying photos", isCancellable: true },
  syncing: { title: "Checking your other devices", isCancellable: true },
  replacing: { title: "Restoring your records", isCancellable: false },
  cancelling: { title: "Canceling", isCancellable: false },
};

/** A stray tap beside the dialog must not cancel minutes of work. */
function ignoreDismiss() {}

export default function ProgressDialog({ phase, percentage, onCancel }) {
  const { colors } = useTheme();
  const { title, isCancellable } = PHASES[phase];

  return (
    <Overlay label={title} onDismiss={ignoreDismiss}>
      <View style={styles.content}>
        <AppText role="heading" aria-level={1} variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">Keep Shirttail open until this finishes.</AppText>
        <View style={styles.indicator}>
          {percentage === null ? (
            <ActivityIndicator aria-label={title} color={colors.primary} />
          ) : (
            <>
              <ProgressBar label={title} percentage={percentage} isAnimated={false} style={styles.bar} />
              <AppText variant="detail" weight="medium" style={styles.percentage}>
                {percentage}%
              </AppText>
            </>
          )}
        </View>
        <Button label="Cancel" variant="text" disabled={!isCancellable} onPress={onCancel} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  indicator: { minHeight: 36, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  bar: { flex: 1 },
  percentage: { minWidth: 40, textAlign: "right" },
});
