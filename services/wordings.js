import { toWordingFields, toWordingFormValues } from "../domain/endorsements/wordingForm";
import { createNotFoundError } from "../domain/errors";

/** The instructor's own wordings. Invalid form values reject with a yup ValidationError. */
export function createWordingService({ adapters, store }) {
  return {
    /** sourceWording is the built-in or own wording that this one duplicates, or null. */
    addWording(formValues, sourceWording = null) {
      const id = adapters.crypto.createId();
      return store.edit((transaction) =>
        transaction.create("wording", { id, ...toWordingFields(id, formValues, sourceWording) }),
      );
    },

    updateWording(id, changedFormValues) {
      return store.edit((transaction) => {
        const wording = store.listOwnWordings().find((candidate) => candidate.id === id);
        if (!wording) throw createNotFoundError("wording", id);
        const formValues = { ...toWordingFormValues(wording), ...changedFormValues };
        return transaction.update("wording", wording, toWordingFields(id, formValues, wording));
      });
    },

    deleteWording(id) {
      return store.edit((transaction) => transaction.update("wording", { id }, { deleted: true }));
    },
  };
}
