import { dequal } from "dequal/lite";
import { useState } from "react";
import Banner from "../../../components/Banner";
import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import FieldFrame from "../../../components/FieldFrame";
import FieldRow from "../../../components/FieldRow";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import GroupHeading from "../../../components/GroupHeading";
import Screen from "../../../components/Screen";
import TextField from "../../../components/TextField";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { useStudentRecordsList, useTemplate } from "../../../context/useRecords";
import { toOptions } from "../../../domain/forms";
import { countTemplateStudents } from "../../../domain/templates/templateChoice";
import {
  createTemplateDraft,
  EMPTY_DRAFT,
  findItemCountError,
  TEMPLATE_SCHEMA,
} from "../../../domain/templates/templateDraft";
import { formatCount } from "../../../domain/text";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import PasteListSheet from "./PasteListSheet";
import TemplateItemList from "./TemplateItemList";
import TemplateItemSheet from "./TemplateItemSheet";
import useDraftItems from "./useDraftItems";
import useTemplateActions from "./useTemplateActions";

const PATH_OPTIONS = toOptions(TRAINING_PATH_LABELS);

function createInitialDraft({ store, templates }, { templateId, copiedTemplateId }) {
  const template = store.getTemplate(templateId ?? copiedTemplateId);
  if (!template) return EMPTY_DRAFT;
  return templateId ? createTemplateDraft(template) : templates.createDraftCopy(template);
}

/** Route params: templateId to edit an own template, copiedTemplateId to start from a copy, or neither. */
export default function TemplateEditorScreen({ navigation, route: { params = {} } }) {
  const services = useServices();
  const { showMenu } = useFeedback();
  const template = useTemplate(params.templateId);
  const studentCount = countTemplateStudents(useStudentRecordsList(), template?.id);
  const [initialDraft] = useState(() => createInitialDraft(services, params));
  const { items, actions } = useDraftItems(initialDraft.items);
  const { saveDraft, confirmDelete, isLeaving } = useTemplateActions({ template, studentCount, initialDraft });
  const [editedItem, setEditedItem] = useState(null);
  const [isPasting, setIsPasting] = useState(false);

  const itemCountError = findItemCountError(items.length);
  const form = useForm({
    initialValues: { name: initialDraft.name, pathType: initialDraft.pathType },
    validationSchema: TEMPLATE_SCHEMA,
    validate: () => (itemCountError ? { items: itemCountError } : {}),
    onSave: handleSave,
  });
  const isDirty = form.dirty || !dequal(items, initialDraft.items);
  const allowLeaving = useDiscardGuard(isDirty && !isLeaving);
  const isDeleted = Boolean(params.templateId) && !template && !isLeaving;

  async function handleSave(values) {
    if (isDirty || !template) await saveDraft({ ...initialDraft, ...values, items });
    allowLeaving();
    navigation.goBack();
  }

  function addItem() {
    const { kind, category } = items.at(-1) ?? {};
    if (actions.checkCapacity()) setEditedItem(services.templates.createDraftItem({ kind, category }));
  }

  function openMenu() {
    const openCopy = () => navigation.replace("TemplateEditor", { copiedTemplateId: template.id });
    const options = [
      { label: "Add item", icon: "add", onPress: addItem },
      { label: "Paste a list", icon: "list-outline", onPress: () => setIsPasting(true) },
      template && { label: "Duplicate template", icon: "copy-outline", onPress: openCopy },
      template && { label: "Delete template", icon: "trash-outline", isDestructive: true, onPress: confirmDelete },
    ];
    showMenu({ title: "Template", options: options.filter(Boolean) });
  }

  if (isDeleted && !isDirty) return <DeletedRecordScreen recordName="template" />;

  const header = (
    <>
      {isDeleted && <Banner message="This template was deleted on another device. Save keeps it as a new one." />}
      <TextField label="Name" autoCapitalize="words" {...bindTextField(form, "name")} />
      <ChipGroup label="Training path" isLabelHidden options={PATH_OPTIONS} {...bindValueField(form, "pathType")} />
      <GroupHeading
        title={items.length > 0 ? formatCount(items.length, "item") : "No items yet"}
        detail={studentCount > 0 && `Used by ${formatCount(studentCount, "student")}`}
      />
    </>
  );
  const footer = (
    <FieldFrame
      error={form.submitCount > 0 ? itemCountError : undefined}
      hint={items.length > 0 ? "Hold an item and drag to reorder." : "Add items one by one, or paste a whole syllabus."}
    >
      <FieldRow>
        <Button label="Add item" icon="add" variant="tinted" onPress={addItem} />
        <Button label="Paste a list" icon="list-outline" variant="tinted" onPress={() => setIsPasting(true)} />
      </FieldRow>
    </FieldFrame>
  );

  return (
    <Screen
      title={params.templateId ? "Edit Template" : "New Template"}
      hasCancel
      actions={[{ icon: "ellipsis-horizontal", label: "More options", onPress: openMenu }]}
    >
      <TemplateItemList items={items} actions={actions} header={header} footer={footer} onEdit={setEditedItem} />
      <BottomBar>
        <Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />
      </BottomBar>
      {editedItem && (
        <TemplateItemSheet
          item={editedItem}
          onSave={actions.saveItem}
          onRemove={actions.removeItemWithUndo}
          onClose={() => setEditedItem(null)}
        />
      )}
      {isPasting && (
        <PasteListSheet itemCount={items.length} onAdd={actions.addPastedItems} onClose={() => setIsPasting(false)} />
      )}
    </Screen>
  );
}
