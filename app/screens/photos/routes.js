export const PHOTO_ROUTES = {};
