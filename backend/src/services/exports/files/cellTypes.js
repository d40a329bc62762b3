const numberText = (least, most = least) =>
  new Intl.NumberFormat('en', {
    minimumFractionDigits: least,
    maximumFractionDigits: most,
    signDisplay: 'negative',
  }).format;

const twoDecimals = numberText(2);
const oneDecimal = numberText(1);
const same = value => value;

// `toText` is what the PDF prints. The spreadsheet stores `toStored` of the
// value and shows it in `numFmt`.
export const CELL_TYPES = {
  text: {toText: same, toStored: same, numFmt: '@'},
  day: {toText: same, toStored: day => new Date(day), numFmt: 'yyyy-mm-dd'},
  money: {
    isNumber: true,
    toText: cents => twoDecimals(cents / 100),
    toStored: cents => cents / 100,
    numFmt: '#,##0.00',
  },
  percent: {
    isNumber: true,
    toText: percent => `${oneDecimal(percent)}%`,
    toStored: percent => percent / 100,
    numFmt: '#,##0.0%',
  },
  points: {isNumber: true, toText: oneDecimal, toStored: same, numFmt: '0.0'},
  quantity: {isNumber: true, toText: numberText(0, 6), toStored: same},
};

// Words such as "new" stand as they are among numbers.
const typeOf = (cell, type) =>
  CELL_TYPES[type].isNumber && typeof cell === 'string'
    ? CELL_TYPES.text
    : CELL_TYPES[type];

const isBlank = cell => cell === null || cell === '';

export const cellText = (cell, {type}) =>
  isBlank(cell) ? '' : typeOf(cell, type).toText(cell);

export const storedCell = (cell, {type}) =>
  isBlank(cell) ? null : typeOf(cell, type).toStored(cell);
