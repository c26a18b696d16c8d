import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { formatDate } from "../../../domain/dates";
import { getResultChip, NO_TEST_CHIP, VOID_CHIP } from "../../../domain/instructorRecord/chips";
import { getFullName } from "../../../domain/students/studentName";
import { joinDetails } from "../../../domain/text";
import RowAvatar from "../../common/RowAvatar";

function listChips({ isVoid, attempts }) {
  if (isVoid) return [VOID_CHIP];
  if (!attempts) return [];
  if (attempts.length === 0) return [NO_TEST_CHIP];
  return attempts.map(({ result, date }) => {
    const chip = getResultChip(result);
    return { ...chip, label: joinDetails(chip.label, formatDate(date)) };
  });
}

export default function RecordEntryRow({ entry }) {
  const navigation = useNavigation();
  const { student } = entry;
  const endorsementIds = entry.endorsements.map(({ id }) => id);
  const chips = listChips(entry);
  return (
    <ListRow
      leading={<RowAvatar student={student} />}
      title={getFullName(student)}
      subtitle={entry.title}
      onPress={() => navigation.navigate("EndorsementDetail", { studentId: student.id, endorsementIds })}
    >
      <AppText variant="detail" color="textSecondary">
        {`Endorsed ${formatDate(entry.issuedAt)}`}
      </AppText>
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map((chip, index) => (
            <StatusChip key={index} {...chip} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 6 },
});
