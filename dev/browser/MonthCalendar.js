import Ionicons from "@expo/vector-icons/Ionicons";
import { format } from "date-fns/format";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { addDaysToDate, addMonthsToDate, formatDate, toLocalInstant } from "../../domain/dates";

const WEEKDAY_LABELS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const CELL_COUNT = 42;
const MONTH_BUTTONS = [
  { label: "Previous month", icon: "chevron-back", monthCount: -1 },
  { label: "Next month", icon: "chevron-forward", monthCount: 1 },
];

export default function MonthCalendar({ selectedDate, colors, isDateAllowed, onSelect }) {
  const [monthStart, setMonthStart] = useState(`${selectedDate.slice(0, 7)}-01`);
  const firstWeekdayIndex = toLocalInstant(monthStart).getDay();
  const dates = Array.from({ length: CELL_COUNT }, (_, index) => addDaysToDate(monthStart, index - firstWeekdayIndex));

  function renderDay(date) {
    if (date.slice(0, 7) !== monthStart.slice(0, 7)) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={formatDate(date)}
        disabled={!isDateAllowed(date)}
        onPress={() => onSelect(date)}
        style={[styles.cell, !isDateAllowed(date) && styles.disabledCell]}
      >
        <Text
          style={[
            styles.day,
            isSelected ? { color: colors.background, backgroundColor: colors.accent } : { color: colors.text },
          ]}
        >
          {Number(date.slice(8))}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.month, { color: colors.text }]}>{format(toLocalInstant(monthStart), "MMMM yyyy")}</Text>
        {MONTH_BUTTONS.map(({ label, icon, monthCount }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => setMonthStart(addMonthsToDate(monthStart, monthCount))}
            style={styles.cell}
          >
            <Ionicons name={icon} size={22} color={colors.accent} />
          </Pressable>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} style={[styles.weekday, { color: colors.secondaryText }]}>
            {label}
          </Text>
        ))}
        {dates.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: 12, fontSize: 17, fontWeight: "600" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: { width: "14.28%", paddingVertical: 4, textAlign: "center", fontSize: 13 },
  cell: { width: "14.28%", height: 44, alignItems: "center", justifyContent: "center" },
  disabledCell: { opacity: 0.3 },
  day: { width: 38, borderRadius: 19, lineHeight: 38, textAlign: "center", fontSize: 17 },
});
