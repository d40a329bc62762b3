const MEGABYTE = 2 ** 20;

// 5 million lines with every column filled are about 700 MB of CSV, and a full
// Excel sheet of them unpacks to about as much.
export const MAX_CSV_BYTES = 4096 * MEGABYTE;
export const MAX_XLSX_BYTES = 200 * MEGABYTE;
export const MAX_UNPACKED_XLSX_BYTES = 1024 * MEGABYTE;
export const MAX_ROW_LENGTH = 1000000;
export const MAX_TEXT_LENGTH = 10000;
export const MAX_WHOLE_DIGITS = 12;
export const MAX_PROBLEMS = 10000;
export const SAMPLE_ROWS = 200;

export const inMegabytes = bytes =>
  `${(bytes / MEGABYTE).toLocaleString('en')} MB`;
