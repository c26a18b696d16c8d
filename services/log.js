import { MAX_LOG_ENTRY_COUNT } from "../constants/limits";
import { formatLogEntry } from "../domain/logEntry";
import { createSerialQueue } from "./serialQueue";

const LOG_FILE_NAME = "debug-log.txt";

/** The log has nowhere to report its own file errors, and must never fail its caller. Entries stay in memory. */
function ignoreFileError() {}

/** Loads the debug log, which keeps its last MAX_LOG_ENTRY_COUNT entries across restarts. */
export async function loadLog({ adapters: { files, clock } }) {
  const storedText = await files.readTextFile(LOG_FILE_NAME).catch(ignoreFileError);
  const enqueueWrite = createSerialQueue();
  let lines = storedText ? storedText.split("\n") : [];
  let writtenLines = lines;

  async function writeFile() {
    if (writtenLines === lines) return;
    writtenLines = lines;
    await files.writeTextFile(LOG_FILE_NAME, lines.join("\n")).catch(ignoreFileError);
  }

  function appendEntry(level, message, details) {
    lines = [...lines, formatLogEntry({ at: clock.getNow(), level, message, details })].slice(-MAX_LOG_ENTRY_COUNT);
    enqueueWrite(writeFile);
  }

  return {
    info: (message, details) => appendEntry("info", message, details),
    warn: (message, details) => appendEntry("warn", message, details),
    error: (message, details) => appendEntry("error", message, details),
    exportText: () => lines.join("\n"),
  };
}
