import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import { bindTextField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useDiscardConfirmation from "../../../context/useDiscardConfirmation";
import useForm from "../../../context/useForm";
import { parseList } from "../../../domain/templates/parseList";
import { findPasteError } from "../../../domain/templates/templateDraft";
import { formatCount } from "../../../domain/text";
import ItemTypeFields from "./ItemTypeFields";

const INITIAL_VALUES = { text: "", kind: "lesson", category: "flight" };
const PREVIEW_TITLE_COUNT = 3;

/** Calls onAdd with { title, kind, category } for each pasted line. itemCount is the template's current count. */
export default function PasteListSheet({ itemCount, onAdd, onClose }) {
  const { colors } = useTheme();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate({ text }) {
      const error = findPasteError(parseList(text), itemCount);
      return error ? { text: error } : {};
    },
    onSave({ text, kind, category }) {
      onAdd(parseList(text).map((title) => ({ title, kind, category })));
      onClose();
    },
  });
  const { text } = form.values;
  const titles = useMemo(() => parseList(text), [text]);
  const buttonLabel = titles.length > 0 ? `Add ${formatCount(titles.length, "item")}` : "Add items";
  const confirmDiscard = useDiscardConfirmation(titles.length > 0);

  return (
    <BottomSheet
      title="Paste a list"
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={buttonLabel} onPress={form.saveForm} />}
    >
      <TextField
        label="One item per line"
        hint="Bullets and list numbers are left out."
        multiline
        autoFocus
        inputStyle={styles.input}
        {...bindTextField(form, "text")}
      />
      {titles.length > 0 && (
        <View style={[styles.preview, { backgroundColor: colors.primaryTint }]}>
          <AppText variant="detail" weight="medium" color="primary">
            Preview
          </AppText>
          {titles.slice(0, PREVIEW_TITLE_COUNT).map((title, index) => (
            <AppText key={index} variant="detail" numberOfLines={1}>
              {title}
            </AppText>
          ))}
          {titles.length > PREVIEW_TITLE_COUNT && (
            <AppText variant="detail" color="textSecondary">
              and {titles.length - PREVIEW_TITLE_COUNT} more
            </AppText>
          )}
        </View>
      )}
      <ItemTypeFields form={form} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 148 },
  preview: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.card },
});
