import AppText from "../../../components/AppText";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import useForm from "../../../context/useForm";
import { useTemplate } from "../../../context/useRecords";
import { listItemsToReopen } from "../../../domain/endorsements/checklistItems";
import { VOID_SCHEMA } from "../../../domain/endorsements/voidForm";

const INITIAL_VALUES = { reason: "", shouldReopenItems: true };
const REOPEN_OPTIONS = [
  { value: true, label: "Reopen" },
  { value: false, label: "Keep complete" },
];

/** Confirms voiding endorsement, takes the optional reason, and offers to reopen its checklist items. */
export default function VoidSheet({ endorsement, studentRecords, onClose }) {
  const { endorsements } = useServices();
  const { showSnackbar } = useFeedback();
  const template = useTemplate(studentRecords.student.templateId);
  const items = listItemsToReopen(studentRecords, template, endorsement);

  const form = useForm({
    initialValues: INITIAL_VALUES,
    validationSchema: VOID_SCHEMA,
    async onSave(values) {
      await endorsements.voidEndorsement(endorsement, values);
      onClose();
      showSnackbar({ message: "Endorsement voided" });
    },
  });
  const confirmDiscard = useDiscardConfirmation(form.values.reason !== "");

  return (
    <BottomSheet
      title="Void this endorsement?"
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label="Void endorsement" variant="destructive" isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      <AppText color="textSecondary">
        “{endorsement.title}” stays in the record, marked VOID, and its reminders stop. This can’t be undone. Mark it
        void in the logbook too.
      </AppText>
      <TextField label="Reason (optional)" {...bindTextField(form, "reason")} />
      {items.length > 0 && (
        <ChipGroup
          label={`On the checklist: ${items.map((item) => item.title).join(", ")}`}
          options={REOPEN_OPTIONS}
          {...bindValueField(form, "shouldReopenItems")}
        />
      )}
    </BottomSheet>
  );
}
