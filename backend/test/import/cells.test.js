import {companyCurrency} from '../../src/services/import/cells/currency.js';
import {createDateReader} from '../../src/services/import/cells/dates.js';
import {Unsettled} from '../../src/services/import/cells/formats.js';
import {
  createNumberReader,
  times,
  toCents,
} from '../../src/services/import/cells/numbers.js';

function thrownBy(read) {
  try {
    return read();
  } catch (error) {
    return error;
  }
}

const readNumber = (cell, {mark, currency = 'USD'} = {}) =>
  createNumberReader(mark, companyCurrency(currency)).read(cell);

const readDate = (cell, order) =>
  createDateReader(order, 'America/New_York').read(cell);

test.each([
  ['1200', 120000],
  ['1,200.50', 120050],
  ['1.200,50', 120050],
  ['1 200,50', 120050],
  ['1\u202f200,50', 120050],
  ["1'200.50", 120050],
  ['12,34,567.00', 123456700],
  ['1.234.567', 123456700],
  ['$1,200.50', 120050],
  ['US$ 5', 500],
  ['5.5 USD', 550],
  ['+5', 500],
  ['.5', 50],
  ['-$23.50', -2350],
  ['$-23.50', -2350],
  ['($23.50)', -2350],
  ['$ (23.50)', -2350],
  ['23,50-', -2350],
  ['−23.50', -2350],
  ['$ -', 0],
  ['1.2E+03', 120000],
  ['0,125', 13],
  [1.005, 101],
  [0.1 + 0.2, 30],
  [1e-7, 0],
])('%p is %p cents', (cell, cents) => {
  expect(toCents(readNumber(cell))).toBe(cents);
});

test.each([
  ['1.005', 101],
  ['-1.005', -101],
  ['2.675', 268],
  ['0.00499999', 0],
  ['-0.004', 0],
  ['99.995', 10000],
])('%s rounds half away from zero to %p cents', (plain, cents) => {
  expect(toCents(plain)).toBe(cents);
});

test('a unit cost is multiplied in decimal', () => {
  expect(toCents(times('0.335', '3'))).toBe(101);
  expect(toCents(times('1.15', '-0.1'))).toBe(-12);
});

test.each([
  'ten',
  '12 kg',
  '5%',
  '1,2,3',
  '1.2.3',
  '--5',
  '(-5)',
  '(5',
  '#REF!',
  '2026-03-16',
  '12 CR',
])('%p is not a number', cell => {
  expect(thrownBy(() => readNumber(cell))).toEqual({reason: 'is not a number'});
});

test("only the company's currency is taken", () => {
  expect(readNumber('1.200,50 €', {currency: 'EUR'})).toBe('1200.50');
  for (const cell of ['€5', '5 EUR', 'CA$5']) {
    expect(thrownBy(() => readNumber(cell)).reason).toMatch(
      /company's currency, USD/,
    );
  }
});

test.each(['1.234', '1,234'])('%s needs its decimal mark settled', cell => {
  expect(thrownBy(() => readNumber(cell))).toBeInstanceOf(Unsettled);
  expect(readNumber(cell, {mark: cell[1]})).toBe('1.234');
});

test.each([
  '2026-03-16',
  '2026/3/16',
  '20260316',
  '16.03.2026',
  '3/16/26',
  '16-Mar-26',
  '16MAR2026',
  'Monday, March 16, 2026',
  '16th of March 2026',
  '16. März 2026',
  '16 mars 2026',
  '3/16/2026 11:45:10 PM',
  '2026-03-16 00:00:00.000',
  '2026-03-16T23:30:00-08:00',
  '2026-03-16T00:00:00Z',
  '2026-03-17T02:00:00Z',
  '46097',
  46097.99,
])('%p is 16 March 2026 in New York', cell => {
  expect(readDate(cell)).toBe('2026-03-16');
});

test.each([
  '2026-02-30',
  '31/04/2026',
  '13/13/2026',
  'March 2026',
  '0026-03-16',
  'soon',
  '1001',
])('%p is not a real date', cell => {
  expect(thrownBy(() => readDate(cell))).toEqual({
    reason: 'is not a real date',
  });
});

test('a date that reads both ways needs its order settled', () => {
  expect(thrownBy(() => readDate('01/02/2026'))).toBeInstanceOf(Unsettled);
  expect(readDate('01/02/2026', 'dmy')).toBe('2026-02-01');
  expect(readDate('01/02/2026', 'mdy')).toBe('2026-01-02');
  expect(readDate('03/03/2026')).toBe('2026-03-03');
});
