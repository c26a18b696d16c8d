import RecentlyDeletedScreen from "./RecentlyDeletedScreen";
import StudentFormScreen from "./StudentFormScreen";

export const STUDENT_ROUTES = { StudentForm: StudentFormScreen, RecentlyDeleted: RecentlyDeletedScreen };
