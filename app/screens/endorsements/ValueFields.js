import { createRef, useState } from "react";
import Banner from "../../../components/Banner";
import DateField from "../../../components/DateField";
import FieldRow from "../../../components/FieldRow";
import { PLACEHOLDERS } from "../../../constants/placeholders";
import { formatShortDate } from "../../../domain/dates";
import { changeIssueDate } from "../../../domain/endorsements/draft";
import { PAST_DATE_FIELDS } from "../../../domain/endorsements/fields";
import ValueTextField from "./ValueTextField";

const isDateField = (name) => PLACEHOLDERS[name].inputType === "date";
const isOptionalField = (name) => Boolean(PLACEHOLDERS[name].emptyText);

/** The values that a draft's wordings share: required text, then dates, then optional text. */
export default function ValueFields({ form, evaluation, errors, context }) {
  const { fieldNames, values, issuedAt } = evaluation;
  const [inputRefs] = useState(() => Object.fromEntries(Object.keys(PLACEHOLDERS).map((name) => [name, createRef()])));
  const requiredNames = fieldNames.filter((name) => !isDateField(name) && !isOptionalField(name));
  const optionalNames = fieldNames.filter(isOptionalField);
  const textNames = [...requiredNames, ...optionalNames];

  // An empty field is not an error until the instructor tries to issue.
  const getError = (name) => (values[name] || form.submitCount > 0 ? errors[`values.${name}`] : undefined);

  const renderTextField = (name) => (
    <ValueTextField
      key={name}
      ref={inputRefs[name]}
      nextRef={inputRefs[textNames[textNames.indexOf(name) + 1]]}
      name={name}
      studentRecords={context.studentRecords}
      value={form.values.values[name] ?? values[name]}
      error={getError(name)}
      onChangeText={(text) => form.setFieldValue(`values.${name}`, text)}
    />
  );

  return (
    <>
      {requiredNames.map(renderTextField)}
      <FieldRow minWidth={150}>
        <DateField
          label="Issue date"
          value={issuedAt}
          onChange={(date) => form.setValues(changeIssueDate(form.values, date))}
        />
        {fieldNames.filter(isDateField).map((name) => (
          <DateField
            key={name}
            label={PLACEHOLDERS[name].label}
            value={values[name]}
            {...(PAST_DATE_FIELDS.includes(name) ? { maximumDate: issuedAt } : { minimumDate: issuedAt })}
            error={getError(name)}
            onChange={(date) => form.setFieldValue(`values.${name}`, date)}
          />
        ))}
      </FieldRow>
      {issuedAt > context.today && (
        <Banner
          tone="primary"
          icon="calendar"
          message={`Starts ${formatShortDate(issuedAt, context.today)}. Until then it isn’t current and replaces nothing.`}
        />
      )}
      {optionalNames.map(renderTextField)}
    </>
  );
}
