import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Chip from "../../../components/Chip";
import TextField from "../../../components/TextField";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import { listExaminers, suggestExaminers } from "../../../domain/events/examiners";

const LABELS = { stageCheck: "Check instructor", checkride: "Examiner", knowledgeTest: "Testing center" };

/** A text field that suggests the examiners of all students' earlier events of eventType. */
export default function ExaminerField({ eventType, ...textFieldProps }) {
  const { store } = useServices();
  const examiners = useMemo(() => listExaminers(store.listStudentRecords(), eventType), [eventType, store]);
  const suggestedNames = suggestExaminers(examiners, textFieldProps.value);
  return (
    <>
      <TextField label={LABELS[eventType]} autoCapitalize="words" autoCorrect={false} {...textFieldProps} />
      {suggestedNames.length > 0 && (
        <View style={styles.suggestions}>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              role="button"
              label={name}
              aria-label={`Use ${name}`}
              onPress={() => textFieldProps.onChangeText(name)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginVertical: -6 },
});
