export const ENDORSEMENT_ROUTES = {};
