import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

// The library's Android component reopens the dialog, resetting its selection, whenever a callback prop changes.
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const handleValueChange = useEffectEvent((event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker({ mode, value, minimumDate, maximumDate, colorScheme, accentColor, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

/** On Android, mounting `Component` opens a dialog that reports once. On iOS it is inline and reports each change. */
export const dateTimePicker = Platform.select({
  android: { isDialog: true, Component: DialogPicker },
  ios: { isDialog: false, Component: InlinePicker },
});
