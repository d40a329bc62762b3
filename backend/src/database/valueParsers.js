const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

// Both databases give plain JSON values: days stay text, so that no time zone
// moves them, and cents are exact as numbers up to 90 trillion.
export const VALUE_PARSERS = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: text => text,
  [TIMESTAMPTZ]: text => new Date(text).toISOString(),
};
