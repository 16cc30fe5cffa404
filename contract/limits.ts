const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const PAGE_SIZE = 50;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_NAME_LENGTH = 80;
export const MAX_CLASS_NAME_LENGTH = 20;
export const MAX_STUDENT_NUMBER_LENGTH = 32;
export const MAX_CODE_LENGTH = 100;
export const MAX_REASON_LENGTH = 200;
export const MAX_SUPPORT_TEXT_LENGTH = 1000;

export const MAX_DISHES_PER_DAY = 12;
export const MAX_CAPACITY = 1_000_000;
export const MAX_MENU_RANGE_DAYS = 366;
export const MAX_REPORT_RANGE_DAYS = 3660;

export const MAX_PRICE_CENTS = 100_00;
export const MIN_TOP_UP_CENTS = 10_00;
export const MAX_TOP_UP_CENTS = 200_00;
export const TOP_UP_STEP_CENTS = 5_00;
export const MAX_SALE_CENTS = 200_00;
export const MAX_ADJUSTMENT_CENTS = 10_000_00;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_IMPORT_UNPACKED_BYTES = 50 * MEGABYTE;
export const MAX_IMPORT_ROWS = 20_000;
