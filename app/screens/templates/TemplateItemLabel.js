import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { ITEM_CATEGORY_LABELS, ITEM_KIND_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { joinDetails } from "../../../domain/text";

/** Example: "Task • Flight • PA.V.A". */
export function describeTemplateItem({ kind, category, stageGate, reference }) {
  if (stageGate) return "Stage gate";
  return joinDetails(ITEM_KIND_LABELS[kind], kind !== category && ITEM_CATEGORY_LABELS[category], reference);
}

/** The number or gate flag, the title and the details of the item at index. */
export default function TemplateItemLabel({ item, index }) {
  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        {item.stageGate ? (
          <Icon name="flag" size={18} color="primary" />
        ) : (
          <AppText variant="detail" color="textSecondary">
            {index + 1}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText weight="medium">{item.title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {describeTemplateItem(item)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: 11 },
  marker: { minWidth: 28 },
  text: { flex: 1 },
});
