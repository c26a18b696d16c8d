export function createStudentService() {
  return {};
}
