export function createEndorsementService() {
  return {};
}
