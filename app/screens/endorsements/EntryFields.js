import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "../../../components/Banner";
import DateField from "../../../components/DateField";
import GroupHeading from "../../../components/GroupHeading";
import LinkButton from "../../../components/LinkButton";
import TextField from "../../../components/TextField";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { applyTextEdit } from "../../../domain/endorsements/textEdit";
import { joinDetails } from "../../../domain/text";

const CARRIED_END_DATE_HINT = "As long as the one it replaces. Clear it for the full period.";

/** The editable text and optional end date of one entry of a draft. */
export default function EntryFields({ form, entry, errors, isOnlyEntry }) {
  const { showSnackbar } = useFeedback();
  const [isEndDateRequested, setIsEndDateRequested] = useState(false);
  const { wording, body, inputText, carriedText, carriedDayCount, periodEnd, endDate, endorsement } = entry;
  const textPath = `textEdits.${wording.id}`;
  const endDatePath = `endDates.${wording.id}`;
  const isEndDateShown = isEndDateRequested || endDate !== null || endDatePath in errors;
  const isTextEdited = body !== wording.body;
  const endDateAction = wording.validity.kind === "none" ? "Add an end date" : "Set an earlier end date";
  const getSpokenLabel = (label) => (isOnlyEntry ? label : `${label}, ${wording.title}`);

  function resetText() {
    const textEdit = form.values.textEdits[wording.id];
    form.setFieldValue(textPath, null);
    showSnackbar({
      message: "Wording reset",
      action: { label: "Undo", onPress: () => form.setFieldValue(textPath, textEdit) },
    });
  }

  return (
    <>
      {!isOnlyEntry && <GroupHeading title={wording.title} />}
      {carriedText !== "" && (
        <Banner tone="primary" icon="copy-outline" message={`Kept from the one it replaces: “${carriedText}”`} />
      )}
      <TextField
        label={joinDetails("Wording", wording.acNumber && `based on AC 61-65K ${wording.acNumber}`)}
        aria-label={getSpokenLabel("Wording")}
        multiline
        scrollEnabled={false}
        value={inputText}
        error={errors[textPath]}
        hint={wording.hint}
        onChangeText={(text) => form.setValues(applyTextEdit(form.values, entry, text))}
      />
      {(isTextEdited || !isEndDateShown) && (
        <View style={styles.links}>
          {!isEndDateShown && (
            <LinkButton
              label={endDateAction}
              aria-label={getSpokenLabel(endDateAction)}
              onPress={() => setIsEndDateRequested(true)}
            />
          )}
          {isTextEdited && (
            <LinkButton label="Reset wording" aria-label={getSpokenLabel("Reset wording")} onPress={resetText} />
          )}
        </View>
      )}
      {isEndDateShown && (
        <DateField
          label="End date (optional)"
          value={endDate}
          minimumDate={endorsement.issuedAt}
          maximumDate={periodEnd && periodEnd >= endorsement.issuedAt ? periodEnd : undefined}
          isClearable
          error={errors[endDatePath]}
          hint={carriedDayCount === null ? "The last day it is valid." : CARRIED_END_DATE_HINT}
          onChange={(date) => form.setFieldValue(endDatePath, date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    marginVertical: -SPACING.md,
  },
});
