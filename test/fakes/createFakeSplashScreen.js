export function createFakeSplashScreen() {
  let isHidden = false;
  return {
    hide() {
      isHidden = true;
    },

    isHidden: () => isHidden,
  };
}
