/** Text limits count Unicode code points; see `countCharacters`. */
export const MAX_TAB_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_HEADING_LENGTH = 80;
export const MAX_BODY_LENGTH = 100_000;
export const MAX_PASTE_LENGTH = 2_000_000;

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const TAB_COLOR_COUNT = 8;

export const DAY_MS = 24 * 60 * 60 * 1000;
/** Time between a soft delete and the purge of the record. */
export const DELETED_RETENTION_MS = 30 * DAY_MS;
