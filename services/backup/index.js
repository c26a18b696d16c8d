import { createBackupExporter } from "./exporter";
import { createBackupHistory } from "./history";
import { createBackupImporter } from "./importer";

export function createBackupService(dependencies) {
  const history = createBackupHistory(dependencies);

  return {
    ...createBackupExporter({ ...dependencies, history }),
    ...createBackupImporter({ ...dependencies, history }),
    getStatus: history.getStatus,
    /** Listeners are called after each backup, restore and image import. */
    subscribe: history.subscribe,
  };
}
