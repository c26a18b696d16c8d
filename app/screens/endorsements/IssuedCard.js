import { Image, StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import StatusChip from "../../../components/StatusChip";
import { PALETTES, RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useImageUri from "../../../context/useImageUri";
import { formatLogbookDate } from "../../../domain/dates";
import { splitIssuedText } from "../../../domain/endorsements/issuedText";
import { formatReference } from "../../../domain/endorsements/labels";
import { formatCertificate } from "../../../domain/instructor/signer";
import FilledText from "./FilledText";

/** The locked text of an endorsement, above its signature line. */
export default function IssuedCard({ endorsement }) {
  const { colors } = useTheme();
  const { title, signer, issuedAt, voidedAt } = endorsement;

  return (
    <Card style={[styles.card, { borderTopColor: voidedAt ? colors.error : colors.primary }]}>
      <View style={styles.referenceRow}>
        <AppText variant="caption" color="textSecondary" style={styles.reference}>
          {formatReference(endorsement)}
        </AppText>
        {voidedAt ? (
          <StatusChip label="VOID" icon="ban" tone="error" />
        ) : (
          <StatusChip label={signer.isOtherInstructor ? "Recorded" : "Issued"} icon="lock-closed" />
        )}
      </View>
      <AppText role="heading" aria-level={2} variant="title" style={voidedAt && styles.voidTitle}>
        {title}
      </AppText>
      <FilledText segments={splitIssuedText(endorsement)} color={voidedAt ? "textSecondary" : "textPrimary"} />
      {!voidedAt && <Signature signer={signer} />}
      <Divider />
      <View>
        <AppText weight="medium">{signer.name}</AppText>
        <View style={styles.signatureLine}>
          <AppText variant="detail" color="textSecondary">
            {formatLogbookDate(issuedAt)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {formatCertificate(signer)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

function Signature({ signer }) {
  const uri = useImageUri(signer.signatureImageId);
  if (!uri) return null;
  return <Image alt={`Signature of ${signer.name}`} source={{ uri }} resizeMode="contain" style={styles.signature} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 20, borderTopWidth: 4 },
  referenceRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  reference: { flex: 1 },
  signatureLine: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  voidTitle: { textDecorationLine: "line-through" },
  signature: {
    width: 200,
    height: 64,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: PALETTES.light.surface,
  },
});
