// Entry point of `npm run icons`: renders artwork.js into assets/.
import { launchChromium } from "../../test/browser/support/launchChromium";
import { ICONS } from "./artwork";

async function renderIcons() {
  const browser = await launchChromium();
  for (const { fileName, sizePx, markup, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${markup}</svg>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

renderIcons();
