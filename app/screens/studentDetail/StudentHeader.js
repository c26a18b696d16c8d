import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../components/AppText";
import ContentColumn from "../../../components/ContentColumn";
import ProgressRing from "../../../components/ProgressRing";
import { STUDENT_STATUS_LABELS, TRAINING_PATH_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import { calculateCompletion } from "../../../domain/checklist/completion";
import { getDisplayName } from "../../../domain/studentName";
import { joinDetails } from "../../../domain/text";
import StudentAvatar from "../../common/StudentAvatar";
import HeaderButtons from "./HeaderButtons";
import TrainingStatus from "./TrainingStatus";
import useIsCompact from "./useIsCompact";

const LONG_NAME_LENGTH = 22;
/** With large type, the ring wraps under the text instead of squeezing it below this width. */
const MIN_TEXT_WIDTH = 110;

export default function StudentHeader({ studentRecords, template, onShowDetails }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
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
          <StudentAvatar student={student} size={isCompact ? 48 : 64} />
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText
              role="heading"
              aria-level={1}
              variant={isCompact || name.length > LONG_NAME_LENGTH ? "heading" : "title"}
              color="onHeader"
              numberOfLines={3}
            >
              {name}
            </AppText>
            <AppText variant="detail" color="onHeader">
              {joinDetails(STUDENT_STATUS_LABELS[student.status], TRAINING_PATH_LABELS[student.trainingPath])}
            </AppText>
            <AppText variant="detail" color="onHeader" numberOfLines={3}>
              {template?.name ?? "No template"}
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
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.md, pointerEvents: "none" },
  text: { flexGrow: 1, flexShrink: 1 },
});
