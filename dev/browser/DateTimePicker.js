import { format } from "date-fns/format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isValidDate, toLocalDate, toLocalInstant } from "../../domain/dates";
import MonthCalendar from "./MonthCalendar";
import { SYSTEM_COLORS } from "./systemColors";

const INPUT_STYLE = { padding: 12, border: 0, borderRadius: 8, font: "17px system-ui, sans-serif" };

/** An inline picker, as on iOS: the browser's own input, with a month calendar for dates. */
export default function DateTimePicker({ mode, value, minimumDate, maximumDate, colorScheme, accentColor, onChange }) {
  const colors = { ...SYSTEM_COLORS[colorScheme], accent: accentColor };
  const selectedDate = toLocalDate(value);
  const [inputText, setInputText] = useState(mode === "date" ? selectedDate : format(value, "HH:mm"));

  function isDateAllowed(date) {
    return (!minimumDate || date >= toLocalDate(minimumDate)) && (!maximumDate || date <= toLocalDate(maximumDate));
  }

  function selectDate(date) {
    setInputText(date);
    if (isValidDate(date) && isDateAllowed(date)) onChange(toLocalInstant(date, value.getHours(), value.getMinutes()));
  }

  function selectTime(time) {
    setInputText(time);
    if (time) onChange(toLocalInstant(selectedDate, ...time.split(":").map(Number)));
  }

  return (
    <View style={styles.picker}>
      <input
        type={mode}
        aria-label={mode === "date" ? "Type a date" : "Type a time"}
        value={inputText}
        onChange={({ target }) => (mode === "date" ? selectDate(target.value) : selectTime(target.value))}
        style={{ ...INPUT_STYLE, colorScheme, color: colors.text, background: colors.fill }}
      />
      {mode === "date" && (
        <MonthCalendar
          key={selectedDate.slice(0, 7)}
          selectedDate={selectedDate}
          colors={colors}
          isDateAllowed={isDateAllowed}
          onSelect={selectDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center", width: "100%", maxWidth: 360, gap: 4 },
});
