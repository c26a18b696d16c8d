import { StyleSheet, View } from "react-native";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import DateField from "../../../components/DateField";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import TextField from "../../../components/TextField";
import { SPACING } from "../../../constants/theme";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../../constants/wordings";
import { useServices } from "../../../context/ServicesContext";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import useForm from "../../../context/useForm";
import useToday from "../../../context/useToday";
import { describeItemCounts } from "../../../domain/checklist/descriptions";
import { createItemFormSchema, toItemFormValues, toProgressChanges } from "../../../domain/checklist/itemForm";
import { listIncompleteItemsThrough } from "../../../domain/checklist/progress";
import useChecklistActions from "./useChecklistActions";

/** Edits the completion date and note of item, and offers its other actions. */
export default function ItemSheet({ studentRecords, template, item, onClose }) {
  const studentId = studentRecords.student.id;
  const today = useToday();
  const { checklist } = useServices();
  const { completeItemsThrough, openEndorsement } = useChecklistActions(studentId);
  const form = useForm({
    initialValues: toItemFormValues(studentRecords, item),
    validationSchema: createItemFormSchema(today),
    async onSave(values, initialValues) {
      const changes = toProgressChanges(initialValues, values);
      if (Object.keys(changes).length > 0) await checklist.updateItemProgress(studentId, item.id, changes);
      onClose();
    },
  });

  const confirmDiscard = useDiscardConfirmation(form.dirty);

  function closeAndRun(action) {
    confirmDiscard(() => {
      onClose();
      action();
    });
  }

  const wording = BUILT_IN_WORDINGS_BY_CODE[item.endorsementCode];
  const incompleteItems = template ? listIncompleteItemsThrough(studentRecords, template, item.id) : [];
  const actions = [
    wording && {
      title: "Issue endorsement",
      subtitle: wording.title,
      icon: "ribbon-outline",
      onPress: () => openEndorsement(item, template),
    },
    incompleteItems.some(({ id }) => id !== item.id) && {
      title: "Mark everything up to here",
      subtitle: `In course order: ${describeItemCounts(incompleteItems)}`,
      icon: "checkmark-done",
      onPress: () => completeItemsThrough(item),
    },
  ].filter(Boolean);

  return (
    <BottomSheet
      title={item.title}
      isPadded={false}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      <View style={styles.fields}>
        <DateField
          label="Completed on"
          placeholder="Not completed"
          isClearable
          maximumDate={today}
          {...bindValueField(form, "completedAt")}
        />
        <TextField label="Note" multiline {...bindTextField(form, "note")} />
      </View>
      {actions.map(({ title, subtitle, icon, onPress }) => (
        <ListRow
          key={title}
          aria-label={`${title}, ${subtitle}`}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} />}
          trailing={null}
          onPress={() => closeAndRun(onPress)}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
