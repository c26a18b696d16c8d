import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { createAnimatedComponent, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NO_SCROLL_ANCHORING } from "../../../components/scrollAnchoring";
import { findNextItem } from "../../../domain/checklist/progress";
import { useSectionScrollProps } from "../studentDetail/SectionScrollContext";
import ChecklistHeader from "./ChecklistHeader";
import ChecklistRow from "./ChecklistRow";
import { EARLIER_TRAINING_GROUP_KEY, listChecklistRows } from "./listChecklistRows";
import useChecklistActions from "./useChecklistActions";

const AnimatedFlashList = createAnimatedComponent(FlashList);
/** Lets the last row scroll clear of the Undo snackbar. */
const SNACKBAR_CLEARANCE = 80;

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/** The virtualized checklist. It opens with only the category of the next item expanded. template may be null. */
function ChecklistList({ studentRecords, template, onEditItem }) {
  const listRef = useRef(null);
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const scrollProps = useSectionScrollProps((offset) => listRef.current?.scrollToOffset({ offset, animated: false }));
  const { setItemComplete, openStageCheck } = useChecklistActions(studentRecords.student.id);
  const nextItem = findNextItem(studentRecords, template);
  const [filter, setFilter] = useState("all");
  const [expandedGroupKeys, setExpandedGroupKeys] = useState([
    template ? nextItem?.category : EARLIER_TRAINING_GROUP_KEY,
  ]);
  const [scrollRequest, setScrollRequest] = useState(null);

  const toggleGroup = useCallback((groupKey) => {
    setExpandedGroupKeys((keys) =>
      keys.includes(groupKey) ? keys.filter((key) => key !== groupKey) : [...keys, groupKey],
    );
  }, []);

  // The scroll waits for the render that expands the item's category.
  useEffect(() => {
    if (scrollRequest)
      listRef.current.scrollToIndex({ ...scrollRequest, viewPosition: 0.4, animated: !isReducedMotion });
  }, [isReducedMotion, scrollRequest]);

  function showNextItem() {
    const nextGroupKeys = [...new Set([...expandedGroupKeys, nextItem.category])];
    const nextRows = listChecklistRows(studentRecords, template, { filter, expandedGroupKeys: nextGroupKeys });
    setExpandedGroupKeys(nextGroupKeys);
    setScrollRequest({ index: nextRows.findIndex((row) => row.key === nextItem.id) });
  }

  function renderRow({ item: row }) {
    return (
      <ChecklistRow
        {...row.props}
        type={row.type}
        isLast={row.isLast}
        isNext={row.key === nextItem?.id}
        onToggleGroup={toggleGroup}
        onSetComplete={setItemComplete}
        onEditItem={onEditItem}
        onOpenStageCheck={openStageCheck}
      />
    );
  }

  const rows = listChecklistRows(studentRecords, template, { filter, expandedGroupKeys });
  return (
    <AnimatedFlashList
      {...scrollProps}
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <ChecklistHeader
          studentRecords={studentRecords}
          template={template}
          nextItem={nextItem}
          filter={filter}
          isListEmpty={rows.length === 0}
          onChangeFilter={setFilter}
          onShowNextItem={showNextItem}
        />
      }
      ListFooterComponent={<View style={{ height: insets.bottom + SNACKBAR_CLEARANCE }} />}
    />
  );
}

export default memo(ChecklistList);
