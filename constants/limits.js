export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_ITEM_NOTE_LENGTH = 1_000;
/** Applies to student notes, event notes, wording bodies and endorsement text. */
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_TEMPLATE_ITEM_COUNT = 500;
/** Applies to edits. A merge, an undelete or a restore is never refused for its size. */
export const MAX_PARTITION_BYTES = 1_500_000;
export const MAX_LOG_ENTRY_COUNT = 2_000;
export const MAX_IMAGE_WIDTH_PX = 2_000;
export const EXPIRING_WINDOW_DAYS = 30;
export const UPCOMING_EVENT_WINDOW_DAYS = 30;
export const DELETED_RETENTION_DAYS = 30;
