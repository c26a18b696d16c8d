import { listPhotoIds, listReferencedImageIds } from "../../domain/photos/imageIds";
import { listVisibleRecords } from "../../domain/records/partitionViews";
import { createImageHolds } from "./imageHolds";

/** Returns the images of the tables of one partition; none for a deleted student, who has a retention period already. */
function listVisibleImageIds({ instructor, student, document, endorsement }) {
  if (student?.[0].deleted) return [];
  const children = { document: listVisibleRecords(document), endorsement: listVisibleRecords(endorsement) };
  return listReferencedImageIds({ instructor, student, ...children });
}

/** Removes the images that no record refers to, except those whose record may return. */
export function createImageCleanup({ imageFiles, store, preferences, calendar, log }) {
  const holds = createImageHolds({ preferences, calendar, log });
  let areRecordsMissing = false;
  let activeTaskCount = 0;
  let cleanupQueue = Promise.resolve();

  /** Includes soft-deleted students, and skips the item progress that makes store.exportTables() slow. */
  function getImageTables() {
    const allStudentRecords = [...store.listStudentRecords(), ...store.listDeletedStudentRecords()];
    return {
      instructor: [store.getInstructor()],
      student: allStudentRecords.map(({ student }) => student),
      document: allStudentRecords.flatMap(({ documents }) => documents),
      endorsement: allStudentRecords.flatMap(({ endorsements }) => endorsements),
    };
  }

  async function runCleanup() {
    await store.verifyRecords();
    const storedImageIds = await imageFiles.listImageIds();
    const { quarantinedCount } = store.getLoadProblems();
    if (areRecordsMissing || quarantinedCount !== holds.getQuarantinedCount()) {
      await holds.holdIndefinitely(storedImageIds, quarantinedCount);
      areRecordsMissing = false;
    }
    if (activeTaskCount > 0) return;

    const tables = getImageTables();
    const referencedIds = new Set(listReferencedImageIds(tables));
    // A signature stays held, because a missing endorsement may share it with a present one.
    await holds.releaseHolds(listPhotoIds(tables));
    for (const imageId of storedImageIds.filter((id) => !referencedIds.has(id) && !holds.isHeld(id))) {
      await imageFiles.removeImage(imageId).catch((error) => log.warn("Image removal failed", { error }));
    }
  }

  /** Never rejects: the next cleanup retries. During runWithoutCleanup it defers to the cleanup that follows. */
  function removeUnreferencedImages() {
    cleanupQueue = cleanupQueue.then(runCleanup).catch((error) => log.warn("Image cleanup failed", { error }));
    return cleanupQueue;
  }

  /** Runs task, which may store images before their records exist, and cleans up when the last such task settles. */
  async function runWithoutCleanup(task) {
    activeTaskCount += 1;
    try {
      await cleanupQueue;
      return await task();
    } finally {
      activeTaskCount -= 1;
      await removeUnreferencedImages();
    }
  }

  /** The device that dropped an image could not see it or back it up, so the image gets a retention period. */
  function handleStoreChange({ source, previousPartitions }) {
    if (source !== "pull") return;
    const tables = getImageTables();
    const referencedIds = new Set(listReferencedImageIds(tables));
    const previousIds = previousPartitions.flatMap((partition) => listVisibleImageIds(partition.tables));
    holds.holdForRetentionPeriod(previousIds.filter((id) => !referencedIds.has(id)));
    holds.releaseHolds(listPhotoIds(tables));
  }

  /** Verifies the records, then removes what a crash, or a deletion on another device, left behind. */
  function startCleanup() {
    // An empty store is a first launch, which has no images, or storage that the system discarded as corrupt.
    const { isEmpty, newerFormatCount } = store.getLoadProblems();
    areRecordsMissing = isEmpty || newerFormatCount > 0;
    removeUnreferencedImages();
    return store.subscribe(handleStoreChange);
  }

  return { startCleanup, runWithoutCleanup, removeUnreferencedImages };
}
