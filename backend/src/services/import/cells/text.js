import {MAX_CODE_LENGTH} from '../../../../../common/limits.js';
import {MAX_TEXT_LENGTH} from '../limits.js';
import {BadValue} from '../refusals.js';

// All that a spreadsheet shows of a number. Further digits are binary noise.
const SHOWN_DIGITS = 15;

// Exports write ="007" so that a spreadsheet keeps the zeros.
const GUARDED = /^="(.*)"$/s;
const ROUNDED_BY_SPREADSHEET = /^\d[.,]\d+E\+\d\d$/;

export function cellText(cell = '') {
  if (typeof cell === 'number') {
    return String(
      Number.isInteger(cell) ? cell : Number(cell.toPrecision(SHOWN_DIGITS)),
    );
  }
  const text = cell.trim();
  if (text === 'NULL') {
    return '';
  }
  return text[0] === '=' ? text.replace(GUARDED, '$1').trim() : text;
}

export function readText(cell, limit = MAX_TEXT_LENGTH) {
  const text = cellText(cell);
  if (text.length > limit) {
    throw new BadValue(`is over ${limit.toLocaleString('en')} characters long`);
  }
  if (text.includes('\0')) {
    throw new BadValue('holds a NUL character');
  }
  return text;
}

export function readCode(cell) {
  const code = readText(cell, MAX_CODE_LENGTH);
  if (code.at(-3) === '+' && ROUNDED_BY_SPREADSHEET.test(code)) {
    throw new BadValue(
      'is a code that a spreadsheet has rounded. Export it as text',
    );
  }
  return code;
}
