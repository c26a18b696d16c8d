export function createSyncService() {
  return { start: () => () => {}, syncNow: async () => {} };
}
