import {axisOf} from '../../src/components';
import {dateFormats} from '../../src/utils/formatDates';
import {numberFormats} from '../../src/utils/formatNumbers';
import {trendOf} from '../../src/utils/trend';

const english = numberFormats('USD', 'en-US');
const german = numberFormats('EUR', 'de-DE');
const plain = text => text.replace(/\s/g, ' ');

test("money is in the device's locale and the company's currency", () => {
  expect(english.money(3357482813)).toBe('$33,574,828.13');
  expect(plain(german.money(-3357482813))).toBe('-33.574.828,13 €');
  expect(english.signedMoney(1250)).toBe('+$12.50');
  expect(english.money(-0)).toBe('$0.00');
  expect(english.money(null)).toBe('—');
});

test.each([
  [0, '$0'],
  [94900, '$949'],
  [99999, '$1K'],
  [-123456700, '-$1.23M'],
  [99996000, '$1M'],
  [250000000000, '$2.5B'],
])('%i cents is %s in short', (cents, text) => {
  expect(english.shortMoney(cents)).toBe(text);
});

test('a short amount keeps a trailing currency sign last', () => {
  expect(plain(german.shortMoney(123456700))).toBe('1,23M €');
});

test('Change % is a percentage, "new" or "—", and never minus zero', () => {
  expect(english.changePct({current: 1000, lastYear: 800, changePct: 25})).toBe(
    '25.0%',
  );
  expect(english.changePct({current: 5, lastYear: 0, changePct: null})).toBe(
    'new',
  );
  expect(english.changePct({current: 0, lastYear: 0, changePct: null})).toBe(
    '—',
  );
  expect(english.percent(-0.01)).toBe('0.0%');
});

test('more returns are worse, and more sales better', () => {
  expect(trendOf(5, 'returns')).toMatchObject({
    tone: 'negative',
    icon: 'arrow-up',
  });
  expect(trendOf(5, 'netSales')).toMatchObject({
    tone: 'positive',
    icon: 'arrow-up',
  });
  expect(trendOf(0.01, 'margin').tone).toBe('neutral');
});

test("days stay put in any zone, and moments are in the company's", () => {
  const format = dateFormats('America/Los_Angeles', 'en-US');
  expect(format.period({from: '2025-12-31', to: '2026-04-01'})).toBe(
    'Dec 31, 2025 – Apr 1, 2026',
  );
  expect(plain(format.dateTime('2026-04-01T03:00:00Z'))).toBe(
    'Mar 31, 2026, 8:00 PM',
  );
});

test('an axis has round ticks that hold zero and every value', () => {
  expect(axisOf([-30, null, 140]).ticks).toEqual([-50, 0, 50, 100, 150]);
});

test('a zone that the device does not know gives times in UTC, and says so', () => {
  const {dateTime} = dateFormats('Nowhere/Unknown', 'en-GB');
  expect(dateTime('2026-03-01T23:30:00Z')).toBe('1 Mar 2026, 23:30 UTC');
});
