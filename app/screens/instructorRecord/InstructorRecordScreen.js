import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import CardSegment from "../../../components/CardSegment";
import ChipGroup from "../../../components/ChipGroup";
import ContentColumn from "../../../components/ContentColumn";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { NO_SCROLL_ANCHORING } from "../../../components/scrollAnchoring";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import { useStudentRecordsList } from "../../../context/useRecords";
import { buildInstructorRecord } from "../../../domain/instructorRecord/entries";
import RecordEntryRow from "./RecordEntryRow";

const TITLE = "Instructor Record";
const EMPTY_VIEWS = {
  soloEntries: {
    icon: "airplane-outline",
    title: "No solo endorsements",
    message: "Each one you sign is listed here by name and date.",
  },
  testEntries: {
    icon: "ribbon-outline",
    title: "No test endorsements",
    message: "Each knowledge test and checkride you sign for is listed here with its result.",
  },
};

export default function InstructorRecordScreen() {
  const { pdf } = useServices();
  const { runAction, isRunning } = useAction();
  const record = buildInstructorRecord(useStudentRecordsList());
  const { soloEntries, testEntries } = record;
  const [listName, setListName] = useState(soloEntries.length > 0 ? "soloEntries" : "testEntries");
  const entries = record[listName];

  if (soloEntries.length + testEntries.length === 0) {
    return (
      <Screen title={TITLE}>
        <PageScrollView>
          <MessageView
            title="Nothing to keep yet"
            message="14 CFR 61.189 requires a 3-year record of your solo and test endorsements. Each one you issue is added here."
          />
        </PageScrollView>
      </Screen>
    );
  }

  const listOptions = [
    { value: "soloEntries", label: `Solo ${soloEntries.length}` },
    { value: "testEntries", label: `Tests ${testEntries.length}` },
  ];
  return (
    <Screen title={TITLE}>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ContentColumn style={styles.header}>
            <AppText variant="detail" color="textSecondary">
              Your 3-year record for 14 CFR 61.189. It lists what you signed, including for archived students.
            </AppText>
            <ChipGroup
              label="Endorsements"
              isLabelHidden
              options={listOptions}
              value={listName}
              onChange={setListName}
            />
          </ContentColumn>
        }
        ListEmptyComponent={<MessageView {...EMPTY_VIEWS[listName]} />}
        renderItem={({ item, index }) => (
          <ContentColumn>
            <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
              <RecordEntryRow entry={item} />
            </CardSegment>
          </ContentColumn>
        )}
      />
      <BottomBar>
        <Button
          label="Save PDF"
          icon="share-outline"
          isBusy={isRunning}
          onPress={() => runAction(pdf.shareInstructorRecordPdf)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
