import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import ChipGroup from "../../../components/ChipGroup";
import DateField from "../../../components/DateField";
import { bindValueField } from "../../../components/formBindings";
import useAnnouncement from "../../../components/useAnnouncement";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import { changeExamValues } from "../../../domain/documents/documentForm";
import { describeMedicalExpiry } from "../../../domain/documents/medicalExpiry";
import { toOptions } from "../../../domain/forms";
import { EXPIRY_BASIS_LABELS } from "../../../domain/records/schemas/document";

const BASIS_OPTIONS = toOptions(EXPIRY_BASIS_LABELS);

/** The fields from which the document form calculates a medical's expiresAt. */
export default function MedicalExamFields({ form, today }) {
  const { colors } = useTheme();
  const description = describeMedicalExpiry(form.values);
  useAnnouncement(description);

  function bindExamField(name) {
    return {
      ...bindValueField(form, name),
      onChange: (value) => form.setValues(changeExamValues(form.values, { [name]: value })),
    };
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.primaryTint }]}>
      <AppText role="heading" aria-level={2} weight="medium" color="primary">
        Work it out from the exam
      </AppText>
      <DateField label="Exam date" maximumDate={today} isClearable {...bindExamField("examDate")} />
      <ChipGroup
        chipBackground="surface"
        label="Age on that day, or BasicMed"
        options={BASIS_OPTIONS}
        {...bindExamField("expiryBasis")}
      />
      {form.values.expiryBasis === "basicMed" && (
        <DateField label="Course date" maximumDate={today} isClearable {...bindExamField("courseDate")} />
      )}
      {description && (
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
