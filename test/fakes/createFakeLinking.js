export function createFakeLinking() {
  const openedUrls = [];
  let settingsOpenCount = 0;
  let shouldFailNextOpen = false;
  return {
    async openUrl(url) {
      if (shouldFailNextOpen) {
        shouldFailNextOpen = false;
        throw new Error("Simulated failure: no app handles the URL");
      }
      openedUrls.push(url);
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
    failNextOpen() {
      shouldFailNextOpen = true;
    },
  };
}
