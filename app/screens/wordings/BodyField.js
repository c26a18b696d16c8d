import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Chip from "../../../components/Chip";
import TextField from "../../../components/TextField";
import { PLACEHOLDERS } from "../../../constants/placeholders";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { insertToken } from "../../../domain/endorsements/wordingForm";

const COMMON_NAMES = ["studentName", "makeModel", "issueDate", "limitations"];
const MORE_OPTIONS = Object.entries(PLACEHOLDERS)
  .filter(([name]) => !COMMON_NAMES.includes(name))
  .map(([name, { label, isAutomatic }]) => ({
    value: name,
    label,
    subtitle: isAutomatic ? "Filled in for you" : "Asked for when you issue",
  }));

/** The text of a wording, with buttons that insert a placeholder at the cursor. */
export default function BodyField({ value, onChangeText, ...inputProps }) {
  const { showMenu } = useFeedback();
  const selectionRef = useRef(null);
  // Set only between an insertion and the input's next event, because a controlled selection disturbs typing.
  const [requestedSelection, setRequestedSelection] = useState(undefined);

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  function handleChangeText(text) {
    setRequestedSelection(undefined);
    onChangeText(text);
  }

  function insertPlaceholder(name) {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = insertToken(value, selection, name);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setRequestedSelection(selectionRef.current);
    onChangeText(text);
  }

  async function choosePlaceholder() {
    const name = await showMenu({ title: "Insert a placeholder", options: MORE_OPTIONS });
    if (name) insertPlaceholder(name);
  }

  return (
    <>
      <TextField
        {...inputProps}
        label="Wording"
        placeholder="I certify that…"
        multiline
        scrollEnabled={false}
        value={value}
        selection={requestedSelection}
        onChangeText={handleChangeText}
        onSelectionChange={handleSelectionChange}
      />
      <View style={styles.buttons}>
        {COMMON_NAMES.map((name) => (
          <Chip
            key={name}
            role="button"
            icon="add"
            label={PLACEHOLDERS[name].label}
            aria-label={`Insert ${PLACEHOLDERS[name].label}`}
            onPress={() => insertPlaceholder(name)}
          />
        ))}
        <Chip role="button" label="More…" aria-label="More placeholders" onPress={choosePlaceholder} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginTop: -6 },
});
