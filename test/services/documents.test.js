import { buildEndorsement, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const photoUri = "file:///cache/photo.heic";
const endorsement = buildEndorsement();

async function setUpDocuments() {
  const { adapters, services } = await createTestServices({
    seed: { students: [buildStudent()], endorsements: [endorsement] },
  });
  return { adapters, ...services, getRecords: () => services.store.getStudentRecords(STUDENT_ID) };
}

test("adds a document with its photo", async () => {
  const { documents, media, getRecords } = await setUpDocuments();
  await documents.addDocument(STUDENT_ID, { type: "logbookPage", photoUri });
  const [imageId] = await media.listStoredImageIds();
  expect(getRecords().documents).toMatchObject([{ type: "logbookPage", imageId }]);
});

test("adds a medical's date without a photo", async () => {
  const { documents, getRecords } = await setUpDocuments();
  await documents.addDocument(STUDENT_ID, { type: "medical", expiresAt: "2032-01-31", photoUri: null });
  expect(getRecords().documents).toMatchObject([{ expiresAt: "2032-01-31", imageId: null }]);
});

test("keeps the earlier photo when its replacement cannot be written", async () => {
  const { adapters, documents, media, getRecords } = await setUpDocuments();
  const document = await documents.addDocument(STUDENT_ID, { photoUri });
  adapters.mediaStore.failNextCall("put");
  await expect(documents.updateDocument(document, { photoUri })).rejects.toMatchObject({ code: "media/write-failed" });
  expect(await media.listStoredImageIds()).toEqual([getRecords().documents[0].imageId]);
});

test("leaves no file when the student is deleted during a slow write", async () => {
  const { adapters, documents, store } = await setUpDocuments();
  adapters.mediaStore.setDelay(5);
  const pendingSave = documents.addDocument(STUDENT_ID, { photoUri });
  await store.edit((transaction) => transaction.update("student", { id: STUDENT_ID }, { deleted: true }));
  await expect(pendingSave).rejects.toMatchObject({ code: "record/not-found" });
  expect(adapters.mediaStore.images.size).toBe(0);
});

test("deletes a document with its photo", async () => {
  const { adapters, documents, getRecords } = await setUpDocuments();
  await documents.deleteDocument(await documents.addDocument(STUDENT_ID, { photoUri }));
  expect(getRecords().documents).toEqual([]);
  expect(adapters.mediaStore.images.size).toBe(0);
});

test("records when a document was marked No longer needed", async () => {
  const { adapters, documents } = await setUpDocuments();
  const document = await documents.addDocument(STUDENT_ID, { expiresAt: "2027-01-31" });
  expect((await documents.setDismissed(document, true)).dismissedAt).toBe(adapters.clock.getNow().toISOString());
});

test("reverses No longer needed", async () => {
  const { documents } = await setUpDocuments();
  const document = await documents.addDocument(STUDENT_ID, { expiresAt: "2027-01-31" });
  await documents.setDismissed(document, true);
  expect(await documents.setDismissed(document, false)).toEqual(document);
});

test("keeps both of two signed copies attached at once to a slow MediaStore", async () => {
  const { adapters, documents, media, getRecords } = await setUpDocuments();
  adapters.mediaStore.setDelay(2);
  await Promise.all([1, 2].map(() => documents.attachSignedCopy(endorsement, photoUri)));
  expect(getRecords().endorsements[0].imageIds).toHaveLength(2);
  expect(await media.listStoredImageIds()).toHaveLength(2);
});

test("removes a signed copy with its file", async () => {
  const { adapters, documents, getRecords } = await setUpDocuments();
  const { imageIds } = await documents.attachSignedCopy(endorsement, photoUri);
  await documents.removeSignedCopy(endorsement, imageIds[0]);
  expect(getRecords().endorsements[0].imageIds).toEqual([]);
  expect(adapters.mediaStore.images.size).toBe(0);
});
