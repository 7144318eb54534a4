export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_PRICE = '1000000.00';
export const MAX_WALLET_AMOUNT = '100000000.00';
export const MAX_MARKUP_PERCENT = '1000.00';
/** The largest value of a numeric(16,2) column. */
export const MAX_TOTAL = '99999999999999.99';

export const MAX_NIGHTS = 30;
export const MAX_ROOMS = 9;
export const MAX_GUESTS_PER_ROOM = 20;
export const MAX_ADD_ON_QUANTITY = 20;
export const MAX_ADD_ONS_PER_HOTEL = 100;
export const MAX_YEARS_AHEAD = 2;
export const MAX_FREE_CANCELLATION_DAYS = 365;

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_PDF_REPORT_ROWS = 5000;
