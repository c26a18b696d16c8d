import { strToU8 } from "fflate";

/** The name is fixed, so each export replaces the previous one in the cache. */
const EXPORT_FILE_NAME = "Shirttail-debug-log.txt";

/** Opens the share sheet with the debug log as a text file. Resolves with "shared" or "cancelled". */
export async function shareDebugLog({ adapters: { appInfo, clock, files, share }, log }) {
  const header = `Shirttail ${appInfo.version} debug log, exported ${clock.getNow().toISOString()}`;
  const file = await files.createCacheFile(EXPORT_FILE_NAME);
  try {
    file.write(strToU8(`${header}\n\n${log.exportText()}\n`));
  } finally {
    await file.close();
  }
  return share.shareFile({ uri: file.uri, mimeType: "text/plain", title: "Shirttail debug log" });
}
