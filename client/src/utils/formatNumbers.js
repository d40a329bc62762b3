import {isNewSinceLastYear} from '../../../common/figures.js';
import {METRICS} from '../../../common/metrics.js';
import {STRINGS} from '../constants/strings/shared';

// Hermes on iOS has neither compact notation nor signDisplay.
const MAGNITUDES = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
  [1, ''],
];

const digits = count => ({
  minimumFractionDigits: count,
  maximumFractionDigits: count,
});

const orUnknown = format => value =>
  value === null || value === undefined ? STRINGS.unknown : format(value);

// Percentages and points show one decimal.
export const roundsToZero = value => Math.abs(value) < 0.05;

const withoutMinusZero = format =>
  orUnknown(value => format(roundsToZero(value) ? 0 : value));

export function numberFormats(currency, locale) {
  const formatter = options => {
    const numberFormat = new Intl.NumberFormat(locale, options);
    // Adding 0 turns -0 into 0.
    return value => numberFormat.format(value + 0);
  };
  const inCents = options => {
    const format = formatter(options);
    return orUnknown(cents => format(cents / 100));
  };
  const shortened = options => {
    const format = formatter({
      ...options,
      minimumSignificantDigits: 1,
      maximumSignificantDigits: 3,
    });
    return orUnknown(cents => {
      const units = cents / 100;
      const [size, letter] =
        MAGNITUDES.find(([least]) => Math.abs(units) >= least * 0.9995) ??
        MAGNITUDES[MAGNITUDES.length - 1];
      return format(units / size).replace(/\d(?=\D*$)/, `$&${letter}`);
    });
  };

  const inCurrency = {style: 'currency', currency};
  const money = inCents({...inCurrency, ...digits(2)});
  const share = formatter({style: 'percent', ...digits(1)});
  const percent = withoutMinusZero(value => share(value / 100));
  const oneDecimal = formatter(digits(1));
  const points = withoutMinusZero(value => STRINGS.points(oneDecimal(value)));
  const moneyStyles = {
    money,
    amount: inCents(digits(2)),
    wholeMoney: inCents({...inCurrency, ...digits(0)}),
    shortMoney: shortened(inCurrency),
    shortAmount: shortened({}),
  };
  const byUnit =
    formatPercent =>
    (metric, value, style = 'money') =>
      METRICS[metric].unit === 'percent'
        ? formatPercent(value)
        : moneyStyles[style](value);

  return {
    ...moneyStyles,
    signedMoney: (cents, style = 'money') =>
      (cents > 0 ? '+' : '') + moneyStyles[style](cents),
    percent,
    number: orUnknown(formatter({maximumFractionDigits: 4})),
    figure: byUnit(percent),
    change: byUnit(points),
    changePct: figures =>
      isNewSinceLastYear(figures) ? STRINGS.new : percent(figures.changePct),
  };
}
