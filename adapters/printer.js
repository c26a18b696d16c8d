import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

// Only iOS reads this option. On Android, the margins come from the @page rule in the HTML.
const IOS_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer = {
  /** Renders `html` as a US Letter PDF named `fileName` in the cache directory; resolves with its URI. */
  async printToFile({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS_PT });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
