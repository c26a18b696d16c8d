import { useFormik } from "formik";
import { useRef } from "react";
import { useFeedback } from "./FeedbackContext";
import useAction from "./useAction";

/**
 * Returns Formik's form, plus saveForm() and isSaving. saveForm validates, then calls onSave(values, initialValues)
 * once however often it is tapped, and offers a retry on failure. onSave returns false when the user backed out.
 * initialValues is read on the first render only.
 */
export default function useForm({ onSave, ...formikConfig }) {
  const { showSnackbar, hideSnackbar } = useFeedback();
  const { runAction, isRunning } = useAction();
  const savedValuesRef = useRef(null);

  const form = useFormik({
    ...formikConfig,
    onSubmit: (values) =>
      runAction(async () => {
        if (values === savedValuesRef.current) return;
        const outcome = await onSave(values, form.initialValues);
        if (outcome !== false) savedValuesRef.current = values;
      }),
  });

  async function saveForm() {
    const errors = await form.validateForm();
    const [firstError] = Object.values(errors).filter((error) => typeof error === "string");
    // The invalid field may be scrolled out of view.
    if (firstError) showSnackbar({ message: `Not saved. ${firstError}` });
    else hideSnackbar();
    await form.submitForm();
  }

  return { ...form, saveForm, isSaving: isRunning };
}
