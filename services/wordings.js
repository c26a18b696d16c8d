export function createWordingService() {
  return {};
}
