import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import { bindTextField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { useServices } from "../../../context/ServicesContext";
import useForm from "../../../context/useForm";
import { LEAD_DAY_SCHEMA, parseLeadDayCount } from "../../../domain/reminders/leadDays";

/** Adds a lead day that is not among the suggested ones. */
export default function LeadDaySheet({ onClose }) {
  const { reminders } = useServices();
  const form = useForm({
    initialValues: { dayCount: "" },
    validationSchema: LEAD_DAY_SCHEMA,
    async onSave({ dayCount }) {
      await reminders.setLeadDay(parseLeadDayCount(dayCount), true);
      onClose();
    },
  });
  return (
    <BottomSheet
      title="Another reminder"
      onClose={onClose}
      footer={<Button label="Add reminder" isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      <TextField
        {...bindTextField(form, "dayCount")}
        label="Days before the last valid day"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.saveForm}
      />
    </BottomSheet>
  );
}
