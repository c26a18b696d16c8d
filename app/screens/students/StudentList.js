import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ChipGroup from "../../../components/ChipGroup";
import ContentColumn from "../../../components/ContentColumn";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { NO_SCROLL_ANCHORING } from "../../../components/scrollAnchoring";
import SearchField from "../../../components/SearchField";
import { SPACING } from "../../../constants/theme";
import useToday from "../../../context/useToday";
import { searchSummaries, sortSummaries } from "../../../domain/students/search";
import AppBanner from "../../common/AppBanner";
import AlertCountButton from "./AlertCountButton";
import EmptyStudentList from "./EmptyStudentList";
import GreetingHeader from "./GreetingHeader";
import RecentlyDeletedButton from "./RecentlyDeletedButton";
import StudentRow from "./StudentRow";

const getSummaryKey = (summary) => summary.student.id;

function groupByFilter(summaries) {
  return {
    active: summaries.filter(({ student }) => student.status !== "archived"),
    archived: summaries.filter(({ student }) => student.status === "archived"),
  };
}

function StudentList({ summaries }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("active");

  const sortedSummaries = useMemo(() => sortSummaries(summaries), [summaries]);
  const matches = useMemo(() => groupByFilter(searchSummaries(sortedSummaries, query)), [sortedSummaries, query]);

  const openStudent = useCallback((studentId) => navigation.navigate("StudentDetail", { studentId }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <StudentRow summary={item} today={today} onPress={openStudent} />,
    [openStudent, today],
  );

  const filterOptions = [
    { value: "active", label: `Active ${matches.active.length}` },
    { value: "archived", label: `Archived ${matches.archived.length}` },
  ];
  const isSearching = query.trim() !== "";
  // A search hides everything above its field, which leaves room for the results above the keyboard.
  const header = (
    <>
      {!isSearching && <GreetingHeader hasStudents />}
      <ContentColumn style={[styles.controls, isSearching && styles.searchingControls]}>
        {!isSearching && <AlertCountButton />}
        {!isSearching && <AppBanner />}
        <SearchField label="Search students" value={query} onChangeText={setQuery} />
        <ChipGroup label="Show" isLabelHidden options={filterOptions} value={filter} onChange={setFilter} />
      </ContentColumn>
    </>
  );

  return (
    <FlashList
      data={matches[filter]}
      keyExtractor={getSummaryKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyStudentList
          filter={filter}
          isSearching={isSearching}
          otherMatchCount={matches[filter === "active" ? "archived" : "active"].length}
          onChangeFilter={setFilter}
        />
      }
      ListFooterComponent={<RecentlyDeletedButton />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

export default memo(StudentList);

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, marginTop: -32, paddingBottom: SPACING.md },
  searchingControls: { marginTop: SPACING.lg },
});
