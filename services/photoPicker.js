const PENDING_TARGET_PREFERENCE = "pendingPhotoTarget";

/** Opens the system camera or photo library. Android may kill the app meanwhile, so the target is persisted first. */
export function createPhotoPickerService({ adapters: { imagePicker }, preferences, log, cacheFiles }) {
  /** The picker leaves a full-size copy, with its metadata, in the cache directory. */
  async function trackPickedFile(result) {
    if (result.status === "picked") await cacheFiles.trackFile("photo", result.uri);
  }

  /** A failed write only disables recovery, so it does not block the picker. */
  function setPendingTarget(target) {
    return preferences
      .set(PENDING_TARGET_PREFERENCE, target)
      .catch((error) => log.warn("Pending photo target write failed", { error }));
  }

  /** source is "camera" or "library". target is any JSON value that says what the photo is for. */
  async function pickPhoto(source, target) {
    await setPendingTarget(target);
    try {
      const result = await (source === "camera" ? imagePicker.takePhoto() : imagePicker.chooseFromLibrary());
      await trackPickedFile(result);
      return result;
    } finally {
      await setPendingTarget(null);
    }
  }

  /** Resolves, once, with the { uri, target } of a photo picked while the app was killed; otherwise with null. */
  async function recoverPhoto() {
    const target = preferences.get(PENDING_TARGET_PREFERENCE);
    if (!target) return null;
    try {
      const result = await imagePicker.getPendingResult();
      await trackPickedFile(result);
      return result.status === "picked" ? { uri: result.uri, target } : null;
    } catch (error) {
      log.warn("Photo recovery failed", { error });
      return null;
    } finally {
      await setPendingTarget(null);
    }
  }

  return { pickPhoto, recoverPhoto };
}
