import { useState } from "react";
import ChipGroup from "../../../components/ChipGroup";
import TextField from "../../../components/TextField";
import { PLACEHOLDERS } from "../../../constants/placeholders";
import { useServices } from "../../../context/ServicesContext";
import { listSuggestions } from "../../../domain/endorsements/suggestions";
import { normalizeScopeValue } from "../../../domain/status/scope";

const KEYBOARD_TYPES = { hourCount: "decimal-pad", wingsPhase: "number-pad" };

/** Returns the autoCapitalize mode that types text like example. */
function getCapitalization(example) {
  if (example === example.toUpperCase()) return "characters";
  return example === example.toLowerCase() ? "none" : "words";
}

/** The input of the placeholder name, with earlier and common values as chips. */
export default function ValueTextField({ name, studentRecords, ...inputProps }) {
  const { store } = useServices();
  const { label, example, emptyText } = PLACEHOLDERS[name];
  const [suggestions] = useState(() => listSuggestions(name, studentRecords, store.listStudentRecords()));
  const scopeValue = normalizeScopeValue(inputProps.value);

  return (
    <>
      <TextField
        {...inputProps}
        label={emptyText ? `${label} (optional)` : label}
        placeholder={`e.g. ${example}`}
        autoCapitalize={getCapitalization(example)}
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPES[name]}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={`Suggestions for ${label.toLowerCase()}`}
          isLabelHidden
          options={suggestions.map((value) => ({ value, label: value }))}
          value={suggestions.find((value) => normalizeScopeValue(value) === scopeValue)}
          onChange={inputProps.onChangeText}
        />
      )}
    </>
  );
}
