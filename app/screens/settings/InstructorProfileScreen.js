import { useRef } from "react";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import DateField from "../../../components/DateField";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import TextField from "../../../components/TextField";
import { CERT_EXPIRY_KIND_LABELS } from "../../../constants/labels";
import { useServices } from "../../../context/ServicesContext";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { useInstructor } from "../../../context/useRecords";
import useToday from "../../../context/useToday";
import { pickChangedValues, toOptions } from "../../../domain/forms";
import {
  INSTRUCTOR_FORM_SCHEMA,
  toInstructorFields,
  toInstructorFormValues,
} from "../../../domain/instructor/instructorForm";
import { hasSignerLapsed } from "../../../domain/instructor/signer";
import SignatureCard from "./SignatureCard";

const KIND_OPTIONS = toOptions(CERT_EXPIRY_KIND_LABELS);
const KIND_HINTS = {
  recentExperience: "For a certificate issued since December 2024, which has no expiration date.",
  expiration: "For a certificate with a printed expiration date.",
  none: "For ground instructors, who sign without a date.",
};
const DATE_LABELS = { recentExperience: "Recent experience ends", expiration: "Certificate expires" };

export default function InstructorProfileScreen({ navigation }) {
  const services = useServices();
  const instructor = useInstructor();
  const today = useToday();
  const certNumberRef = useRef(null);
  const form = useForm({
    initialValues: toInstructorFormValues(instructor),
    validationSchema: INSTRUCTOR_FORM_SCHEMA,
    onSave: saveProfile,
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  const profile = toInstructorFields(form.values);
  const dateLabel = DATE_LABELS[profile.certExpiryKind];
  const hasLapsed = hasSignerLapsed(profile, today);

  async function saveProfile(values, { signatureUri, ...initialFields }) {
    const changes = pickChangedValues(initialFields, toInstructorFields(values));
    await services.instructor.updateProfile(changes, values.signatureUri);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen title="Instructor Profile" hasCancel>
      <PageScrollView footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}>
        <TextField
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          nextRef={certNumberRef}
          {...bindTextField(form, "name")}
        />
        <TextField
          ref={certNumberRef}
          label="Certificate number"
          hint="As you write it in a logbook, such as 1234567CFI."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...bindTextField(form, "certNumber")}
        />
        <ChipGroup
          label="Date you sign with"
          options={KIND_OPTIONS}
          hint={KIND_HINTS[profile.certExpiryKind]}
          {...bindValueField(form, "certExpiryKind")}
        />
        {Boolean(dateLabel) && <DateField label={dateLabel} {...bindValueField(form, "certExpiry")} />}
        {hasLapsed && (
          <Banner message="This date has passed. Shirttail will not issue an endorsement dated after it." />
        )}
        <SignatureCard
          profile={profile}
          pickedUri={form.values.signatureUri}
          onPick={(uri) => form.setFieldValue("signatureUri", uri)}
          onRemove={() => form.setValues({ ...form.values, signatureImageId: null, signatureUri: "" })}
        />
      </PageScrollView>
    </Screen>
  );
}
