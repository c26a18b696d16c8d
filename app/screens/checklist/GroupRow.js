import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import ProgressBar from "../../../components/ProgressBar";
import Touchable from "../../../components/Touchable";
import { SPACING } from "../../../constants/theme";
import { formatCount } from "../../../domain/text";

/** The heading of a collapsible group. Earlier training has no completedItemCount, and so no progress bar. */
export default function GroupRow({ groupKey, title, completedItemCount, totalItemCount, isExpanded, onToggleGroup }) {
  const hasProgress = completedItemCount !== undefined;
  const countText = hasProgress ? `${completedItemCount} of ${totalItemCount}` : formatCount(totalItemCount, "item");
  return (
    <Touchable
      aria-label={`${title}, ${countText}`}
      aria-expanded={isExpanded}
      onPress={() => onToggleGroup(groupKey)}
      style={styles.row}
    >
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.summary}>
        {/* The key stops a recycled row from animating from another group's value. */}
        {hasProgress && (
          <ProgressBar
            key={groupKey}
            percentage={(completedItemCount * 100) / totalItemCount}
            style={styles.progressBar}
          />
        )}
        <AppText variant="detail" color="textSecondary" style={styles.count}>
          {countText}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingLeft: SPACING.lg,
    padding: 14,
  },
  title: { minWidth: 104 },
  summary: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: SPACING.sm },
  progressBar: { flexGrow: 1, minWidth: 32 },
  count: { minWidth: 58, textAlign: "right" },
});
