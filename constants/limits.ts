const MB = 1024 * 1024;

export const TITLE_MAX_LENGTH = 200;
export const REPEAT_MAX_INTERVAL = 99;
export const REMINDER_MAX_OFFSET_DAYS = 365;

export const ATTACHMENT_MAX_BYTES = 25 * MB;
export const ATTACHMENTS_PER_TASK = 10;

export const NOTE_MAX_BYTES = 5 * MB;
export const IMPORT_TEXT_MAX_BYTES = 20 * MB;
export const IMPORT_MAX_ROWS = 100_000;
export const KEEP_MAX_BYTES = 200 * MB;
export const KEEP_MAX_NOTES = 50_000;
