import { useContext, useState } from "react";
import { DateTimePickerContext } from "../context/DateTimePickerContext";
import { useTheme } from "../context/ThemeContext";
import BottomSheet from "./BottomSheet";
import Button from "./Button";

/** Shows the platform's date or time picker while mounted: its own dialog where it has one, otherwise in a sheet. */
export default function DateTimePrompt({ title, initialValue, onConfirm, onDismiss, ...rangeProps }) {
  const { isDialog, Component: Picker } = useContext(DateTimePickerContext);
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { ...rangeProps, value, colorScheme, accentColor: colors.primary, onDismiss };

  if (isDialog) return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <BottomSheet title={title} onClose={onDismiss} footer={<Button label="Done" onPress={() => onConfirm(value)} />}>
      <Picker {...pickerProps} onChange={setValue} />
    </BottomSheet>
  );
}
