import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardSegment from "../../../components/CardSegment";
import ChipGroup from "../../../components/ChipGroup";
import ContentColumn from "../../../components/ContentColumn";
import ListRow from "../../../components/ListRow";
import MessageView from "../../../components/MessageView";
import { NO_SCROLL_ANCHORING } from "../../../components/scrollAnchoring";
import SearchField from "../../../components/SearchField";
import useAnnouncement from "../../../components/useAnnouncement";
import { SPACING } from "../../../constants/theme";
import { BUILT_IN_WORDINGS, WORDING_CATEGORIES } from "../../../constants/wordings";
import { useOwnWordings } from "../../../context/useRecords";
import { describeWording } from "../../../domain/endorsements/labels";
import { searchWordings } from "../../../domain/endorsements/searchWordings";
import { sortByTitle } from "../../../domain/endorsements/wordings";
import { formatCount } from "../../../domain/text";

const OWN_CATEGORY = { value: "own", label: "Mine" };
/** "Mine" is the last chip that a phone shows without scrolling. */
const CATEGORIES_WITH_OWN = [...WORDING_CATEGORIES.slice(0, 3), OWN_CATEGORY, ...WORDING_CATEGORIES.slice(3)];

const WordingRow = memo(function WordingRow({ wording, isFirst, isLast, onSelect }) {
  return (
    <ContentColumn>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow title={wording.title} subtitle={describeWording(wording)} onPress={() => onSelect(wording)} />
      </CardSegment>
    </ContentColumn>
  );
});

function listCategoryWordings(category, ownWordings) {
  if (category === OWN_CATEGORY.value) return sortByTitle(ownWordings);
  return BUILT_IN_WORDINGS.filter((wording) => wording.wordingCategory === category);
}

function ListFooter({ isOwnCategory, isEmpty }) {
  const navigation = useNavigation();
  if (isOwnCategory) {
    const label = isEmpty ? "Write your own wording" : "Manage your wordings";
    return (
      <Button label={label} icon="create-outline" variant="tinted" onPress={() => navigation.navigate("WordingList")} />
    );
  }
  if (isEmpty) {
    return (
      <MessageView
        icon="search"
        title="No wordings found"
        message="Try a word like solo, a section like 61.87, or a number like A.6."
      />
    );
  }
  return (
    <AppText variant="detail" color="textSecondary" isCentered>
      A-numbers refer to the samples in AC 61-65K. The text is Shirttail’s, not the FAA’s.
    </AppText>
  );
}

/** Lists wordings by category or by search. children appear above the categories until a search starts. */
export default function WordingBrowser({ hasOwnWordings = false, onSelect, children }) {
  const insets = useSafeAreaInsets();
  const ownWordings = useOwnWordings();
  const listRef = useRef(null);
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(WORDING_CATEGORIES[0].value);
  const isSearching = query.trim() !== "";
  const wordings = isSearching
    ? searchWordings(hasOwnWordings ? [...ownWordings, ...BUILT_IN_WORDINGS] : BUILT_IN_WORDINGS, query)
    : listCategoryWordings(category, ownWordings);
  useAnnouncement(isSearching && `${formatCount(wordings.length, "wording")} found`);

  function handleQueryChange(text) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <ContentColumn style={styles.search}>
        <SearchField label="Title, regulation or A-number" value={query} onChangeText={handleQueryChange} />
      </ContentColumn>
      <FlashList
        ref={listRef}
        data={wordings}
        keyExtractor={(wording) => wording.id}
        renderItem={({ item, index }) => (
          <WordingRow wording={item} isFirst={index === 0} isLast={index === wordings.length - 1} onSelect={onSelect} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <ContentColumn style={styles.header}>
            {!isSearching && children}
            {!isSearching && (
              <ChipGroup
                label="Category"
                isLabelHidden
                isScrollable
                options={hasOwnWordings ? CATEGORIES_WITH_OWN : WORDING_CATEGORIES}
                value={category}
                onChange={setCategory}
                style={styles.categories}
              />
            )}
          </ContentColumn>
        }
        ListFooterComponent={
          <ContentColumn style={styles.footer}>
            <ListFooter
              isOwnCategory={!isSearching && category === OWN_CATEGORY.value}
              isEmpty={wordings.length === 0}
            />
          </ContentColumn>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: 6 },
  categories: { marginBottom: SPACING.md },
  footer: { paddingVertical: SPACING.lg },
});
