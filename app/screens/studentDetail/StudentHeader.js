import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import ContentColumn from "../../../components/ContentColumn";
import ProgressRing from "../../../components/ProgressRing";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { STUDENT_STATUS_LABELS, TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import { calculateCompletion } from "../../../domain/checklist/completion";
import { getDisplayName } from "../../../domain/students/studentName";
import { getTemplateLabel } from "../../../domain/templates/templateLabel";
import { joinDetails } from "../../../domain/text";
import StudentAvatar from "../../common/StudentAvatar";
import HeaderButtons from "./HeaderButtons";
import TrainingStatus from "./TrainingStatus";

const LONG_NAME_LENGTH = 22;

export default function StudentHeader({ studentRecords, template, onShowDetails }) {
  const { colors } = useTheme();
  const { isCompact, isStacked } = useResponsiveLayout();
  const { student } = studentRecords;
  const name = getDisplayName(student);
  const { percentage } = calculateCompletion(studentRecords, template);
  return (
    <>
      <LinearGradient
        colors={[colors.header, colors.headerGradientEnd]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <ContentColumn style={styles.content}>
        <View style={styles.summary}>
          {!isStacked && <StudentAvatar student={student} size={isCompact ? 48 : 64} />}
          <View style={styles.text}>
            <AppText
              role="heading"
              aria-level={1}
              variant={isCompact || isStacked || name.length > LONG_NAME_LENGTH ? "heading" : "title"}
              color="onHeader"
              numberOfLines={6}
            >
              {name}
            </AppText>
            <AppText variant="detail" color="onHeader">
              {joinDetails(STUDENT_STATUS_LABELS[student.status], TRAINING_PATH_LABELS[student.trainingPath])}
            </AppText>
            <AppText variant="detail" color="onHeader" numberOfLines={3}>
              {getTemplateLabel(template, student.trainingPath)}
            </AppText>
          </View>
          {percentage !== null && <ProgressRing percentage={percentage} label="Checklist completion" />}
        </View>
        <TrainingStatus studentRecords={studentRecords} template={template} />
        <HeaderButtons student={student} onShowDetails={onShowDetails} />
      </ContentColumn>
    </>
  );
}

// Only the buttons take touches, so a drag elsewhere scrolls the section beneath the header.
const styles = StyleSheet.create({
  gradient: { pointerEvents: "none" },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg, pointerEvents: "box-none" },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md, pointerEvents: "none" },
  text: { flex: 1 },
});
