import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { useTheme } from "../../../context/ThemeContext";
import { createEmailUrl, createPhoneUrl } from "../../../domain/students/contactUrls";

function listContactMethods({ phone, email }) {
  return [
    phone && { label: "Call", icon: "call-outline", address: phone, url: createPhoneUrl("tel", phone) },
    phone && { label: "Text", icon: "chatbubble-outline", address: phone, url: createPhoneUrl("sms", phone) },
    email && { label: "Email", icon: "mail-outline", address: email, url: createEmailUrl(email) },
  ].filter(Boolean);
}

/** Call, Text and Email where known, then the button that opens the student's details and notes. */
function HeaderButtons({ student, onShowDetails }) {
  const { colors } = useTheme();
  const { device, log } = useServices();
  const { showSnackbar } = useFeedback();
  const contactMethods = listContactMethods(student);
  const hasRoomForDetailsLabel = contactMethods.length < 3;

  async function openContactMethod({ address, url }) {
    try {
      await device.linking.openUrl(url);
    } catch (error) {
      log.warn("Contact URL failed to open", { error });
      showSnackbar({
        message: `No app on this device can open ${address}`,
        action: { label: "Copy", onPress: () => device.clipboard.copyText(address) },
      });
    }
  }

  const buttons = [
    ...contactMethods.map((method) => ({ ...method, text: method.label, onPress: () => openContactMethod(method) })),
    {
      label: "Details and notes",
      text: hasRoomForDetailsLabel ? "Details" : null,
      icon: student.notes ? "document-text" : "information-circle-outline",
      onPress: onShowDetails,
    },
  ];
  return (
    <View style={styles.buttons}>
      {buttons.map(({ label, text, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.button, text && styles.labeledButton, { backgroundColor: colors.onHeaderTint }]}
        >
          <Icon name={icon} size={text ? 17 : 21} color="onHeader" />
          {text && (
            <AppText variant="detail" weight="medium" color="onHeader">
              {text}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

export default memo(HeaderButtons);

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  labeledButton: { flexGrow: 1, minWidth: 70 },
});
