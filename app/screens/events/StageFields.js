import ChipGroup from "../../../components/ChipGroup";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { listGateItems } from "../../../domain/checklist/stageGates";

/** Ties a stage check to one of the gates of template. A check that belongs to no gate takes a typed stage number. */
export default function StageFields({ form, template }) {
  const gateItems = listGateItems(template);
  const selectedGate = gateItems.find((item) => item.id === form.values.gateItemId);
  const options = gateItems.map((item, index) => ({ value: item.id, label: `Stage ${index + 1}` }));

  const { gateItemId: initialGateItemId, stage: initialStage } = form.initialValues;
  if (initialGateItemId && !gateItems.some((item) => item.id === initialGateItemId)) {
    options.push({ value: initialGateItemId, label: `Earlier stage ${initialStage}` });
  }

  return (
    <>
      {options.length > 0 && (
        <ChipGroup
          label="Stage"
          options={[...options, { value: null, label: "Other" }]}
          hint={
            selectedGate ? `A pass marks “${selectedGate.title}” complete.` : "Does not clear a gate on this checklist."
          }
          {...bindValueField(form, "gateItemId")}
        />
      )}
      {form.values.gateItemId === null && (
        <TextField label="Stage number (optional)" inputMode="numeric" {...bindTextField(form, "stage")} />
      )}
    </>
  );
}
