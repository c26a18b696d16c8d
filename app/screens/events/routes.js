export const EVENT_ROUTES = {};
