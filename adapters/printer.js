import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

export const printer = {
  /** Renders `html` as a US Letter PDF named `fileName` in the cache directory; resolves with its URI. */
  async printToFile({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
