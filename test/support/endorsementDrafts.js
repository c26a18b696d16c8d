import { createDraft } from "../../domain/endorsements/draft";
import { evaluateDraft } from "../../domain/endorsements/evaluateDraft";
import { buildInstructor, buildStudentRecords } from "./builders";

/** Returns the context of evaluateDraft. The remaining keys, such as endorsements, go into studentRecords. */
export function buildDraftContext({
  instructor = buildInstructor(),
  template = null,
  ownWordings = [],
  today = "2027-03-01",
  ...records
} = {}) {
  return { studentRecords: buildStudentRecords(records), instructor, template, ownWordings, today };
}

/** Returns a draft opened with the editor's route parameters, after the remaining keys were entered. */
export function buildDraft(
  { wordingId, bundleId, renewedEndorsementId, values, rating, ...changes },
  context = buildDraftContext(),
) {
  return { ...createDraft({ wordingId, bundleId, renewedEndorsementId, values, rating }, context), ...changes };
}

export function buildEvaluation(draftOverrides, contextOverrides) {
  const context = buildDraftContext(contextOverrides);
  return evaluateDraft(buildDraft(draftOverrides, context), context);
}
