import { memo } from "react";
import { StyleSheet } from "react-native";
import CardSegment from "../../../components/CardSegment";
import ContentColumn from "../../../components/ContentColumn";
import { SPACING } from "../../../constants/theme";
import EarlierItemRow from "./EarlierItemRow";
import GroupRow from "./GroupRow";
import ItemRow from "./ItemRow";

const ROW_COMPONENTS = { group: GroupRow, item: ItemRow, earlierItem: EarlierItemRow };

/** One row of listChecklistRows. Every prop keeps its identity until its data changes, so marking an item skips the other rows. */
function ChecklistRow({ type, isLast, ...rowProps }) {
  const RowComponent = ROW_COMPONENTS[type];
  const isFirst = type === "group";
  return (
    <ContentColumn style={isFirst && styles.firstRow}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <RowComponent {...rowProps} />
      </CardSegment>
    </ContentColumn>
  );
}

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  firstRow: { paddingTop: SPACING.md },
});
