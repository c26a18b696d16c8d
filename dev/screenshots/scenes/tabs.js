// A scene is { name, options, run }. `options` go to openApp (test/browser/support/launchPreview.js), with sample data
// on by default. `run(page)` takes the app from its first screen to the state to capture.
import { openTab, pressButton } from "../steps";

async function openTabWithoutBanner(page, name) {
  await pressButton(page, "Dismiss");
  await openTab(page, name);
}

export default [
  { name: "first-launch", options: { sampleData: false } },
  { name: "students", run: (page) => openTabWithoutBanner(page, "Students") },
  { name: "upcoming", run: (page) => openTabWithoutBanner(page, "Upcoming") },
  { name: "templates", run: (page) => openTab(page, "Templates") },
  { name: "settings", run: (page) => openTab(page, "Settings") },
];
