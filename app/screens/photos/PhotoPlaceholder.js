import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { SPACING } from "../../../constants/theme";

export const MISSING_PHOTO = { icon: "phone-portrait-outline", message: "Photo is on another device" };
export const NO_PHOTO = { icon: "document-text-outline", message: "No photo" };

/** Fills the area of a photo that cannot be shown. color is a palette token. */
export default function PhotoPlaceholder({ icon, message, color = "textSecondary" }) {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="caption" color={color} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs, padding: SPACING.sm },
});
