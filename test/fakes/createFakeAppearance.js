export function createFakeAppearance() {
  return { setColorScheme() {}, async setBackgroundColor() {} };
}
