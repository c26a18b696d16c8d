export function createFakeHaptics() {
  let impactCount = 0;
  return {
    async playLightImpact() {
      impactCount += 1;
    },

    getImpactCount: () => impactCount,
  };
}
