export const STUDENT_ROUTES = {};
