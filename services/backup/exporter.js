import { getArchiveFileName } from "../../domain/backup/format";
import { toLocalDate } from "../../domain/dates";
import { AppError } from "../../domain/errors";
import { createArchiveWriter } from "./archiveWriter";
import { assertNotCancelled, startPhase } from "./progress";

/**
 * Writes backups and opens the share sheet. options is { signal, onProgress }, as startPhase describes. Both methods
 * resolve with { status, plan, partNumber }, where status is "shared" or "cancelled".
 */
export function createBackupExporter({ adapters, store, media, log, cacheFiles, history }) {
  const writer = createArchiveWriter({ adapters, media, log });

  async function writeAndShare({ plan, partNumber, outputFile }, options) {
    try {
      await writer.writePart({ plan, partNumber, outputFile }, options);
    } finally {
      await outputFile.close();
    }
    assertNotCancelled(options.signal);
    startPhase("sharing", 0, options);
    return adapters.share.shareFile({ uri: outputFile.uri, mimeType: "application/zip", title: "Shirttail backup" });
  }

  async function shareBackupPart(plan, partNumber, options = {}) {
    const partCount = plan.parts.length;
    const fileName = getArchiveFileName(toLocalDate(plan.createdAt), partNumber, partCount);
    const outputFile = await adapters.files.createCacheFile(fileName);
    await cacheFiles.trackFile("archive", outputFile.uri);
    let status;
    try {
      status = await writeAndShare({ plan, partNumber, outputFile }, options);
    } finally {
      if (status !== "shared") await cacheFiles.removeFile(outputFile.uri);
    }

    if (status === "shared") {
      const imageFiles = plan.parts[partNumber - 1];
      await history.recordArchive({ imageFiles, createdAt: plan.createdAt });
      log.info("Backup shared", { partNumber, partCount, imageCount: imageFiles.length });
    }
    return { status, plan, partNumber };
  }

  return {
    /** Shares the first archive. When plan.parts has more than one, pass plan to shareBackupPart for the others. */
    async createBackup(options = {}) {
      const { newerFormatCount } = store.getLoadProblems();
      if (newerFormatCount > 0) {
        throw new AppError("storage/newer-format", `Cannot export ${newerFormatCount} partitions of a newer format`);
      }
      await store.verifyRecords();
      await cacheFiles.removeFilesOfKind("archive");
      return media.runWithoutCleanup(async () => {
        const plan = await writer.planBackup(store.exportTables(), options);
        return shareBackupPart(plan, 1, options);
      });
    },
    shareBackupPart,
  };
}
