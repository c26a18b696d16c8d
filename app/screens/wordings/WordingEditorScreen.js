import { useRef, useState } from "react";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import { bindTextField } from "../../../components/formBindings";
import GroupHeading from "../../../components/GroupHeading";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import TextField from "../../../components/TextField";
import { PLACEHOLDERS } from "../../../constants/placeholders";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { useOwnWordings } from "../../../context/useRecords";
import { renderSegments } from "../../../domain/endorsements/text";
import {
  createWordingFormSchema,
  findRegulatoryValidity,
  parseBody,
  toWordingFormValues,
} from "../../../domain/endorsements/wordingForm";
import { findWording } from "../../../domain/endorsements/wordings";
import { pickChangedValues } from "../../../domain/forms";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import FilledText from "../endorsements/FilledText";
import BodyField from "./BodyField";
import ValidityFields from "./ValidityFields";

const EXAMPLE_VALUES = Object.fromEntries(Object.entries(PLACEHOLDERS).map(([name, { example }]) => [name, example]));

/** Edits the own wording params.wordingId, duplicates params.sourceWordingId, or without params creates one. */
export default function WordingEditorScreen({ navigation, route }) {
  const { wordingId, sourceWordingId } = route.params ?? {};
  const { wordings } = useServices();
  const { showSnackbar } = useFeedback();
  const ownWordings = useOwnWordings();
  const bodyRef = useRef(null);
  const [baseWording] = useState(() => findWording(wordingId ?? sourceWordingId, ownWordings));
  const [validationSchema] = useState(() => createWordingFormSchema(baseWording));
  const baseValues = toWordingFormValues(baseWording);
  const isDeleted = Boolean(wordingId) && !findWording(wordingId, ownWordings);

  const form = useForm({
    initialValues: sourceWordingId ? { ...baseValues, title: `${baseValues.title} (copy)` } : baseValues,
    validationSchema,
    onSave: saveWording,
  });
  const allowLeaving = useDiscardGuard(form.dirty && !isDeleted);

  async function saveWording(values, initialValues) {
    if (wordingId) await wordings.updateWording(wordingId, pickChangedValues(initialValues, values));
    else await wordings.addWording(values, baseWording);
    allowLeaving();
    navigation.goBack();
    showSnackbar({ message: "Wording saved" });
  }

  if (isDeleted) return <DeletedRecordScreen recordName="wording" />;
  const body = parseBody(form.values.body);

  return (
    <Screen title={wordingId ? "Edit Wording" : "New Wording"} hasCancel>
      <PageScrollView footer={<Button label="Save wording" isBusy={form.isSaving} onPress={form.saveForm} />}>
        <TextField label="Title" placeholder="e.g. Club checkout" nextRef={bodyRef} {...bindTextField(form, "title")} />
        <BodyField ref={bodyRef} {...bindTextField(form, "body")} />
        <ValidityFields form={form} regulatoryValidity={findRegulatoryValidity(baseWording)} />
        {body !== "" && (
          <>
            <GroupHeading title="Preview" detail="With example values" />
            <Card>
              <FilledText segments={renderSegments(body, EXAMPLE_VALUES)} />
            </Card>
          </>
        )}
      </PageScrollView>
    </Screen>
  );
}
