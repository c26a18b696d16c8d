import InstructorRecordScreen from "./InstructorRecordScreen";

export const INSTRUCTOR_RECORD_ROUTES = { InstructorRecord: InstructorRecordScreen };
