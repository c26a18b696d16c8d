export function createMediaService() {
  return { start: () => () => {} };
}
