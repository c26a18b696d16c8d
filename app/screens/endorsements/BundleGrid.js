import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import FieldRow from "../../../components/FieldRow";
import IconTile from "../../../components/IconTile";
import { BUNDLES } from "../../../constants/bundles";
import { SPACING } from "../../../constants/theme";
import { splitIntoBatches } from "../../../domain/collections";
import { formatShortDate } from "../../../domain/dates";
import { createDraft } from "../../../domain/endorsements/draft";
import { evaluateDraft } from "../../../domain/endorsements/evaluateDraft";
import { listEndorsementsInScope } from "../../../domain/endorsements/history";
import { isAlert, isInEffect } from "../../../domain/status/dateStatus";
import { getEndorsementStatuses } from "../../../domain/status/endorsementStatus";
import { STATUS_STYLES } from "../../../domain/status/statusLabels";
import { formatCount } from "../../../domain/text";
import useDraftContext from "./useDraftContext";

/** Returns the status of the solo that the renewal bundle replaces by default, if it is in effect or expired. */
function findRenewedStatus({ entries: [{ wording }], values }, { studentRecords, today }) {
  const [solo] = listEndorsementsInScope(studentRecords, wording, values);
  const status = solo && getEndorsementStatuses(studentRecords, today).get(solo.id);
  return status && (isInEffect(status) || isAlert(status)) ? status : null;
}

function summarizeBundle(bundleId, context) {
  const evaluation = evaluateDraft(createDraft({ bundleId }, context), context);
  const status = bundleId === "soloRenewal" && findRenewedStatus(evaluation, context);
  if (status) {
    const detail = `${isInEffect(status) ? "Due" : "Expired"} ${formatShortDate(status.expiresAt, context.today)}`;
    return { detail, tone: isAlert(status) ? STATUS_STYLES[status.status].tone : "primary" };
  }
  const entryCount = evaluation.entries.length;
  return { detail: entryCount > 0 ? formatCount(entryCount, "endorsement") : "For any rating", tone: "primary" };
}

const BUNDLE_ROWS = splitIntoBatches(BUNDLES, 2);

export default function BundleGrid({ studentRecords, onSelect }) {
  const context = useDraftContext(studentRecords);

  return BUNDLE_ROWS.map((bundles) => (
    <FieldRow key={bundles[0].id}>
      {bundles.map(({ id, title, icon }) => {
        const { detail, tone } = summarizeBundle(id, context);
        return (
          <Card key={id} aria-label={`${title}, ${detail}`} onPress={() => onSelect(id)} style={styles.card}>
            <IconTile icon={icon} tone={tone} />
            <AppText weight="medium" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          </Card>
        );
      })}
    </FieldRow>
  ));
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  title: { marginTop: SPACING.sm },
});
