import { Image, StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import FieldFrame from "../../../components/FieldFrame";
import LinkButton from "../../../components/LinkButton";
import { PALETTES, RADIUS, SPACING } from "../../../constants/theme";
import useImageUri from "../../../context/useImageUri";
import { formatCertificate } from "../../../domain/instructor/signer";
import usePhotoPicker from "../photos/usePhotoPicker";

const HINT =
  "An image is optional and appears on PDFs. It does not replace signing the logbook. Endorsements you have already issued keep their details.";

/** Previews the signature line of profile. pickedUri, a newly picked image, replaces the stored one. */
export default function SignatureCard({ profile, pickedUri, onPick, onRemove }) {
  const pickPhoto = usePhotoPicker();
  const storedUri = useImageUri(profile.signatureImageId);
  const hasSignature = Boolean(pickedUri || profile.signatureImageId);
  const uri = pickedUri || storedUri;

  async function pickSignature() {
    const photoUri = await pickPhoto({ title: "Signature image", target: { kind: "signature" } });
    if (photoUri) onPick(photoUri);
  }

  return (
    <FieldFrame label="Your signature line" hint={HINT} style={styles.frame}>
      <Card style={styles.card}>
        {Boolean(uri) && <Image alt="Your signature" source={{ uri }} resizeMode="contain" style={styles.image} />}
        {hasSignature && uri === null && <AppText color="textSecondary">Signature image is on another device</AppText>}
        {!hasSignature && (
          <Button label="Add signature image" icon="camera-outline" variant="tinted" onPress={pickSignature} />
        )}
        <Divider color="inputBorder" />
        <View>
          <AppText weight="medium">{profile.name || "Your name"}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatCertificate(profile) || "Certificate number and date"}
          </AppText>
        </View>
        {hasSignature && (
          <View style={styles.actions}>
            <LinkButton label="Replace image" onPress={pickSignature} />
            <LinkButton label="Remove image" color="error" onPress={onRemove} />
          </View>
        )}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: SPACING.xs },
  card: { gap: SPACING.md },
  // White in both themes, like the page that it prints on.
  image: { width: "100%", height: 88, borderRadius: RADIUS.input, backgroundColor: PALETTES.light.surface },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl, marginVertical: -SPACING.md },
});
