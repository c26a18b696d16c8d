import { findEarliestDate } from "../domain/dateOrder";
import { listItemsToComplete, listItemsToReopen } from "../domain/endorsements/checklistItems";
import { evaluateDraft } from "../domain/endorsements/evaluateDraft";
import { findEndorsement } from "../domain/endorsements/history";
import { validateEvaluation } from "../domain/endorsements/validateDraft";
import { VOID_SCHEMA } from "../domain/endorsements/voidForm";
import { AppError } from "../domain/errors";
import { getAssignment } from "./checklist/assignment";
import { saveItemProgress } from "./checklist/itemProgress";

/** Returns the endorsements of draft. Throws "endorsement/invalid" when the editor would refuse it. */
function buildEndorsements(draft, context) {
  const evaluation = evaluateDraft(draft, context);
  const invalidPaths = Object.keys(validateEvaluation(evaluation));
  if (invalidPaths.length > 0) throw new AppError("endorsement/invalid", `Invalid draft: ${invalidPaths.join(", ")}`);
  if (evaluation.entries.length === 0) throw new AppError("record/not-found", `No wording ${draft.wordingId}`);
  return evaluation.entries.map((entry) => entry.endorsement);
}

/** createdAt decides which of two endorsements of one date supersedes, so it increases even if the clock does not. */
function getNextCreatedAtMs(endorsements, now) {
  const successorsMs = endorsements.map(({ createdAt }) => (createdAt ? Date.parse(createdAt) + 1 : 0));
  return Math.max(now.getTime(), ...successorsMs);
}

export function createEndorsementService({ adapters, store, calendar, log }) {
  function getContext(studentId) {
    return {
      ...getAssignment(store, studentId),
      instructor: store.getInstructor(),
      ownWordings: store.listOwnWordings(),
      today: calendar.getToday(),
    };
  }

  return {
    /** Issues every endorsement of draft or none, locked, and completes their checklist items. Resolves with them. */
    async issueEndorsements(studentId, draft) {
      const endorsements = await store.edit((transaction) => {
        const context = getContext(studentId);
        const { studentRecords, template, today } = context;
        const firstCreatedAtMs = getNextCreatedAtMs(studentRecords.endorsements, adapters.clock.getNow());
        const completedAt = findEarliestDate([draft.issuedAt, today]);

        return buildEndorsements(draft, context).map((endorsement, index) => {
          for (const item of listItemsToComplete(studentRecords, template, endorsement)) {
            saveItemProgress(transaction, studentId, item, { complete: true, completedAt });
          }
          const createdAt = new Date(firstCreatedAtMs + index).toISOString();
          return transaction.create("endorsement", { ...endorsement, studentId, createdAt, locked: true });
        });
      });
      log.info("Endorsements issued", { endorsementCount: endorsements.length });
      return endorsements;
    },

    /** Voids endorsement permanently. One that is already void keeps its first date and reason. */
    voidEndorsement({ id, studentId }, formValues = {}) {
      return store.edit((transaction) => {
        const { reason, shouldReopenItems } = VOID_SCHEMA.validateSync(formValues);
        const { studentRecords, template } = getContext(studentId);
        const endorsement = findEndorsement(studentRecords, id);
        if (endorsement?.voidedAt) return endorsement;

        const changes = { voidedAt: adapters.clock.getNow().toISOString(), voidReason: reason };
        const voided = transaction.update("endorsement", { id, studentId }, changes);
        const items = shouldReopenItems ? listItemsToReopen(studentRecords, template, voided) : [];
        for (const item of items) saveItemProgress(transaction, studentId, item, { complete: false });
        return voided;
      });
    },

    /** Sets or clears "No longer needed". */
    setDismissed(endorsement, isDismissed) {
      const dismissedAt = isDismissed ? adapters.clock.getNow().toISOString() : null;
      return store.edit((transaction) => transaction.update("endorsement", endorsement, { dismissedAt }));
    },
  };
}
