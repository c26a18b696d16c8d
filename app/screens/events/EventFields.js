import ChipGroup from "../../../components/ChipGroup";
import DateField from "../../../components/DateField";
import FieldRow from "../../../components/FieldRow";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import SelectField from "../../../components/SelectField";
import TextField from "../../../components/TextField";
import TimeField from "../../../components/TimeField";
import { EVENT_RESULT_LABELS, EVENT_TYPE_LABELS } from "../../../constants/labels";
import { RATINGS, RATINGS_BY_ID } from "../../../constants/ratings";
import { useFeedback } from "../../../context/FeedbackContext";
import { listEventResults } from "../../../domain/events/events";
import { toOptions } from "../../../domain/forms";
import ExaminerField from "./ExaminerField";
import StageFields from "./StageFields";

const RATING_LABEL = "Certificate or rating";
const RESULT_HINTS = {
  fail: "Add the next attempt as a new event.",
  discontinued: "Add the continuation as a new event.",
};

export default function EventFields({ form, template }) {
  const { showMenu } = useFeedback();
  const { type, result } = form.values;
  const ratingField = bindValueField(form, "rating");
  const resultOptions = listEventResults(type).map((value) => ({ value, label: EVENT_RESULT_LABELS[value] }));

  function changeType(nextType) {
    const nextResult = listEventResults(nextType).includes(result) ? result : "pending";
    form.setValues({ ...form.values, type: nextType, result: nextResult });
  }

  function chooseRating() {
    const options = RATINGS.map(({ id, label }) => ({ label, onPress: () => ratingField.onChange(id) }));
    showMenu({ title: RATING_LABEL, options });
  }

  return (
    <>
      <ChipGroup label="Type" options={toOptions(EVENT_TYPE_LABELS)} value={type} onChange={changeType} />
      {type === "stageCheck" ? (
        <StageFields form={form} template={template} />
      ) : (
        <SelectField
          label={RATING_LABEL}
          valueText={RATINGS_BY_ID[ratingField.value]?.label}
          error={ratingField.error}
          onPress={chooseRating}
        />
      )}
      <FieldRow minWidth={150}>
        <DateField label="Date" {...bindValueField(form, "date")} />
        <TimeField label="Time" {...bindValueField(form, "time")} />
      </FieldRow>
      <ExaminerField eventType={type} {...bindTextField(form, "examiner")} />
      <ChipGroup
        label="Result"
        options={resultOptions}
        hint={RESULT_HINTS[result]}
        {...bindValueField(form, "result")}
      />
      {type === "knowledgeTest" && (
        <TextField
          label="Score (optional)"
          placeholder="0 to 100"
          inputMode="numeric"
          {...bindTextField(form, "score")}
        />
      )}
      <TextField label="Notes" multiline {...bindTextField(form, "notes")} />
    </>
  );
}
