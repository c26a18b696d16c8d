import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";
import Button from "./Button";
import Overlay from "./overlay/Overlay";

/** Calls onClose with the chosen action, or with nothing when dismissed. Screens open it through showDialog. */
export default function Dialog({ title, message, actions, onClose }) {
  return (
    <Overlay label={title} onDismiss={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={1} variant="heading">
          {title}
        </AppText>
        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              icon={action.icon}
              variant={action.variant}
              onPress={() => onClose(action)}
            />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
