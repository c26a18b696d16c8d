import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardSegment from "../../../components/CardSegment";
import ContentColumn from "../../../components/ContentColumn";
import GroupHeading from "../../../components/GroupHeading";
import Screen from "../../../components/Screen";
import StatusChip from "../../../components/StatusChip";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { useStudentRecordsList, useTemplate } from "../../../context/useRecords";
import { countTemplateStudents } from "../../../domain/templates/templateChoice";
import { formatCount } from "../../../domain/text";
import TemplateItemLabel from "./TemplateItemLabel";

const getItemKey = (item) => item.id;

/** The read-only view of the built-in template route.params.templateId. */
export default function BuiltInTemplateScreen({ navigation, route }) {
  const { id, name, description, pathType, items } = useTemplate(route.params.templateId);
  const studentCount = countTemplateStudents(useStudentRecordsList(), id);

  const header = (
    <ContentColumn style={styles.header}>
      <Card style={styles.summary}>
        <AppText role="heading" aria-level={2} variant="title">
          {name}
        </AppText>
        <View style={styles.chips}>
          <StatusChip tone="primary" label={TRAINING_PATH_LABELS[pathType]} />
          <StatusChip icon="lock-closed" label="Built in" />
        </View>
        <AppText>{description}</AppText>
        <AppText variant="detail" color="textSecondary">
          Read-only. Duplicate it to make changes.
        </AppText>
      </Card>
      <GroupHeading
        title={formatCount(items.length, "item")}
        detail={studentCount > 0 && `Used by ${formatCount(studentCount, "student")}`}
      />
    </ContentColumn>
  );

  function renderItem({ item, index }) {
    return (
      <ContentColumn>
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <View accessible style={styles.item}>
            <TemplateItemLabel item={item} index={index} />
          </View>
        </CardSegment>
      </ContentColumn>
    );
  }

  return (
    <Screen title="Template">
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={header}
        // No row is focusable, so a keyboard scrolls the list through its own focus.
        tabIndex={0}
        contentContainerStyle={styles.listContent}
      />
      <BottomBar>
        <Button
          label="Duplicate"
          icon="copy-outline"
          onPress={() => navigation.replace("TemplateEditor", { copiedTemplateId: id })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  summary: { gap: SPACING.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  item: { paddingRight: SPACING.lg },
});
