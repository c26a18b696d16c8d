import { MAX_IMAGE_WIDTH_PX } from "../../constants/limits";
import { AppError } from "../../domain/errors";
import { createImageCleanup } from "./imageCleanup";
import { createImageFiles } from "./imageFiles";

/** Keeps the images on this device consistent with the records that refer to them. */
export function createMediaService({ adapters, store, preferences, calendar, log }) {
  const imageFiles = createImageFiles({ adapters, log });
  const cleanup = createImageCleanup({ imageFiles, store, preferences, calendar, log });

  async function encodeImage(uri) {
    try {
      return await adapters.imageEncoder.encodeJpeg(uri, MAX_IMAGE_WIDTH_PX);
    } catch (error) {
      throw new AppError("media/unreadable-image", "imageEncoder.encodeJpeg rejected", { cause: error });
    }
  }

  /**
   * Stores the image at uri as a JPEG, then resolves with the result of saveRecord(imageId). The file is written first,
   * so no record refers to a missing image. The cleanup that follows removes the new image if either step rejected,
   * and otherwise any image that saveRecord replaced.
   */
  function saveImage(uri, saveRecord) {
    return cleanup.runWithoutCleanup(async () => {
      const imageId = adapters.crypto.createId();
      await imageFiles.writeImage(imageId, await encodeImage(uri));
      await imageFiles.getImageUri(imageId, { isThumbnail: true });
      return saveRecord(imageId);
    });
  }

  return {
    start: cleanup.startCleanup,
    subscribe: imageFiles.subscribe,
    saveImage,
    importImage: imageFiles.writeImage,
    getImageUri: imageFiles.getImageUri,
    getCachedImageUri: imageFiles.getCachedImageUri,
    getImageBytes: imageFiles.readImage,
    getThumbnailBytes: imageFiles.readThumbnail,
    listStoredImageIds: imageFiles.listImageIds,
    runWithoutCleanup: cleanup.runWithoutCleanup,
    removeUnreferencedImages: cleanup.removeUnreferencedImages,
  };
}
