import { useCallback, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import ContentColumn from "../../../components/ContentColumn";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import TemplateItemRow from "./TemplateItemRow";

/** While idle, the scroll view and the back swipe claim a movement first. A lifted row follows the finger at once. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };
/** In screen heights. Every mounted row re-renders when a drag starts, so the default of 21 is too many. */
const WINDOW_SIZE = 5;

const getItemKey = (item) => item.id;

/** The editor's reorderable list. actions comes from useDraftItems. */
export default function TemplateItemList({ items, actions, header, footer, onEdit }) {
  const { haptics } = useServices().device;
  const [isDragging, setIsDragging] = useState(false);
  const isStationaryDragRef = useRef(false);
  // The list resets these values only after a reorder. Stale ones would displace the next row that is lifted.
  const animatedValuesRef = useRef(null);

  function storeAnimatedValues(animatedValues) {
    animatedValuesRef.current = animatedValues;
  }

  function handleDragBegin() {
    animatedValuesRef.current.touchTranslate.set(0);
    isStationaryDragRef.current = true;
    setIsDragging(true);
    haptics.playLightImpact();
  }

  function handleDragMove() {
    isStationaryDragRef.current = false;
  }

  /** A slow tap on a handle starts a drag, so a drag that goes nowhere opens the menu as the tap would have. */
  function handleDragEnd({ data, from, to }) {
    setIsDragging(false);
    if (from === to) {
      animatedValuesRef.current.activeIndexAnim.set(-1);
      if (isStationaryDragRef.current) actions.openItemMenu(data[from]);
    } else {
      actions.setItems(data);
    }
    isStationaryDragRef.current = false;
  }

  const renderItem = useCallback(
    ({ item, getIndex, drag, isActive }) => (
      <TemplateItemRow
        item={item}
        index={getIndex()}
        isDragging={isActive}
        onDragStart={drag}
        onEdit={onEdit}
        onOpenMenu={actions.openItemMenu}
        onMove={actions.moveItemBy}
      />
    ),
    [actions, onEdit],
  );

  return (
    <DraggableFlatList
      data={items}
      // The list memoizes a row by its item, so without this a moved row would keep its old number.
      extraData={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<ContentColumn style={styles.header}>{header}</ContentColumn>}
      ListFooterComponent={<ContentColumn style={styles.footer}>{footer}</ContentColumn>}
      activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onAnimValInit={storeAnimatedValues}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={handleDragMove}
      onDragEnd={handleDragEnd}
      containerStyle={styles.list}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingBottom: SPACING.xl },
});
