import fc from 'fast-check';
import {numberFormats} from '../../src/utils/formatNumbers';
import {numberReader} from '../../src/utils/typedNumbers';

test.each([
  ['en-US', '10,000.00', 1000000],
  ['en-US', ' 10000 ', 1000000],
  ['en-US', '10,000', 1000000],
  ['en-US', '10.000,00', 1000000],
  ['en-US', '1234.5', 123450],
  ['en-US', '0.29', 29],
  ['en-US', '.5', 50],
  ['en-US', '-5', -500],
  ['de-DE', '10.000,00', 1000000],
  ['de-DE', '10.000', 1000000],
  ['de-DE', '10,000.00', 1000000],
  ['de-DE', '10,5', 1050],
  ['fr-FR', '10 000,00', 1000000],
  ['de-CH', "10'000.50", 1000050],
  ['en-IN', '1,00,000', 10000000],
])('in %s, "%s" is %d cents', (locale, text, cents) => {
  expect(numberReader(locale)(text, 2)).toBe(cents);
});

test.each([
  ['en-US', '10.000'],
  ['en-US', '10,00'],
  ['en-US', '1,00,000'],
  ['en-US', '0,100'],
  ['en-US', '1.2.3'],
  ['en-US', '10 5'],
  ['en-US', '10k'],
  ['en-US', '1e5'],
  ['en-US', '.'],
  ['en-US', ''],
  ['de-DE', '10,000'],
  ['de-DE', '10.50'],
  ['fr-FR', '10,000'],
])('in %s, "%s" is refused, not guessed', (locale, text) => {
  expect(numberReader(locale)(text, 2)).toBeNaN();
});

test.each([
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'es-ES',
  'ar-EG',
  'vi-VN',
])('every amount that the app writes in %s reads back the same', locale => {
  const {amount} = numberFormats('USD', locale);
  const read = numberReader(locale);
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e12}), cents => {
      expect(read(amount(cents), 2)).toBe(cents);
    }),
  );
});
