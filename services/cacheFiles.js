const PREFERENCE_NAME = "cacheFiles";
/** Android reports a share as finished before the receiving app has read the file, so a file is kept for a while. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/**
 * Tracks the cache files that hold students' data, so that they are removed even after the app was killed. kind is
 * "archive" for a written backup, "picked" for the document picker's copy, "pdf" or "photo". No method rejects.
 */
export function createCacheFiles({ adapters: { files, clock }, preferences, log }) {
  const listTrackedFiles = () => preferences.get(PREFERENCE_NAME) ?? [];
  const logFailure = (error) => log.warn("Cache file maintenance failed", { error });

  async function removeUris(uris) {
    if (uris.length === 0) return;
    await Promise.all(uris.map((uri) => files.removeFile(uri).catch(logFailure)));
    const remainingFiles = listTrackedFiles().filter((file) => !uris.includes(file.uri));
    await preferences.set(PREFERENCE_NAME, remainingFiles).catch(logFailure);
  }

  function removeMatchingFiles(isObsolete) {
    const obsoleteFiles = listTrackedFiles().filter(isObsolete);
    return removeUris(obsoleteFiles.map((file) => file.uri));
  }

  const isExpired = (file) => clock.getNow().getTime() - file.createdAtMs > RETENTION_MS;

  return {
    async trackFile(kind, uri) {
      const otherFiles = listTrackedFiles().filter((file) => file.uri !== uri);
      const file = { kind, uri, createdAtMs: clock.getNow().getTime() };
      await preferences.set(PREFERENCE_NAME, [...otherFiles, file]).catch(logFailure);
    },
    removeFile: (uri) => removeUris([uri]),
    removeFilesOfKind: (kind) => removeMatchingFiles((file) => file.kind === kind),
    /** Removes the files that earlier launches left. No restore is in progress yet, so no picked file is in use. */
    start() {
      removeMatchingFiles((file) => file.kind === "picked" || isExpired(file));
      return () => {};
    },
  };
}
