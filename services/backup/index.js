import { createCacheFiles } from "../cacheFiles";
import { createBackupExporter } from "./exporter";
import { createBackupHistory } from "./history";
import { createBackupImporter } from "./importer";
import { shareDebugLog } from "./shareDebugLog";

export function createBackupService(dependencies) {
  const cacheFiles = createCacheFiles(dependencies);
  const history = createBackupHistory(dependencies);

  return {
    ...createBackupExporter({ ...dependencies, cacheFiles, history }),
    ...createBackupImporter({ ...dependencies, cacheFiles, history }),
    getStatus: history.getStatus,
    /** Listeners are called after each backup, restore and image import. */
    subscribe: history.subscribe,
    shareDebugLog: () => shareDebugLog(dependencies),
    start() {
      cacheFiles.removeLeftoverFiles();
      return () => {};
    },
  };
}
