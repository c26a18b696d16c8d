// tables is { [recordType]: record[] }, as store.exportTables() returns it.

/** Returns the ids of profile photos, document photos and signed copies. Each belongs to exactly one record. */
export function listPhotoIds({ student = [], document = [], endorsement = [] }) {
  return [
    ...student.map(({ photoId }) => photoId),
    ...document.map(({ imageId }) => imageId),
    ...endorsement.flatMap(({ imageIds }) => imageIds),
  ].filter(Boolean);
}

/** An endorsement keeps the signature that it was issued with, so many records share one signature image. */
function listSignatureIds({ instructor = [], endorsement = [] }) {
  const signers = [...instructor, ...endorsement.map(({ signer }) => signer)];
  return signers.map(({ signatureImageId }) => signatureImageId).filter(Boolean);
}

/** Returns the id of every image that a record of tables refers to, without duplicates. */
export function listReferencedImageIds(tables) {
  return [...new Set([...listPhotoIds(tables), ...listSignatureIds(tables)])];
}
