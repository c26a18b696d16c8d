export const EMPTY_AUTOFILL = { filledValues: {}, replacedValues: {}, emailOptions: [], phoneOptions: [] };

/**
 * Copies contact, a result of parseContact, into the student form's values. Returns { values, autofill }.
 *
 * Pass the returned autofill to the next call as previousAutofill. Each field that still holds the previous contact's
 * value first reverts to what it held before, so nothing of that contact remains and nothing typed is blanked.
 */
export function applyContact(values, contact, previousAutofill) {
  const filledValues = {
    firstName: contact.firstName,
    middleName: contact.middleName,
    // The suffix tells a parent and child apart on an endorsement.
    lastName: contact.lastName && `${contact.lastName} ${contact.nameSuffix}`.trim(),
    email: contact.email,
    phone: contact.phone,
    photoUri: contact.photoUri,
  };
  const replacedValues = {};
  const nextValues = { ...values };
  for (const [fieldName, filledValue] of Object.entries(filledValues)) {
    const isAutofilled = listAutofilledValues(previousAutofill, fieldName).includes(values[fieldName]);
    replacedValues[fieldName] = isAutofilled ? previousAutofill.replacedValues[fieldName] : values[fieldName];
    nextValues[fieldName] = filledValue || replacedValues[fieldName];
  }
  const { emailOptions, phoneOptions } = contact;
  return { values: nextValues, autofill: { filledValues, replacedValues, emailOptions, phoneOptions } };
}

function listAutofilledValues({ filledValues, emailOptions, phoneOptions }, fieldName) {
  if (fieldName === "email") return emailOptions.map((option) => option.value);
  if (fieldName === "phone") return phoneOptions.map((option) => option.value);
  return filledValues[fieldName] ? [filledValues[fieldName]] : [];
}
