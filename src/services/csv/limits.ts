export const MAX_FILE_MEBIBYTES = 20;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_BOOK_COUNT = 100;
