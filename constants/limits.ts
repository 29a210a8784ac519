const MB = 1024 * 1024;

export const TITLE_MAX_LENGTH = 200;
/** A title and its schedule. A longer text is not searched for one. */
export const PHRASE_MAX_LENGTH = 500;
export const REPEAT_MAX_INTERVAL = 99;
export const TIMES_PER_DAY = 12;
export const DAYS_PER_MONTH = 31;
/** February can have as few working days. */
export const WORKDAY_MAX_NTH = 20;
export const CYCLE_MAX_DAYS = 365;
export const COURSE_MAX_COUNT = 999;
export const REMINDERS_PER_TASK = 5;
export const REMINDER_MAX_OFFSET_DAYS = 365;
export const RING_AGAIN_MAX_MINUTES = 240;

export const ATTACHMENT_MAX_BYTES = 25 * MB;
export const ATTACHMENTS_PER_TASK = 10;

export const NOTE_MAX_BYTES = 5 * MB;
export const IMPORT_TEXT_MAX_BYTES = 20 * MB;
export const IMPORT_MAX_ROWS = 100_000;
export const KEEP_MAX_BYTES = 200 * MB;
export const KEEP_MAX_NOTES = 50_000;
