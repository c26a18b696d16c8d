import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ContentColumn from "../../../components/ContentColumn";
import ProgressBar from "../../../components/ProgressBar";
import StatusChip from "../../../components/StatusChip";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { getDisplayName } from "../../../domain/studentName";
import { listStudentBadges } from "../../../domain/studentSummary";
import { joinDetails } from "../../../domain/text";
import StudentAvatar from "../../common/StudentAvatar";

function StudentRow({ summary, today, onPress }) {
  const { student, template, completion, stage } = summary;
  const name = getDisplayName(student);
  const hasPercentage = completion.percentage !== null;
  const details = [
    TRAINING_PATH_LABELS[student.trainingPath],
    template?.name ?? "No template",
    stage && `Stage\u00a0${stage}`,
  ];
  const badges = listStudentBadges(summary, today);
  const spokenParts = [
    name,
    ...details,
    hasPercentage && `${completion.percentage}% complete`,
    ...badges.map((badge) => badge.label),
  ];

  return (
    <ContentColumn style={styles.cell}>
      <Card aria-label={spokenParts.filter(Boolean).join(", ")} onPress={() => onPress(student.id)} style={styles.card}>
        <StudentAvatar student={student} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText weight="medium" style={styles.name}>
              {name}
            </AppText>
            {hasPercentage && <AppText weight="medium">{completion.percentage}%</AppText>}
          </View>
          <AppText variant="detail" color="textSecondary">
            {joinDetails(...details)}
          </AppText>
          {hasPercentage && <ProgressBar percentage={completion.percentage} isAnimated={false} style={styles.bar} />}
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge, index) => (
                <StatusChip key={index} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Card>
    </ContentColumn>
  );
}

export default memo(StudentRow);

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.md },
  card: { flexDirection: "row", gap: SPACING.md, paddingVertical: 14 },
  content: { flex: 1, justifyContent: "center" },
  titleRow: { flexDirection: "row", gap: SPACING.sm },
  name: { flex: 1 },
  bar: { marginTop: SPACING.sm },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: 10 },
});
