import { INSTRUCTOR_ID } from "../domain/records/schemas/instructor";

export function createInstructorService({ store, media }) {
  function saveChanges(changes) {
    return store.edit((transaction) => transaction.upsert("instructor", { ...changes, id: INSTRUCTOR_ID }));
  }

  return {
    /** Saves changes and, when signatureUri is given, that image as the signature: both or neither. */
    async updateProfile(changes, signatureUri) {
      if (signatureUri) {
        await media.saveImage(signatureUri, (signatureImageId) => saveChanges({ ...changes, signatureImageId }));
        return;
      }
      await saveChanges(changes);
      if (changes.signatureImageId === null) await media.removeUnreferencedImages();
    },
  };
}
