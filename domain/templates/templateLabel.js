import { TRAINING_PATH_LABELS } from "../../constants/labels";

/** Returns the name of template, which may be null, without a suffix that repeats trainingPath. */
export function getTemplateLabel(template, trainingPath) {
  return template?.name.replace(` (${TRAINING_PATH_LABELS[trainingPath]})`, "") ?? "No template";
}
