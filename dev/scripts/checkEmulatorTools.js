// Exits with an explanation when a program that the Firebase emulators need is not on the PATH.
const { spawnSync } = require("node:child_process");

const REQUIRED_TOOLS = [
  { command: "firebase --version", description: "the Firebase CLI 14 (npm install --global firebase-tools@14)" },
  { command: "java -version", description: "Java 17 or newer" },
];

const missingTools = REQUIRED_TOOLS.filter(({ command }) => spawnSync(command, { shell: true }).status !== 0);
if (missingTools.length > 0) {
  for (const { command, description } of missingTools) {
    console.error(`"${command}" failed. The Firebase emulators need ${description}.`);
  }
  console.error('To run the app without them, and so without sync, use "npm run dev:offline".');
  process.exit(1);
}
