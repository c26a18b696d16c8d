import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import ContentColumn from "./ContentColumn";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** The bar of a stack screen. hasCancel replaces the back arrow with "Cancel". Each of actions is { icon, label, onPress }. */
export default function NavigationBar({ title, hasCancel, actions = [] }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideStyle = [styles.side, hasCancel && styles.cancelSide, actions.length > 1 && styles.wideSide];
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.header }}>
      <ContentColumn style={styles.bar}>
        <View style={sideStyle}>
          {hasCancel ? (
            <Touchable aria-label="Cancel" onPress={() => navigation.goBack()} style={styles.cancel}>
              <AppText color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                Cancel
              </AppText>
            </Touchable>
          ) : (
            <IconButton icon="chevron-back" label="Back" size={26} color="onHeader" onPress={navigation.goBack} />
          )}
        </View>
        {Boolean(title) && (
          <AppText
            role="heading"
            aria-level={1}
            variant="heading"
            weight="medium"
            color="onHeader"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={[sideStyle, styles.actions]}>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} size={24} color="onHeader" />
          ))}
        </View>
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
  },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: "row" },
  cancelSide: { minWidth: 76 },
  wideSide: { minWidth: 2 * MIN_TOUCH_SIZE },
  actions: { justifyContent: "flex-end" },
  cancel: { justifyContent: "center", paddingHorizontal: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.xs },
});
