import { AppError } from "../../domain/errors";
import { createEmitter } from "../emitter";

/** Fills a photo card, about 180 points wide, on a 3x screen. */
export const THUMBNAIL_WIDTH_PX = 540;
const THUMBNAIL_SUFFIX = "_thumbnail";

function getFileId(imageId, isThumbnail) {
  return isThumbnail ? `${imageId}${THUMBNAIL_SUFFIX}` : imageId;
}

/** Stores each image in the MediaStore, beside a thumbnail that is created on first use. */
export function createImageFiles({ adapters: { mediaStore, imageEncoder }, log }) {
  const writeEmitter = createEmitter();
  const urisByFileId = new Map();
  const pendingUrisByFileId = new Map();

  async function createThumbnail(imageId) {
    const imageUri = await mediaStore.getUri(imageId);
    if (!imageUri) return null;
    const thumbnailId = getFileId(imageId, true);
    try {
      await mediaStore.put(thumbnailId, await imageEncoder.encodeJpeg(imageUri, THUMBNAIL_WIDTH_PX));
      return await mediaStore.getUri(thumbnailId);
    } catch (error) {
      // A full disk must not hide a photo that is already stored.
      log.warn("Thumbnail creation failed", { error });
      return imageUri;
    }
  }

  async function loadImageUri(imageId, isThumbnail) {
    const fileId = getFileId(imageId, isThumbnail);
    try {
      const uri = (await mediaStore.getUri(fileId)) ?? (isThumbnail ? await createThumbnail(imageId) : null);
      if (uri) urisByFileId.set(fileId, uri);
      return uri;
    } catch (error) {
      log.warn("Image lookup failed", { error });
      return null;
    }
  }

  /** Returns the uri that getImageUri has already resolved, or undefined. */
  function getCachedImageUri(imageId, { isThumbnail = false } = {}) {
    return urisByFileId.get(getFileId(imageId, isThumbnail));
  }

  /** Resolves with null when the image is not on this device. Never rejects. Concurrent calls share one lookup. */
  async function getImageUri(imageId, { isThumbnail = false } = {}) {
    const fileId = getFileId(imageId, isThumbnail);
    if (urisByFileId.has(fileId)) return urisByFileId.get(fileId);
    if (!pendingUrisByFileId.has(fileId)) {
      const pendingUri = loadImageUri(imageId, isThumbnail).finally(() => pendingUrisByFileId.delete(fileId));
      pendingUrisByFileId.set(fileId, pendingUri);
    }
    return pendingUrisByFileId.get(fileId);
  }

  /** Calls each subscriber with imageId once the image is stored. */
  async function writeImage(imageId, bytes) {
    try {
      await mediaStore.put(imageId, bytes);
    } catch (error) {
      throw new AppError("media/write-failed", `mediaStore.put rejected for imageId ${imageId}`, { cause: error });
    }
    urisByFileId.delete(imageId);
    writeEmitter.emit(imageId);
  }

  /** Removes the thumbnail first: listImageIds would never report a thumbnail left alone by an interruption. */
  async function removeImage(imageId) {
    for (const fileId of [getFileId(imageId, true), imageId]) {
      urisByFileId.delete(fileId);
      await mediaStore.remove(fileId);
    }
  }

  async function listImageIds() {
    const fileIds = await mediaStore.listIds();
    return fileIds.filter((fileId) => !fileId.endsWith(THUMBNAIL_SUFFIX));
  }

  const readImage = (imageId) => mediaStore.get(imageId);

  /** Resolves with the full image when its thumbnail cannot be created, and with null when neither is stored. */
  async function readThumbnail(imageId) {
    await getImageUri(imageId, { isThumbnail: true });
    return (await mediaStore.get(getFileId(imageId, true))) ?? readImage(imageId);
  }

  return {
    subscribe: writeEmitter.subscribe,
    getImageUri,
    getCachedImageUri,
    readImage,
    readThumbnail,
    writeImage,
    removeImage,
    listImageIds,
  };
}
