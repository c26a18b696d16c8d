import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import useAnnouncement from "./useAnnouncement";

/** Puts a persistent label above an input, and its error, or else its hint, below. */
export default function FieldFrame({ label, error, hint, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="detail" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
