import { listPhotoIds, listReferencedImageIds } from "../domain/images";

/** Removes the images that no record refers to. */
export function createImageCleanup({ imageFiles, store, log }) {
  /** Images known not to belong to an unreadable partition. While one exists, only these may be removed. */
  const knownImageIds = new Set();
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

  function hasUnreadablePartition() {
    const { quarantinedCount, corruptCount, newerFormatCount } = store.getLoadProblems();
    return quarantinedCount + corruptCount + newerFormatCount > 0;
  }

  async function runCleanup() {
    if (activeTaskCount > 0) return;
    const storedImageIds = await imageFiles.listImageIds();
    const candidateIds = hasUnreadablePartition()
      ? storedImageIds.filter((id) => knownImageIds.has(id))
      : storedImageIds;
    const referencedIds = new Set(listReferencedImageIds(getImageTables()));
    for (const imageId of candidateIds.filter((id) => !referencedIds.has(id))) {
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

  function registerNewImage(imageId) {
    knownImageIds.add(imageId);
  }

  /** Removes what a crash, or a deletion on another device, left behind. */
  function start() {
    if (hasUnreadablePartition()) listPhotoIds(getImageTables()).forEach((imageId) => knownImageIds.add(imageId));
    removeUnreferencedImages();
    return () => {};
  }

  return { start, registerNewImage, runWithoutCleanup, removeUnreferencedImages };
}
