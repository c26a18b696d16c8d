import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import { EMPTY_AUTOFILL, applyContact } from "../../../domain/students/autofill";
import { getDisplayName } from "../../../domain/students/studentName";

/**
 * Fills form from a contact that the user picks, then calls onFill(values).
 * Returns { autofill, problem, fillFromContacts }, where problem is null, "denied" or "failed".
 */
export default function useContactAutofill(form, onFill) {
  const { students, log } = useServices();
  const { runAction } = useAction();
  const [autofill, setAutofill] = useState(EMPTY_AUTOFILL);
  const [problem, setProblem] = useState(null);

  async function pickAndApplyContact() {
    const { status, contact } = await students.pickContact().catch((error) => {
      log.error("Failed to pick a contact", { error });
      return { status: "failed" };
    });
    setProblem(["denied", "failed"].includes(status) ? status : null);
    if (status !== "picked") return;

    const result = applyContact(form.values, contact, autofill);
    setAutofill(result.autofill);
    form.setValues(result.values);
    AccessibilityInfo.announceForAccessibility(`Filled from Contacts. ${getDisplayName(result.values)}`);
    onFill(result.values);
  }

  return { autofill, problem, fillFromContacts: () => runAction(pickAndApplyContact) };
}
