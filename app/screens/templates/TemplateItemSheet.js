import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import CheckboxRow from "../../../components/CheckboxRow";
import { bindTextField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import useForm from "../../../context/useForm";
import { TEMPLATE_ITEM_SCHEMA } from "../../../domain/templates/templateDraft";
import { normalizeLine } from "../../../domain/text";
import ItemTypeFields from "./ItemTypeFields";

/** Edits a draft item. An item without a title is new. */
export default function TemplateItemSheet({ item, onSave, onRemove, onClose }) {
  const isNew = item.title === "";
  const form = useForm({
    initialValues: item,
    validationSchema: TEMPLATE_ITEM_SCHEMA,
    onSave(values) {
      onSave({ ...values, title: normalizeLine(values.title) });
      onClose();
    },
  });
  const confirmDiscard = useDiscardConfirmation(form.dirty);

  function handleRemove() {
    onRemove(item);
    onClose();
  }

  return (
    <BottomSheet
      title={isNew ? "New item" : "Edit item"}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={isNew ? "Add to template" : "Done"} onPress={form.saveForm} />}
    >
      <TextField
        label="Title"
        hint={item.reference && `Reference: ${item.reference}`}
        autoFocus={isNew}
        onSubmitEditing={form.saveForm}
        {...bindTextField(form, "title")}
      />
      <ItemTypeFields form={form} />
      <CheckboxRow
        label="Stage gate"
        hint="The student needs a stage check once everything before this item is done."
        isChecked={form.values.stageGate}
        onChange={(isChecked) => form.setFieldValue("stageGate", isChecked)}
      />
      {!isNew && <Button label="Remove item" icon="trash-outline" variant="destructiveText" onPress={handleRemove} />}
    </BottomSheet>
  );
}
