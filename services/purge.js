export function createPurgeService() {
  return { start: () => () => {} };
}
