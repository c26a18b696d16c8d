import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import IconTile from "../../../components/IconTile";
import { STUDENT_STATUS_LABELS, TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { formatDate, toLocalDate } from "../../../domain/dates";
import { getFullName } from "../../../domain/students/studentName";
import { joinDetails } from "../../../domain/text";

function listDetails(student) {
  const training = joinDetails(STUDENT_STATUS_LABELS[student.status], TRAINING_PATH_LABELS[student.trainingPath]);
  return [
    { icon: "person-outline", label: "Full name", value: getFullName(student) },
    { icon: "document-text-outline", label: "Notes", value: student.notes || "No notes yet" },
    { icon: "call-outline", label: "Phone", value: student.phone },
    { icon: "mail-outline", label: "Email", value: student.email },
    { icon: "card-outline", label: "Certificate number", value: student.certNumber },
    { icon: "school-outline", label: "Training", value: training },
    {
      icon: "calendar-outline",
      label: "Added",
      value: student.createdAt && formatDate(toLocalDate(student.createdAt)),
    },
  ].filter((detail) => detail.value);
}

export default function StudentDetailsSheet({ student, onEdit, onClose }) {
  return (
    <BottomSheet
      title="Details and notes"
      onClose={onClose}
      footer={<Button label="Edit student" icon="create-outline" variant="tinted" onPress={onEdit} />}
    >
      {listDetails(student).map(({ icon, label, value }) => (
        <View key={label} style={styles.detail}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
            <AppText selectable>{value}</AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});
