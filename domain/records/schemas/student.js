import { STUDENT_STATUS_LABELS, TRAINING_PATH_LABELS } from "../../../constants/labels";
import { BOOLEAN, defineEnum, defineOptional, OPTIONAL_ID, OPTIONAL_INSTANT, OPTIONAL_TEXT, TEXT } from "../fieldTypes";

const STATUS = defineEnum(STUDENT_STATUS_LABELS);

export const STUDENT_FIELDS = {
  firstName: TEXT,
  middleName: TEXT,
  lastName: TEXT,
  email: OPTIONAL_TEXT,
  phone: OPTIONAL_TEXT,
  certNumber: OPTIONAL_TEXT,
  trainingPath: defineEnum(TRAINING_PATH_LABELS),
  status: STATUS,
  statusBeforeArchive: defineOptional(STATUS.isValid),
  photoId: OPTIONAL_ID,
  notes: TEXT,
  templateId: OPTIONAL_ID,
  isMedicalRequired: { ...BOOLEAN, defaultValue: true },
  createdAt: OPTIONAL_INSTANT,
  updatedAt: OPTIONAL_INSTANT,
  deletedAt: OPTIONAL_INSTANT,
};
