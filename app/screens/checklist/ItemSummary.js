import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { SPACING } from "../../../constants/theme";

function getIconProps({ isComplete, isGate, isNext }) {
  if (isComplete) return { name: "checkmark-circle", color: "success" };
  if (isGate) return { name: "flag-outline", color: "primary" };
  return { name: "ellipse-outline", color: isNext ? "primary" : "inputBorder" };
}

/** The icon and text of a checklist item. Without noteLineCount, the whole note shows. */
export default function ItemSummary({ title, detail, note, noteLineCount, isComplete, isGate, isNext }) {
  return (
    <View style={styles.summary}>
      <Icon {...getIconProps({ isComplete, isGate, isNext })} size={28} />
      <View style={styles.text}>
        <AppText weight={isGate ? "medium" : "regular"}>{title}</AppText>
        {(detail !== "" || isNext) && (
          <AppText variant="detail" color="textSecondary">
            {detail}
            {detail !== "" && isNext && " • "}
            {isNext && (
              <AppText variant="detail" weight="medium" color="primary">
                Next&nbsp;up
              </AppText>
            )}
          </AppText>
        )}
        {Boolean(note) && (
          <AppText variant="detail" color="textSecondary" numberOfLines={noteLineCount}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 63,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
