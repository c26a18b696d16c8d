import { Directory, File, Paths } from "expo-file-system";
import { writeFileAtomically } from "./writeFileAtomically";

const FILE_EXTENSION = ".jpg";
// Ids also arrive in backups and from other devices; one that contains a path separator must not reach the file system.
const IMAGE_ID_PATTERN = /^[\w.-]+$/;

const getImageDirectory = () => new Directory(Paths.document, "images");

function getImageFile(id) {
  if (!IMAGE_ID_PATTERN.test(id)) throw new Error(`Image id must match ${IMAGE_ID_PATTERN}`);
  return new File(getImageDirectory(), `${id}${FILE_EXTENSION}`);
}

/** Stores images as files in the document directory. */
export const mediaStore = {
  async put(id, bytes) {
    getImageDirectory().create({ idempotent: true });
    await writeFileAtomically(getImageFile(id), bytes);
  },

  async get(id) {
    const file = getImageFile(id);
    return file.exists ? file.bytes() : null;
  },

  async remove(id) {
    const file = getImageFile(id);
    if (file.exists) file.delete();
  },

  async listIds() {
    const directory = getImageDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => entry.name)
      .filter((name) => name.endsWith(FILE_EXTENSION))
      .map((name) => name.slice(0, -FILE_EXTENSION.length));
  },

  /** The URI is valid for this launch only: iOS moves the document directory when the app is updated. */
  async getUri(id) {
    const file = getImageFile(id);
    return file.exists ? file.uri : null;
  },
};
