export function createFakeAppearance() {
  let colorScheme = "system";
  let backgroundColor = null;
  return {
    setColorScheme(nextColorScheme) {
      colorScheme = nextColorScheme;
    },
    async setBackgroundColor(color) {
      backgroundColor = color;
    },

    getColorScheme: () => colorScheme,
    getBackgroundColor: () => backgroundColor,
  };
}
