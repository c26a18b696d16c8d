// A scene is { name, options, run }. `options` go to openApp (test/browser/support/launchPreview.js), with sample data
// on by default. `run(page)` takes the app from its first screen to the state to capture.
import { openTab } from "../steps";

export default [
  { name: "first-launch", options: { sampleData: false } },
  { name: "students" },
  { name: "upcoming", run: (page) => openTab(page, "Upcoming") },
  { name: "templates", run: (page) => openTab(page, "Templates") },
  { name: "settings", run: (page) => openTab(page, "Settings") },
];
