import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

/** The headless shell comes first, because it opens a page faster than the full browser. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findExecutableOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((filePath) => existsSync(filePath));
}

/** Launches the browser at CHROMIUM_PATH, or the first one on the PATH. */
export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutableOnPath();
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on the PATH. Install one, or set CHROMIUM_PATH.`);
  }
  // Hinting rounds glyph advances to whole pixels, so text would wrap differently than on a phone.
  return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"] });
}
