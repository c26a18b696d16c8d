export const WORDING_ROUTES = {};
