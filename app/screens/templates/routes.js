export const TEMPLATE_ROUTES = {};
