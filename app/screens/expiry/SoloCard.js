import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import ProgressBar from "../../../components/ProgressBar";
import StatusChip from "../../../components/StatusChip";
import { RADIUS, SPACING } from "../../../constants/theme";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../../constants/wordings";
import { useFeedback } from "../../../context/FeedbackContext";
import { useTheme } from "../../../context/ThemeContext";
import useToday from "../../../context/useToday";
import { formatShortDate } from "../../../domain/dates";
import { getShortenedDayCount } from "../../../domain/endorsements/carryOver";
import { calculateElapsedPercentage, getSoloChip } from "../../../domain/status/soloSummary";
import { joinDetails } from "../../../domain/text";
import RequirementList from "./RequirementList";
import useExpiryActions from "./useExpiryActions";
import useMedicalRequiredOption from "./useMedicalRequiredOption";

const SOLO_VALIDITY = BUILT_IN_WORDINGS_BY_CODE.soloRenewal.validity;
const BAR_COLORS = { expiring: "warningFill", expired: "error" };

export default function SoloCard({ student, summary }) {
  const { makeModel, endorsement, status, futureRenewal, requirements } = summary;
  const { colors } = useTheme();
  const today = useToday();
  const { showMenu } = useFeedback();
  const { listOptions, openFix } = useExpiryActions();
  const medicalRequiredOption = useMedicalRequiredOption(student);
  const title = joinDetails("Solo", makeModel);
  const isExpired = status.status === "expired";
  const hasStarted = status.status !== "notStarted";
  const isShortened = getShortenedDayCount(endorsement, SOLO_VALIDITY) !== null;

  function showOptions() {
    showMenu({ title, options: [...listOptions("endorsement", endorsement, status), medicalRequiredOption] });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </AppText>
        <StatusChip {...getSoloChip(summary, today)} />
      </View>
      <View style={styles.period}>
        <ProgressBar percentage={calculateElapsedPercentage(endorsement, today)} color={BAR_COLORS[status.status]} />
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary">
            {hasStarted ? "Issued" : "Dated"} {formatShortDate(endorsement.issuedAt, today)}
          </AppText>
          {status.expiresAt !== null && (
            <AppText variant="caption" weight="medium" color={isExpired ? "error" : "textPrimary"}>
              {isExpired ? "Ended" : "Valid through"} {formatShortDate(status.expiresAt, today)}
            </AppText>
          )}
        </View>
      </View>
      <RequirementList student={student} requirements={requirements} periodEndDate={status.expiresAt} isCompact />
      {futureRenewal && (
        <Banner
          tone="neutral"
          icon="calendar"
          message={`Renewal starts ${formatShortDate(futureRenewal.issuedAt, today)}`}
        />
      )}
      {hasStarted && (
        <View style={styles.actions}>
          <Button
            label={isShortened ? "Renew" : "Renew for 90 days"}
            icon="refresh"
            variant="tinted"
            onPress={() => openFix(student.id, { type: "endorsement", renewedEndorsementId: endorsement.id })}
            style={styles.renewButton}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={`More for ${title}`}
            onPress={showOptions}
            style={[styles.menuButton, { backgroundColor: colors.surfaceInset }]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  period: { gap: 6 },
  actions: { flexDirection: "row", gap: SPACING.sm },
  renewButton: { flex: 1 },
  menuButton: { borderRadius: RADIUS.button },
});
