import { StyleSheet } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import CardList from "../../components/CardList";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import GroupHeading from "../../components/GroupHeading";
import IconTile from "../../components/IconTile";
import ListRow from "../../components/ListRow";
import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import { TRAINING_PATH_LABELS } from "../../constants/labels";
import { BUILT_IN_TEMPLATES } from "../../constants/templates";
import { SPACING } from "../../constants/theme";
import { useOwnTemplates, useStudentRecordsList } from "../../context/useRecords";
import { countTemplateStudents, sortTemplates } from "../../domain/templates/templateChoice";
import { formatCount, joinDetails } from "../../domain/text";
import AppBanner from "../common/AppBanner";

export default function TemplatesTab({ navigation }) {
  const ownTemplates = sortTemplates(useOwnTemplates());
  const allStudentRecords = useStudentRecordsList();
  const openNewTemplate = () => navigation.navigate("TemplateEditor");

  function renderTemplateRow({ id, name, pathType, items, builtIn }) {
    const studentCount = countTemplateStudents(allStudentRecords, id);
    const subtitle = joinDetails(
      TRAINING_PATH_LABELS[pathType],
      formatCount(items.length, "item"),
      studentCount > 0 && formatCount(studentCount, "student").replace(" ", "\u00a0"),
    );
    return (
      <ListRow
        key={id}
        aria-label={`${name}, ${subtitle}`}
        title={name}
        subtitle={subtitle}
        leading={<IconTile icon={builtIn ? "clipboard-outline" : "create-outline"} />}
        onPress={() => navigation.navigate(builtIn ? "BuiltInTemplate" : "TemplateEditor", { templateId: id })}
      />
    );
  }

  return (
    <>
      <PageScrollView header={<SkyHeader title="Templates" subtitle="Checklists for your students" />}>
        <AppBanner />
        <GroupHeading title="Your templates" />
        {ownTemplates.length > 0 ? (
          <CardList>{ownTemplates.map(renderTemplateRow)}</CardList>
        ) : (
          <Card isPadded={false}>
            <ListRow
              title="Teach from your own syllabus"
              subtitle="Build or paste it once, then assign it to any student."
              leading={<IconTile icon="create-outline" />}
            />
            <Button label="Create template" icon="add" onPress={openNewTemplate} style={styles.createButton} />
          </Card>
        )}
        <GroupHeading title="Built in" detail="Duplicate one to edit it" />
        <CardList style={ownTemplates.length > 0 && styles.aboveFloatingButton}>
          {BUILT_IN_TEMPLATES.map(renderTemplateRow)}
        </CardList>
      </PageScrollView>
      {ownTemplates.length > 0 && <FloatingButton label="Create template" onPress={openNewTemplate} />}
    </>
  );
}

const styles = StyleSheet.create({
  createButton: { margin: SPACING.lg, marginTop: SPACING.xs },
  aboveFloatingButton: { marginBottom: FLOATING_BUTTON_CLEARANCE - SPACING.xl },
});
