import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import ChipGroup from "../../../components/ChipGroup";
import FieldRow from "../../../components/FieldRow";
import { bindTextField, bindValueField } from "../../../components/formBindings";
import TextField from "../../../components/TextField";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import StudentPhotoButton from "./StudentPhotoButton";
import useContactAutofill from "./useContactAutofill";

// The system would otherwise suggest the instructor's own details, and "correct" unfamiliar names.
const INPUT_PROPS = { autoComplete: "off", autoCorrect: false };
export const NAME_INPUT_PROPS = { ...INPUT_PROPS, autoCapitalize: "words" };

/** The photo, Fill from Contacts, and the fields that a contact fills. */
export default function ContactFields({ form, studentId }) {
  const { linking } = useServices().device;
  const runWithRetry = useRunWithRetry();
  const firstNameRef = useRef(null);
  const lastNameRef = useRef(null);
  const emailRef = useRef(null);
  const phoneRef = useRef(null);

  function focusMissingName({ firstName, lastName }) {
    if (firstName.trim() === "") firstNameRef.current?.focus();
    else if (lastName.trim() === "") lastNameRef.current?.focus();
    else Keyboard.dismiss();
  }

  const { autofill, problem, fillFromContacts } = useContactAutofill(form, focusMissingName);
  const getMissingHint = (name) =>
    autofill.filledValues[name] === "" && form.values[name] === "" && "Not in this contact";

  return (
    <>
      <View style={styles.photoRow}>
        <StudentPhotoButton form={form} studentId={studentId} />
        <Button
          label="Fill from Contacts"
          icon="person-add-outline"
          variant="tinted"
          onPress={fillFromContacts}
          style={styles.fillButton}
        />
      </View>
      {problem === "denied" && (
        <Banner
          message="Allow Contacts access in system settings, or type the details."
          action={{ label: "Open Settings", onPress: () => runWithRetry(linking.openSettings) }}
        />
      )}
      {problem === "failed" && (
        <Banner tone="error" message="Contacts did not open. Try again, or type the details below." />
      )}
      <FieldRow>
        <TextField
          ref={firstNameRef}
          nextRef={lastNameRef}
          label="First name"
          hint={getMissingHint("firstName")}
          {...NAME_INPUT_PROPS}
          {...bindTextField(form, "firstName")}
        />
        <TextField
          ref={lastNameRef}
          nextRef={emailRef}
          label="Last name"
          hint={getMissingHint("lastName")}
          {...NAME_INPUT_PROPS}
          {...bindTextField(form, "lastName")}
        />
      </FieldRow>
      <TextField
        ref={emailRef}
        nextRef={phoneRef}
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        {...INPUT_PROPS}
        {...bindTextField(form, "email")}
      />
      {autofill.emailOptions.length > 1 && (
        <ChipGroup
          label="Contact’s email addresses"
          isLabelHidden
          options={autofill.emailOptions}
          {...bindValueField(form, "email")}
          error={null}
        />
      )}
      <TextField ref={phoneRef} label="Phone" inputMode="tel" {...INPUT_PROPS} {...bindTextField(form, "phone")} />
      {autofill.phoneOptions.length > 1 && (
        <ChipGroup
          label="Contact’s phone numbers"
          isLabelHidden
          options={autofill.phoneOptions}
          {...bindValueField(form, "phone")}
          error={null}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  fillButton: { flex: 1 },
});
