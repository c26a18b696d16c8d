function getVisibleError(form, name) {
  const { touched, error } = form.getFieldMeta(name);
  return touched || form.submitCount > 0 ? error : undefined;
}

/** Returns the props that connect a TextField to the field name of a Formik form. */
export function bindTextField(form, name) {
  const { value } = form.getFieldMeta(name);
  return {
    value: value ?? "",
    error: getVisibleError(form, name),
    onChangeText: (text) => form.setFieldValue(name, text),
    // Passing through an empty field is not an error until the user saves.
    onBlur: () => value && form.setFieldTouched(name, true, false),
  };
}

/** Returns the props that connect a ChipGroup, DateField or TimeField to the field name of a Formik form. */
export function bindValueField(form, name) {
  return {
    value: form.getFieldMeta(name).value,
    error: getVisibleError(form, name),
    onChange: (value) => form.setFieldValue(name, value),
  };
}
