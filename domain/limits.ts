export const MAX_ITEM_COUNT = 500;
export const MAX_PHOTO_COUNT = 12;

export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_PREFIX_LENGTH = 20;

export const MAX_QUANTITY_THOUSANDTHS = 999_999_999;
export const MAX_AMOUNT_CENTS = 999_999_999_999;
export const MAX_PERCENT_THOUSANDTHS = 100_000;
export const MAX_SEQ = 999_999_999;
export const MAX_TERM_DAYS = 3_650;

export const MAX_PICKED_IMAGE_BYTES = 40_000_000;
export const MAX_BACKUP_BYTES = 1_000_000_000;
export const MAX_LOGO_WIDTH_PIXELS = 600;
export const MAX_PHOTO_SIDE_PIXELS = 1_280;
