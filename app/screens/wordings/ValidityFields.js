import Banner from "../../../components/Banner";
import ChipGroup from "../../../components/ChipGroup";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { PLACEHOLDERS } from "../../../constants/placeholders";
import { formatPeriod } from "../../../domain/endorsements/labels";
import { VALIDITY_KIND_LABELS } from "../../../domain/endorsements/wordingForm";
import { toOptions } from "../../../domain/forms";

const KIND_OPTIONS = toOptions(VALIDITY_KIND_LABELS);

function describePeriodRule(validityKind, regulatoryValidity) {
  const anchorLabel = PLACEHOLDERS[regulatoryValidity?.anchorField ?? "issueDate"].label.toLowerCase();
  const sentences = [
    `Counts from the ${anchorLabel}${validityKind === "calendarMonths" ? ", through the end of the last month" : ""}.`,
    regulatoryValidity && `The regulation allows up to ${formatPeriod(regulatoryValidity)}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

/** regulatoryValidity is the limit on a copy of a built-in, whose kind cannot be changed; otherwise null. */
export default function ValidityFields({ form, regulatoryValidity }) {
  const { validityKind } = form.values;
  const kindLabel = VALIDITY_KIND_LABELS[validityKind];

  if (!kindLabel) {
    const anchorLabel = PLACEHOLDERS[regulatoryValidity.anchorField].label;
    return (
      <Banner
        tone="primary"
        icon="hourglass-outline"
        message={`Valid through the date you enter as “${anchorLabel}”.`}
      />
    );
  }
  return (
    <>
      {!regulatoryValidity && (
        <ChipGroup label="Valid for" options={KIND_OPTIONS} {...bindValueField(form, "validityKind")} />
      )}
      {validityKind !== "none" && (
        <TextField
          label={`Number of ${kindLabel.toLowerCase()}`}
          keyboardType="number-pad"
          hint={describePeriodRule(validityKind, regulatoryValidity)}
          {...bindTextField(form, "periodCount")}
        />
      )}
    </>
  );
}
