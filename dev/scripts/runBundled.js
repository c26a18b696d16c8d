// Usage: node [node options] dev/scripts/runBundled.js <entry file> [arguments]
// Runs a script that imports the app's modules, whose extensionless imports Node cannot resolve by itself.
const { spawnSync } = require("node:child_process");
const path = require("node:path");
const { buildSync } = require("esbuild");

const [entryFile, ...scriptArguments] = process.argv.slice(2);
const outfile = path.resolve("build/scripts", entryFile);

buildSync({ entryPoints: [entryFile], outfile, bundle: true, platform: "node", packages: "external" });
const { status } = spawnSync(process.execPath, [...process.execArgv, outfile, ...scriptArguments], {
  stdio: "inherit",
});
process.exitCode = status ?? 1;
