export function createTemplateService() {
  return {};
}
