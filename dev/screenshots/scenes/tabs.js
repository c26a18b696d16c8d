// A scene is { name, options, run }. `options` go to openApp (test/browser/support/launchPreview.js), with sample data
// on by default. `run(page)` takes the app from its first screen to the state to capture.
const openTab = (name) => (page) => page.getByRole("tab", { name }).click();

export default [
  { name: "first-launch", options: { sampleData: false } },
  { name: "students" },
  { name: "upcoming", run: openTab("Upcoming") },
  { name: "templates", run: openTab("Templates") },
  { name: "settings", run: openTab("Settings") },
];
