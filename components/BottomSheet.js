import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Overlay from "./overlay/Overlay";

/** Open while mounted. children scroll, and footer stays above the keyboard. Pass isPadded={false} for ListRows. */
export default function BottomSheet({ title, onClose, footer, isPadded = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} isSheet onDismiss={onClose}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={1} variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" size={24} color="textPrimary" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={isPadded && styles.paddedContent}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  paddedContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
