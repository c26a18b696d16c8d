export const INSTRUCTOR_RECORD_ROUTES = {};
