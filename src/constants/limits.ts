/** Input limits that the server also enforces. Text lengths count Unicode code points. */
export const NOTE_MAX_LENGTH = 500;
export const THOUGHT_TEXT_MAX_LENGTH = 2000;
export const ALIAS_MAX_LENGTH = 40;
export const DISPLAY_NAME_MAX_LENGTH = 80;
export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_BYTES = 72;
export const VERIFICATION_CODE_LENGTH = 8;
export const INVITATION_CODE_LENGTH = 32;
export const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
