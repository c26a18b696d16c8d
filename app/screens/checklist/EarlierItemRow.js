import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../constants/theme";
import useToday from "../../../context/useToday";
import { describeChecklistItem } from "../../../domain/checklist/descriptions";
import { joinDetails } from "../../../domain/text";
import ItemSummary from "./ItemSummary";

/** A read-only row for progress whose item is not in the assigned template. */
export default function EarlierItemRow({ progress }) {
  const today = useToday();
  const detail = joinDetails(
    describeChecklistItem(progress.referenceSnapshot, progress, today),
    !progress.complete && "Not completed",
  );
  return (
    <View accessible style={styles.row}>
      <ItemSummary title={progress.titleSnapshot} detail={detail} note={progress.note} isComplete={progress.complete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.lg },
});
