import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { useTemplate } from "../../../context/useRecords";
import useToday from "../../../context/useToday";
import {
  createDefaultEvent,
  createEventFormSchema,
  toEventChanges,
  toEventFields,
  toEventFormValues,
} from "../../../domain/events/eventForm";
import { getEventTitle } from "../../../domain/events/events";
import EventFields from "./EventFields";
import EventStudentCard from "./EventStudentCard";
import useStatusOffer from "./useStatusOffer";

/** Edits event, or without one creates an event that starts with initialFields. */
export default function EventEditor({ studentRecords, event, initialFields }) {
  const { student } = studentRecords;
  const navigation = useNavigation();
  const { events, calendar } = useServices();
  const { showSnackbar } = useFeedback();
  const { runAction } = useAction();
  const offerStatus = useStatusOffer(student);
  const template = useTemplate(student.templateId);
  const today = useToday();

  const form = useForm({
    initialValues: toEventFormValues(
      event ?? { ...createDefaultEvent(studentRecords, template, calendar.getNow()), ...initialFields },
    ),
    validationSchema: createEventFormSchema(today),
    onSave: saveEvent,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  function closeEditor() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveEvent(values, initialValues) {
    const savedEvent = event
      ? await events.updateEvent(student.id, event.id, toEventChanges(initialValues, values, template))
      : await events.addEvent(student.id, toEventFields(values, template));
    closeEditor();
    showSnackbar({ message: `${getEventTitle(savedEvent)} saved` });
    // Not awaited, so that a failure in the offer cannot make the retry save the event twice.
    offerStatus(event, savedEvent);
  }

  async function deleteEvent() {
    // Closing first keeps this screen from reporting that another device deleted the event.
    closeEditor();
    await events.deleteEvent(student.id, event.id);
    const restoreEvent = () => runAction(() => events.addEvent(student.id, event));
    showSnackbar({ message: `${getEventTitle(event)} deleted`, action: { label: "Undo", onPress: restoreEvent } });
  }

  return (
    <Screen title={event ? "Edit Event" : "New Event"} hasCancel>
      <PageScrollView footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}>
        <EventStudentCard student={student} template={template} />
        <EventFields form={form} template={template} />
        {event && <Button label="Delete event" variant="destructiveText" onPress={() => runAction(deleteEvent)} />}
      </PageScrollView>
    </Screen>
  );
}
