export const STUDENT_DETAIL_ROUTES = {};
