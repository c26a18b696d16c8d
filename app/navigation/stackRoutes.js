import { BACKUP_ROUTES } from "../screens/backup/routes";
import { DOCUMENT_ROUTES } from "../screens/documents/routes";
import { ENDORSEMENT_ROUTES } from "../screens/endorsements/routes";
import { EVENT_ROUTES } from "../screens/events/routes";
import { INSTRUCTOR_RECORD_ROUTES } from "../screens/instructorRecord/routes";
import { PHOTO_ROUTES } from "../screens/photos/routes";
import { REMINDER_ROUTES } from "../screens/reminders/routes";
import { SETTINGS_ROUTES } from "../screens/settings/routes";
import { STUDENT_DETAIL_ROUTES } from "../screens/studentDetail/routes";
import { STUDENT_ROUTES } from "../screens/students/routes";
import { SYNC_ROUTES } from "../screens/sync/routes";
import { TEMPLATE_ROUTES } from "../screens/templates/routes";
import { WORDING_ROUTES } from "../screens/wordings/routes";

/** The screen component of each route name. */
export const STACK_ROUTES = {
  ...BACKUP_ROUTES,
  ...DOCUMENT_ROUTES,
  ...ENDORSEMENT_ROUTES,
  ...EVENT_ROUTES,
  ...INSTRUCTOR_RECORD_ROUTES,
  ...PHOTO_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
  ...STUDENT_DETAIL_ROUTES,
  ...STUDENT_ROUTES,
  ...SYNC_ROUTES,
  ...TEMPLATE_ROUTES,
  ...WORDING_ROUTES,
};
