import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  /** Resolves with { status: "picked", uri } of a copy in the cache directory, or with status "cancelled". */
  async pickFile() {
    // No MIME type filter: mail and cloud drive apps report inconsistent types for the same ZIP archive.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return canceled ? { status: "cancelled" } : { status: "picked", uri: assets[0].uri };
  },
};
