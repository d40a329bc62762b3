import {MAX_WHOLE_DIGITS} from '../limits.js';
import {BadValue} from '../refusals.js';
import {createFormat} from './formats.js';
import {cellText} from './text.js';

// A number is kept as plain decimal text, such as "-1234.567", so that no
// binary fraction gets between the file and its cents.
const PLAIN = /^-?\d+(\.\d+)?$/;
const SCIENTIFIC = /^-?\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const NO_VALUE = /^(|#?n\/?a|null|none|nan)$/i;
const MINUS = /[-−–]/;
const LONGEST = 60;
const DECIMALS_KEPT = 12;

// Groups are of three digits, or of two before the last, as in India.
const digitsWith = (mark, groupSigns) =>
  new RegExp(
    `^([1-9]\\d{0,2}([${groupSigns}\\s'’])(?:(?:\\d{3}\\2)*|(?:\\d{2}\\2)*)\\d{3}|\\d*)(?:\\${mark}(\\d*))?$`,
  );
const DIGITS = {'.': digitsWith('.', ','), ',': digitsWith(',', '.')};

// What stands before the digits, the digits, and what stands after them.
const PARTS = /^((?:\p{L}+\.|[^\d.,])*)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/u;
const SIGN_SHAPES = /^(\+?#|-#|#-|\(#\))$/;

const plainOf = number =>
  number.toLocaleString('en', {
    useGrouping: false,
    maximumFractionDigits: DECIMALS_KEPT,
  });

function splitNumber(text) {
  const [, before, digits, after] = PARTS.exec(text) ?? [];
  if (!digits) {
    return null;
  }
  const around = `${before}#${after}`.replace(MINUS, '-').replace(/\s/g, '');
  const shape = around.replace(/[^-+()#]/g, '');
  return SIGN_SHAPES.test(shape)
    ? {
        digits,
        sign: /[-(]/.test(shape) ? '-' : '',
        unit: around.replace(/[-+()#]/g, ''),
      }
    : null;
}

function readingsOf(text) {
  if (SCIENTIFIC.test(text)) {
    return {value: plainOf(Number(text.replace(',', '.')))};
  }
  const parts = text.length <= LONGEST && splitNumber(text);
  if (!parts) {
    return null;
  }
  const byChoice = {};
  for (const [mark, pattern] of Object.entries(DIGITS)) {
    const [isMatch, whole, , fraction] = pattern.exec(parts.digits) ?? [];
    if (isMatch) {
      byChoice[mark] =
        `${parts.sign}${whole.replace(/\D/g, '') || 0}${fraction ? `.${fraction}` : ''}`;
    }
  }
  if (byChoice['.'] === byChoice[',']) {
    return byChoice['.'] ? {value: byChoice['.'], unit: parts.unit} : null;
  }
  return {byChoice, unit: parts.unit};
}

export const numberReadings = cell =>
  typeof cell === 'number' ? null : readingsOf(cellText(cell));

// Rounds half away from zero.
export function toCents(plain) {
  const point = plain.indexOf('.');
  const start = plain[0] === '-' ? 1 : 0;
  const whole = plain.slice(start, point < 0 ? undefined : point);
  if (Number(whole) >= 10 ** MAX_WHOLE_DIGITS) {
    throw new BadValue(
      `has over ${MAX_WHOLE_DIGITS} digits before the decimal mark`,
    );
  }
  const mills =
    point < 0 ? 0 : Number(plain.slice(point + 1, point + 4).padEnd(3, '0'));
  const cents = Number(whole) * 100 + Math.floor((mills + 5) / 10);
  return start ? 0 - cents : cents;
}

export function times(a, b) {
  const decimals = plain => plain.split('.')[1]?.length ?? 0;
  const scale = decimals(a) + decimals(b);
  const product = BigInt(a.replace('.', '')) * BigInt(b.replace('.', ''));
  const digits = String(product < 0n ? -product : product).padStart(
    scale + 1,
    '0',
  );
  const point = digits.length - scale;
  return `${product < 0n ? '-' : ''}${digits.slice(0, point)}.${digits.slice(point)}0`;
}

// `read` gives plain decimal text, or null for a blank.
export function createNumberReader(givenMark, currency) {
  const format = createFormat(
    'decimal',
    {'.': 'a decimal point', ',': 'a decimal comma'},
    givenMark,
  );

  function read(cell) {
    const text = cellText(cell);
    const isPlain = text.length <= LONGEST && PLAIN.test(text);
    if (
      isPlain &&
      (format.choice === '.' || typeof cell === 'number' || !text.includes('.'))
    ) {
      return text;
    }
    if (NO_VALUE.test(text)) {
      return null;
    }
    // Accounting formats show zero as a dash.
    const readings = readingsOf(
      /\d/.test(text) ? text : text.replace(/[-–—]/, '0'),
    );
    if (!readings) {
      throw new BadValue('is not a number');
    }
    if (readings.unit) {
      currency.check(readings.unit, 'is not a number');
    }
    return format.valueOf(readings, text);
  }

  return {format, read};
}
