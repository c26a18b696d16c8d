// Entry point of `npm run check-bundles`: exports the production entry for iOS and Android, and fails when a bundle's
// source map lists a file from dev/ or test/.
const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "build/bundles";
const REQUIRED_SOURCE = "/adapters/createDeviceAdapters.js";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // --no-bytecode, because the Hermes compiler has no build for Linux on Arm; --no-minify only saves time.
  const outputArguments = ["--output-dir", OUTPUT_DIRECTORY, "--source-maps", "--no-bytecode", "--no-minify"];
  execFileSync("npx", ["expo", "export", "--max-workers", "2", ...platformArguments, ...outputArguments], {
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function listBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // Proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
