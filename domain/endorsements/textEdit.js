// An edit of an endorsement's text is stored as a body, so a later change to a field updates the edited text.
// A "textEdit" is { body, typedText, renderedText }.
import { PLACEHOLDERS } from "../../constants/placeholders";
import { normalizeValue } from "./fields";
import { locateValues, restoreTokens } from "./locateValues";
import { joinSegments, listPlaceholderNames, renderSegments, renderText } from "./text";

function isTextField(name) {
  return name !== null && PLACEHOLDERS[name].inputType === "text" && !PLACEHOLDERS[name].isAutomatic;
}

/** Returns { [name]: value } when typedText differs from the rendering only inside one text field's value; else null. */
function findChangedValue(typedText, body, values) {
  const segments = renderSegments(body, values);
  for (const [index, { name }] of segments.entries()) {
    if (!isTextField(name) || segments.filter((segment) => segment.name === name).length > 1) continue;
    const prefix = joinSegments(segments.slice(0, index));
    const suffix = joinSegments(segments.slice(index + 1));
    if (typedText.startsWith(prefix) && typedText.slice(prefix.length).endsWith(suffix)) {
      return { [name]: typedText.slice(prefix.length, typedText.length - suffix.length) };
    }
  }
  return null;
}

/** Returns draft after its user typed typedText into the text of entry. Typing inside a value changes that field. */
export function applyTextEdit(draft, { wording, body, inputText, endorsement: { values } }, typedText) {
  const isSentenceAppended = typedText.startsWith(inputText) && /^\s/.test(typedText.slice(inputText.length));
  const changedValue = isSentenceAppended ? null : findChangedValue(typedText, body, values);
  const editedBody = changedValue ? body : restoreTokens(typedText, wording.body, values);
  const editedValues = { ...values };
  for (const [name, value] of Object.entries(changedValue ?? {})) editedValues[name] = normalizeValue(name, value);

  const textEdit = { body: editedBody, typedText, renderedText: renderText(editedBody, editedValues) };
  return {
    ...draft,
    values: { ...draft.values, ...changedValue },
    textEdits: { ...draft.textEdits, [wording.id]: textEdit },
  };
}

/** Returns the input's text: exactly what was typed until a field changes, so that the cursor never jumps. */
export function getInputText(textEdit, renderedText) {
  return textEdit?.renderedText === renderedText ? textEdit.typedText : renderedText;
}

/** Returns the name of a field that originalBody states and text no longer does, or undefined. */
export function findMismatchedField(text, originalBody, values) {
  const locatedNames = locateValues(text, originalBody, values).map((segment) => segment.name);
  return listPlaceholderNames(originalBody)
    .filter((name) => name === "issueDate" || !PLACEHOLDERS[name].isAutomatic)
    .find((name) => values[name] && !locatedNames.includes(name));
}
