import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDiscardGuard from "../../../context/useDiscardGuard";
import useForm from "../../../context/useForm";
import { createDraft } from "../../../domain/endorsements/draft";
import { evaluateDraft } from "../../../domain/endorsements/evaluateDraft";
import { describeIssue } from "../../../domain/endorsements/labels";
import { validateEvaluation } from "../../../domain/endorsements/validateDraft";

const ISSUING_ROUTE_NAMES = ["EndorsementPicker", "EndorsementEditor"];
const PROFILE_REFUSAL = { title: "Not issued", confirmLabel: "Edit profile", cancelLabel: "Keep editing" };

/** Returns the action that replaces the picker and the editor, so that Back returns to where issuing began. */
function createShowIssuedAction(state, params) {
  const routes = [
    ...state.routes.filter((route) => !ISSUING_ROUTE_NAMES.includes(route.name)),
    { name: "EndorsementDetail", params },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function createConfirmation(evaluation, { studentRecords, today }) {
  const verb = evaluation.signer.isOtherInstructor ? "Record" : "Issue";
  const entryCount = evaluation.entries.length;
  const subject = entryCount === 1 ? "this endorsement" : `${entryCount} endorsements`;
  return {
    title: `${verb} ${subject} for ${studentRecords.student.firstName}?`,
    message: describeIssue(evaluation, today),
    confirmLabel: `${verb} and lock`,
    cancelLabel: "Keep editing",
  };
}

/** Returns the Formik form of a draft, its evaluation, its errors by path, and the editor's two actions. */
export default function useEndorsementForm(params, context) {
  const navigation = useNavigation();
  const { endorsements } = useServices();
  const { confirmAction } = useFeedback();
  const { studentId } = params;
  const [initialValues] = useState(() => createDraft(params, context));

  const form = useForm({
    initialValues,
    validate: (draft) => validateEvaluation(evaluateDraft(draft, context)),
    // The errors on screen are derived during rendering, because a change to the profile also resolves some.
    validateOnChange: false,
    onSave: issueDraft,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  async function issueDraft(draft) {
    if (!(await confirmAction(createConfirmation(evaluateDraft(draft, context), context)))) return false;
    const issuedEndorsements = await endorsements.issueEndorsements(studentId, draft);
    const endorsementIds = issuedEndorsements.map((endorsement) => endorsement.id);
    allowLeaving();
    navigation.dispatch((state) => createShowIssuedAction(state, { studentId, endorsementIds }));
    return true;
  }

  const evaluation = evaluateDraft(form.values, context);
  const errors = validateEvaluation(evaluation);
  // The profile opens on top of the editor, which stays mounted and so keeps its draft.
  const openProfile = () => navigation.navigate("InstructorProfile");

  async function offerProfileFix() {
    if (await confirmAction({ ...PROFILE_REFUSAL, message: errors.profile })) openProfile();
  }

  return { form, evaluation, errors, openProfile, requestIssue: errors.profile ? offerProfileFix : form.saveForm };
}
