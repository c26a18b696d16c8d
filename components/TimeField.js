import { format } from "date-fns/format";
import { useState } from "react";
import { formatTime, toLocalInstant } from "../domain/dates";
import DateTimePrompt from "./DateTimePrompt";
import SelectField from "./SelectField";

/** The picker needs a whole Date. This day has no daylight saving change, so every time exists on it. */
const REFERENCE_DATE = "2025-01-15";

/** value is a local time of day, HH:mm. */
export default function TimeField({ value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(":").map(Number);
  const instant = toLocalInstant(REFERENCE_DATE, hour, minute);

  function handleConfirm(chosenInstant) {
    setIsOpen(false);
    onChange(format(chosenInstant, "HH:mm"));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="time-outline"
        valueText={formatTime(instant)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          title={fieldProps.label}
          mode="time"
          initialValue={instant}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
