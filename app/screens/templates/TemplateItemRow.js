import { memo } from "react";
import { StyleSheet, View } from "react-native";
import ContentColumn from "../../../components/ContentColumn";
import IconButton from "../../../components/IconButton";
import Touchable from "../../../components/Touchable";
import { RADIUS, SHADOWS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import TemplateItemLabel, { describeTemplateItem } from "./TemplateItemLabel";

/** Long enough for a scroll that starts on the handle to stay a scroll. */
const HANDLE_PRESS_DELAY_MS = 120;
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

/** A tap on the handle opens the item's menu. A long press on the handle or the row starts a drag. */
function TemplateItemRow({ item, index, isDragging, onDragStart, onEdit, onOpenMenu, onMove }) {
  const { colors } = useTheme();
  const backgroundColor = item.stageGate ? colors.primaryTint : colors.surface;

  return (
    <ContentColumn style={styles.cell}>
      <View style={[styles.card, isDragging && styles.dragging, { backgroundColor }]}>
        <Touchable
          aria-label={`${index + 1}. ${item.title}, ${describeTemplateItem(item)}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => onMove(item, nativeEvent.actionName === "moveUp" ? -1 : 1)}
          onPress={() => onEdit(item)}
          onLongPress={onDragStart}
          style={styles.body}
        >
          <TemplateItemLabel item={item} index={index} />
        </Touchable>
        <IconButton
          icon="reorder-three-outline"
          size={26}
          label={`Move or remove ${item.title}`}
          delayLongPress={HANDLE_PRESS_DELAY_MS}
          onLongPress={onDragStart}
          onPress={() => onOpenMenu(item)}
          style={styles.handle}
        />
      </View>
    </ContentColumn>
  );
}

export default memo(TemplateItemRow);

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.md },
  card: { flexDirection: "row", borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  dragging: { transform: [{ scale: 1.03 }], boxShadow: SHADOWS.raised },
  body: { flex: 1 },
  handle: { width: 56 },
});
