import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../components/Card";
import CheckboxRow from "../../../components/CheckboxRow";
import ChipGroup from "../../../components/ChipGroup";
import FieldFrame from "../../../components/FieldFrame";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import TextField from "../../../components/TextField";
import { STUDENT_STATUS_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { toOptions } from "../../../domain/forms";
import { NAME_INPUT_PROPS } from "./ContactFields";

/** Archive is an action of Student Detail, because it also records the earlier status. */
const STATUS_OPTIONS = toOptions(STUDENT_STATUS_LABELS).filter(({ value }) => value !== "archived");
const VALIDATED_FIELD_NAMES = ["middleName", "certNumber", "notes"];

/** The optional fields, behind "More details". A save that fails on one of them shows them. */
export default function DetailFields({ form, isInitiallyExpanded }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const certNumberRef = useRef(null);
  const notesRef = useRef(null);
  const { middleName, status, isMedicalRequired } = form.values;
  const hasError = form.submitCount > 0 && VALIDATED_FIELD_NAMES.some((name) => form.errors[name]);
  if (hasError && !isExpanded) setIsExpanded(true);
  const middleNameSummary = middleName && !isExpanded ? `Middle name (${middleName})` : "Middle name";

  return (
    <Card isPadded={false}>
      <ListRow
        aria-expanded={isExpanded}
        title="More details"
        subtitle={`${middleNameSummary}, certificate, status, notes`}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <TextField
            nextRef={certNumberRef}
            label="Middle name"
            {...NAME_INPUT_PROPS}
            {...bindTextField(form, "middleName")}
          />
          <TextField
            ref={certNumberRef}
            nextRef={notesRef}
            label="Certificate number"
            autoCapitalize="characters"
            autoCorrect={false}
            {...bindTextField(form, "certNumber")}
          />
          {status === "archived" ? (
            <FieldFrame label="Status" hint="Archived. Unarchive this student to change it." />
          ) : (
            <ChipGroup label="Status" options={STATUS_OPTIONS} {...bindValueField(form, "status")} />
          )}
          <CheckboxRow
            label="No medical required"
            hint="For sport pilot or glider training."
            isChecked={!isMedicalRequired}
            onChange={(isChecked) => form.setFieldValue("isMedicalRequired", !isChecked)}
          />
          <TextField ref={notesRef} label="Notes" multiline {...bindTextField(form, "notes")} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
