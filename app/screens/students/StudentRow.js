import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ContentColumn from "../../../components/ContentColumn";
import ProgressBar from "../../../components/ProgressBar";
import StatusChip from "../../../components/StatusChip";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { listStudentBadges } from "../../../domain/status/studentSummary";
import { getDisplayName } from "../../../domain/students/studentName";
import { getTemplateLabel } from "../../../domain/templates/templateLabel";
import { joinDetails } from "../../../domain/text";
import StudentAvatar from "../../common/StudentAvatar";

/** Example: "Part 141 • Private Pilot • Stage 2". */
function describeTraining({ student, template, stage }) {
  const pathLabel = TRAINING_PATH_LABELS[student.trainingPath];
  const templateName = getTemplateLabel(template, student.trainingPath);
  return joinDetails(pathLabel, templateName, stage && `Stage\u00a0${stage}`);
}

function StudentRow({ summary, today, onPress }) {
  const { student, completion } = summary;
  const { isStacked } = useResponsiveLayout();
  const hasPercentage = completion.percentage !== null;
  const badges = listStudentBadges(summary, today);

  return (
    <ContentColumn style={styles.cell}>
      <Card onPress={() => onPress(student.id)} style={styles.card}>
        {!isStacked && <StudentAvatar student={student} />}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText weight="medium" style={styles.name}>
              {getDisplayName(student)}
            </AppText>
            {hasPercentage && <AppText weight="medium">{completion.percentage}%</AppText>}
          </View>
          <AppText variant="detail" color="textSecondary">
            {describeTraining(summary)}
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
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 10 },
});
