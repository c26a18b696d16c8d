export function createInstructorService() {
  return {};
}
