export function createReminderService() {
  return { start: () => () => {} };
}
