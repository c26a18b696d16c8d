import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import CardList from "../../../components/CardList";
import ChipGroup from "../../../components/ChipGroup";
import DateField from "../../../components/DateField";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import TextField from "../../../components/TextField";
import { CERT_EXPIRY_KIND_LABELS } from "../../../constants/labels";
import { changeIssueDate } from "../../../domain/endorsements/draft";
import { toOptions } from "../../../domain/forms";
import { formatCertificate } from "../../../domain/instructor/signer";

const SIGNER_OPTIONS = [
  { value: false, label: "Me" },
  { value: true, label: "Another instructor" },
];
const CERT_EXPIRY_KIND_OPTIONS = toOptions(CERT_EXPIRY_KIND_LABELS);

function OtherInstructorFields({ form, errors }) {
  const certNumberRef = useRef(null);

  function bindField(bindInput, name) {
    const path = `otherInstructor.${name}`;
    return { ...bindInput(form, path), error: errors[path] };
  }

  return (
    <>
      <TextField
        label="Their name"
        autoCapitalize="words"
        autoCorrect={false}
        nextRef={certNumberRef}
        hint="It’s recorded under this name, without your signature."
        {...bindField(bindTextField, "name")}
      />
      <TextField
        ref={certNumberRef}
        label="Their certificate number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        {...bindField(bindTextField, "certNumber")}
      />
      <DateField
        label="Date they signed"
        value={form.values.isIssueDateChosen ? form.values.issuedAt : null}
        error={errors.issuedAt}
        onChange={(date) => form.setValues(changeIssueDate(form.values, date))}
      />
      <ChipGroup
        label="Date after their number"
        options={CERT_EXPIRY_KIND_OPTIONS}
        {...bindField(bindValueField, "certExpiryKind")}
      />
      {form.values.otherInstructor.certExpiryKind !== "none" && (
        <DateField label="Their RE or Exp. date (optional)" isClearable {...bindField(bindValueField, "certExpiry")} />
      )}
    </>
  );
}

function ProfileSummary({ signer }) {
  const navigation = useNavigation();

  return (
    <CardList>
      <ListRow
        title={signer.name || "Add your name"}
        subtitle={signer.certNumber ? formatCertificate(signer) : "Add your certificate number"}
        leading={<IconTile icon="person-outline" />}
        accessibilityHint="Opens your profile"
        onPress={() => navigation.navigate("InstructorProfile")}
      />
    </CardList>
  );
}

export default function SignerFields({ form, signer, errors }) {
  return (
    <>
      <GroupHeading title="Signed by" />
      <ChipGroup
        label="Signed by"
        isLabelHidden
        options={SIGNER_OPTIONS}
        {...bindValueField(form, "isOtherInstructor")}
      />
      {signer.isOtherInstructor ? (
        <OtherInstructorFields form={form} errors={errors} />
      ) : (
        <ProfileSummary signer={signer} />
      )}
    </>
  );
}
