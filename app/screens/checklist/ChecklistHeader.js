import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import ContentColumn from "../../../components/ContentColumn";
import MessageView from "../../../components/MessageView";
import { SPACING } from "../../../constants/theme";
import { calculateCompletion } from "../../../domain/checklist/completion";
import ExpiryBanner from "../expiry/ExpiryBanner";
import AssignTemplateSheet from "./AssignTemplateSheet";
import NextItemButton from "./NextItemButton";

const EMPTY_LIST_MESSAGES = {
  all: { icon: "clipboard-outline", title: "No items", message: "Add items to this template from the Templates tab." },
  toDo: {
    icon: "checkmark-done",
    tone: "success",
    title: "Nothing left to do",
    message: "Every item on this checklist is marked complete.",
  },
  done: {
    icon: "checkmark-circle-outline",
    title: "Nothing marked yet",
    message: "Tap an item under All or To do to mark it complete.",
  },
};

/** Everything above the checklist's rows: the expiry banner, then the filters or the prompt to assign a template. */
export default function ChecklistHeader({
  studentRecords,
  template,
  nextItem,
  filter,
  isListEmpty,
  onChangeFilter,
  onShowNextItem,
}) {
  const [isAssigning, setIsAssigning] = useState(false);
  const { completedItemCount, totalItemCount } = calculateCompletion(studentRecords, template);
  const filterOptions = [
    { value: "all", label: `All ${totalItemCount}` },
    { value: "toDo", label: `To do ${totalItemCount - completedItemCount}` },
    { value: "done", label: `Done ${completedItemCount}` },
  ];
  return (
    <ContentColumn style={styles.header}>
      <ExpiryBanner studentRecords={studentRecords} />
      {template ? (
        <>
          <ChipGroup
            label="Show items"
            isLabelHidden
            options={filterOptions}
            value={filter}
            onChange={onChangeFilter}
          />
          {nextItem && filter !== "done" && <NextItemButton item={nextItem} onPress={onShowNextItem} />}
          {isListEmpty && <MessageView {...EMPTY_LIST_MESSAGES[filter]} />}
        </>
      ) : (
        <MessageView
          icon="clipboard-outline"
          title="No checklist yet"
          message="Assign a template to track lessons, tasks and sign-offs item by item."
        >
          <Button label="Assign template" onPress={() => setIsAssigning(true)} />
        </MessageView>
      )}
      {isAssigning && <AssignTemplateSheet studentRecords={studentRecords} onClose={() => setIsAssigning(false)} />}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg },
});
