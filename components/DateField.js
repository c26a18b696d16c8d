import { useState } from "react";
import useToday from "../context/useToday";
import { formatDate, toLocalDate, toLocalInstant } from "../domain/dates";
import DateTimePrompt from "./DateTimePrompt";
import SelectField from "./SelectField";

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** value, minimumDate and maximumDate are YYYY-MM-DD. When isClearable, the user can set value back to null. */
export default function DateField({ value, onChange, minimumDate, maximumDate, isClearable, ...fieldProps }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(instant) {
    setIsOpen(false);
    onChange(toLocalDate(instant));
  }

  return (
    <>
      <SelectField
        placeholder="Choose a date"
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value)}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePrompt
          title={fieldProps.label}
          mode="date"
          initialValue={toLocalInstant(clampDate(value || today, minimumDate, maximumDate))}
          minimumDate={minimumDate ? toLocalInstant(minimumDate, 0) : undefined}
          maximumDate={maximumDate ? toLocalInstant(maximumDate, 23, 59) : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
