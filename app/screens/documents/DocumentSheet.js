import { useState } from "react";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import DateField from "../../../components/DateField";
import { bindValueField } from "../../../components/formBindings";
import { DOCUMENT_TYPE_LABELS } from "../../../constants/labels";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import useForm from "../../../context/useForm";
import useToday from "../../../context/useToday";
import {
  changeDocumentType,
  createDocumentFormSchema,
  toDocumentFormValues,
} from "../../../domain/documents/documentForm";
import { pickChangedValues, toOptions } from "../../../domain/forms";
import DocumentPhotoField from "./DocumentPhotoField";
import MedicalExamFields from "./MedicalExamFields";

const TYPE_OPTIONS = toOptions(DOCUMENT_TYPE_LABELS);
const CERTIFICATE_HINT = "Only a temporary certificate has a date.";

/** Adds a document, or edits document. draftValues are unsaved form values to resume with. */
export default function DocumentSheet({ studentId, document, initialType = "medical", draftValues, onClose }) {
  const { documents } = useServices();
  const { showSnackbar } = useFeedback();
  const today = useToday();
  const [savedValues] = useState(() => toDocumentFormValues(document ?? { type: initialType }));
  const form = useForm({
    initialValues: { ...savedValues, ...draftValues },
    validationSchema: () => createDocumentFormSchema(today),
    async onSave(values) {
      if (document) await documents.updateDocument(document, pickChangedValues(savedValues, values));
      else await documents.addDocument(studentId, values);
      onClose();
      showSnackbar({ message: "Document saved" });
    },
  });
  const { type } = form.values;
  const changedValues = pickChangedValues(savedValues, form.values);
  const confirmDiscard = useDiscardConfirmation(Object.keys(changedValues).length > 0);

  function requestClose() {
    if (!form.isSaving) confirmDiscard(onClose);
  }

  return (
    <BottomSheet
      title={document ? "Edit document" : "Add document"}
      onClose={requestClose}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      <ChipGroup
        label="Type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(nextType) => form.setValues(changeDocumentType(form.values, nextType))}
      />
      <DocumentPhotoField
        form={form}
        target={{ kind: "document", studentId, documentId: document?.id, values: changedValues }}
      />
      <DateField
        label="Valid through"
        placeholder={type === "medical" ? "Choose a date" : "No expiry"}
        hint={type === "studentPilotCert" && CERTIFICATE_HINT}
        isClearable
        {...bindValueField(form, "expiresAt")}
      />
      {type === "medical" && <MedicalExamFields form={form} today={today} />}
    </BottomSheet>
  );
}
