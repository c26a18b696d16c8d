import { BUILT_IN_TEMPLATES } from "../../constants/templates";
import { compareStrings, foldText } from "../text";

export function sortTemplates(templates) {
  return [...templates].sort((left, right) => compareStrings(foldText(left.name), foldText(right.name)));
}

/** Returns the template to preselect for trainingPath: lastUsedTemplate, else an own one, else the first built-in. */
export function findTemplateForPath(trainingPath, lastUsedTemplate, ownTemplates) {
  const candidates = [lastUsedTemplate, ...sortTemplates(ownTemplates), ...BUILT_IN_TEMPLATES];
  return candidates.find((template) => template?.pathType === trainingPath);
}

/** Counts archived students too, because a template edit reaches their checklists. */
export function countTemplateStudents(allStudentRecords, templateId) {
  return allStudentRecords.filter(({ student }) => student.templateId === templateId).length;
}
