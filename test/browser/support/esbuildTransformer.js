// Jest transformer of the browser tests. Expo's Babel preset rewrites an async function to call helpers, which do not
// exist in the page when the function is passed to page.evaluate.
const { transformSync } = require("esbuild");

module.exports = {
  process: (source, sourcefile) => transformSync(source, { sourcefile, format: "cjs", sourcemap: "both" }),
};
