import { THUMBNAIL_WIDTH_PX } from "../../services/media/imageFiles";
import { buildEndorsement, buildInstructor, buildSigner, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const PHOTO_URI = "file:///cache/photo.heic";
const BYTES = Uint8Array.of(1, 2, 3);

async function setUpMedia({ seed = { students: [buildStudent()] }, ...options } = {}) {
  const { adapters, services } = await createTestServices({ seed, ...options });
  const { media, store } = services;
  const updateStudent = (changes) =>
    store.edit((transaction) => transaction.update("student", { id: STUDENT_ID }, changes));
  const savePhoto = () => media.saveImage(PHOTO_URI, (photoId) => updateStudent({ photoId }));
  return { adapters, media, store, updateStudent, savePhoto };
}

describe("saveImage", () => {
  test("encodes the photo at 2000 px and its thumbnail smaller", async () => {
    const { adapters, savePhoto } = await setUpMedia();
    await savePhoto();
    expect(adapters.imageEncoder.encodedImages.map(({ maxWidthPx }) => maxWidthPx)).toEqual([2000, THUMBNAIL_WIDTH_PX]);
  });

  test("removes the image that it replaces", async () => {
    const { media, savePhoto } = await setUpMedia();
    await savePhoto();
    const { photoId } = await savePhoto();
    expect(await media.listStoredImageIds()).toEqual([photoId]);
  });

  test.each([
    ["media/unreadable-image", (adapters) => adapters.imageEncoder.failNextEncode()],
    ["media/write-failed", (adapters) => adapters.mediaStore.failNextCall("put")],
    ["storage/write-failed", (adapters) => adapters.storage.failNextWrite()],
  ])("leaves no reference and no file after %s", async (code, injectFailure) => {
    const { adapters, store, savePhoto } = await setUpMedia();
    injectFailure(adapters);
    await expect(savePhoto()).rejects.toMatchObject({ code });
    expect(store.getStudentRecords(STUDENT_ID).student.photoId).toBeNull();
    expect(adapters.mediaStore.images.size).toBe(0);
  });

  test("saves the record only after a slow MediaStore has the image", async () => {
    const { adapters, media } = await setUpMedia();
    adapters.mediaStore.setDelay(5);
    const wasStored = await media.saveImage(PHOTO_URI, (imageId) => adapters.mediaStore.images.has(imageId));
    expect(wasStored).toBe(true);
  });

  test("shows the full image when the thumbnail cannot be written", async () => {
    const { adapters, media, savePhoto } = await setUpMedia();
    adapters.mediaStore.failNthCall("put", 2);
    const { photoId } = await savePhoto();
    expect(await media.getImageUri(photoId, { isThumbnail: true })).toBe(await adapters.mediaStore.getUri(photoId));
  });
});

describe("getImageUri", () => {
  test("resolves with null for an image on another device", async () => {
    const { media } = await setUpMedia();
    expect(await media.getImageUri("remote-image", { isThumbnail: true })).toBeNull();
  });

  test("creates the thumbnail of an imported image once", async () => {
    const { adapters, media } = await setUpMedia();
    await media.importImage("imported", BYTES);
    await Promise.all([1, 2].map(() => media.getImageUri("imported", { isThumbnail: true })));
    expect(adapters.imageEncoder.encodedImages).toHaveLength(1);
  });
});

describe("removeUnreferencedImages", () => {
  test("keeps an image whose record is not yet saved", async () => {
    const { media, updateStudent } = await setUpMedia();
    const student = await media.saveImage(PHOTO_URI, async (photoId) => {
      await media.removeUnreferencedImages();
      return updateStudent({ photoId });
    });
    expect(await media.listStoredImageIds()).toEqual([student.photoId]);
  });

  test("keeps an image that is imported while a slow cleanup is removing the same id", async () => {
    const { adapters, media, updateStudent } = await setUpMedia();
    await media.importImage("photo", BYTES);
    adapters.mediaStore.setDelay(5);
    const cleanup = media.removeUnreferencedImages();
    await media.listStoredImageIds();
    await media.runWithoutCleanup(async () => {
      await media.importImage("photo", BYTES);
      await updateStudent({ photoId: "photo" });
    });
    await cleanup;
    expect(await media.getImageBytes("photo")).toEqual(BYTES);
  });

  test("keeps the photo of a soft-deleted student", async () => {
    const { media, savePhoto, updateStudent } = await setUpMedia();
    const { photoId } = await savePhoto();
    await updateStudent({ deleted: true });
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).toEqual([photoId]);
  });

  test("removes the photo and thumbnail of a purged student", async () => {
    const { adapters, media, store, savePhoto, updateStudent } = await setUpMedia();
    await savePhoto();
    await updateStudent({ deleted: true });
    await store.edit((transaction) => transaction.purgeStudent(STUDENT_ID));
    await media.removeUnreferencedImages();
    expect(adapters.mediaStore.images.size).toBe(0);
  });

  test("keeps a replaced signature that an issued endorsement uses", async () => {
    const endorsements = [buildEndorsement({ signer: buildSigner({ signatureImageId: "old-signature" }) })];
    const { media } = await setUpMedia({ seed: { students: [buildStudent()], endorsements } });
    await media.importImage("old-signature", BYTES);
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).toEqual(["old-signature"]);
  });

  test.each(["listIds", "remove"])("removes an orphan on the next run after %s throws", async (methodName) => {
    const { adapters, media } = await setUpMedia();
    await media.importImage("orphan", BYTES);
    adapters.mediaStore.failNextCall(methodName);
    await media.removeUnreferencedImages();
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).toEqual([]);
  });
});

describe.each([
  ["quarantined", "{ truncated"],
  ["newer-format", JSON.stringify({ formatVersion: 999 })],
])("with a %s partition", (_, storedValue) => {
  /** Restarts with the partition of a second student replaced by storedValue. */
  async function restartWithUnreadablePartition() {
    const students = [buildStudent({ photoId: "readable" }), buildStudent({ id: "student-2", photoId: "unreadable" })];
    const { adapters } = await setUpMedia({
      seed: { students, instructor: buildInstructor({ signatureImageId: "signature" }) },
    });
    for (const imageId of ["readable", "unreadable", "signature"]) adapters.mediaStore.images.set(imageId, BYTES);
    const partitionKey = [...adapters.storage.values.keys()].find((key) => key.includes("student-2"));
    adapters.storage.values.set(partitionKey, storedValue);
    const context = await setUpMedia({ adapters, seed: {} });
    context.media.start();
    await context.media.removeUnreferencedImages();
    return context;
  }

  test("keeps an image that may belong to it", async () => {
    const { media } = await restartWithUnreadablePartition();
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).toContain("unreadable");
  });

  test("keeps a removed signature, which its endorsements may use", async () => {
    const { media, store } = await restartWithUnreadablePartition();
    await store.edit((transaction) =>
      transaction.update("instructor", store.getInstructor(), { signatureImageId: null }),
    );
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).toContain("signature");
  });

  test("still removes a photo that a readable record has dropped", async () => {
    const { media, updateStudent } = await restartWithUnreadablePartition();
    await updateStudent({ photoId: null });
    await media.removeUnreferencedImages();
    expect(await media.listStoredImageIds()).not.toContain("readable");
  });
});
