import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

/**
 * Writes `content` to a temporary file and moves it to `destinationFile`, so a reader never sees a partial file.
 * The system clears a temporary file that an interrupted write leaves in the cache directory.
 */
export async function writeFileAtomically(destinationFile, content) {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  temporaryFile.write(content);
  await temporaryFile.move(destinationFile, { overwrite: true });
}
