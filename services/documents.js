import { createNotFoundError } from "../domain/errors";

/** Saves a student's documents and the photos of signed endorsements. */
export function createDocumentService({ adapters: { clock }, store, media }) {
  /** Runs editRecord(transaction, fields). A photoUri in values is stored first and becomes fields.imageId. */
  async function saveDocument({ photoUri, ...fields }, editRecord) {
    if (photoUri) {
      return media.saveImage(photoUri, (imageId) =>
        store.edit((transaction) => editRecord(transaction, { ...fields, imageId })),
      );
    }
    const document = await store.edit((transaction) => editRecord(transaction, fields));
    if (fields.deleted || fields.imageId === null) await media.removeUnreferencedImages();
    return document;
  }

  function addDocument(studentId, values) {
    const addedAt = clock.getNow().toISOString();
    return saveDocument(values, (transaction, fields) =>
      transaction.create("document", { ...fields, studentId, addedAt }),
    );
  }

  function updateDocument(document, changes) {
    return saveDocument(changes, (transaction, fields) => transaction.update("document", document, fields));
  }

  function deleteDocument(document) {
    return updateDocument(document, { deleted: true });
  }

  function setDismissed(document, isDismissed) {
    return updateDocument(document, { dismissedAt: isDismissed ? clock.getNow().toISOString() : null });
  }

  /** Reads imageIds inside the write queue, so that two photos saved at once are both kept. */
  function updateSignedCopies({ id, studentId }, getNextImageIds) {
    return store.edit((transaction) => {
      const endorsement = store.getStudentRecords(studentId)?.endorsements.find((other) => other.id === id);
      if (!endorsement) throw createNotFoundError("endorsement", id);
      return transaction.update("endorsement", endorsement, { imageIds: getNextImageIds(endorsement.imageIds) });
    });
  }

  function attachSignedCopy(endorsement, photoUri) {
    return media.saveImage(photoUri, (imageId) =>
      updateSignedCopies(endorsement, (imageIds) => [...imageIds, imageId]),
    );
  }

  async function removeSignedCopy(endorsement, imageId) {
    await updateSignedCopies(endorsement, (imageIds) => imageIds.filter((id) => id !== imageId));
    await media.removeUnreferencedImages();
  }

  return { addDocument, updateDocument, deleteDocument, setDismissed, attachSignedCopy, removeSignedCopy };
}
