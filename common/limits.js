export const MAX_REPORT_ROWS = 5000;
export const MAX_GROUPINGS = 2;
export const MAX_FILTER_KEYS = 200;
export const MAX_PERIOD_YEARS = 5;
export const MAX_CODE_LENGTH = 200;
export const CHART_ROWS = 10;
export const PAGE_LINES = 100;
export const MAX_EXPORT_LINES = 50000;
export const IDLE_HOURS = 8;

const MAX_UPLOAD_MEGABYTES = 200;

export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 2 ** 20;

export const UPLOAD_TOO_LARGE = `The file is over ${MAX_UPLOAD_MEGABYTES} MB. Compress it with gzip, or load it with "sales-reporting import".`;
