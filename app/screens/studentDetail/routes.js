import StudentDetailScreen from "./StudentDetailScreen";

export const STUDENT_DETAIL_ROUTES = { StudentDetail: StudentDetailScreen };
