import {foldSearch} from '../../../../../common/codes.js';
import {isDay, shiftDays} from '../../../../../common/days.js';
import {BadValue} from '../refusals.js';
import {createFormat} from './formats.js';
import {oncePerValue} from './once.js';
import {cellText} from './text.js';

const LONGEST = 60;
const FIRST_YEAR_OF_1900S = 70;

const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'].map(locale => {
  const {format} = new Intl.DateTimeFormat(locale, {month: 'long'});
  return Array.from({length: 12}, (_, month) =>
    foldSearch(format(new Date(2000, month))),
  );
});

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const TIME =
  /(?:t|,? +(?:at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:[a-z]{1,4})?(?:[+-]\d\d(?::?\d\d)?)?$/;
const UTC_INSTANT =
  /^(\d{4}-\d\d-\d\d)[t ](?!00:00)(\d\d:\d\d)[\d:.]* ?(z|utc|\+00(:?00)?)$/;
const SPREADSHEET_SERIAL = /^([2-6]\d{4})([.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

function monthNamed(word) {
  const months = new Set(
    MONTH_NAMES.map(names => names.findIndex(name => name.startsWith(word))),
  );
  months.delete(-1);
  return word.length >= 3 && months.size === 1 ? [...months][0] + 1 : null;
}

function dayFrom(year, month, day) {
  const century =
    year.length === 2 ? (year < FIRST_YEAR_OF_1900S ? 20 : 19) : '';
  const text = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

const sure = value => value && {value};

function readingsOfParts([first, second, third]) {
  const isWord = part => /^\D/.test(part);
  if (first.length === 4 && !isWord(first)) {
    return sure(
      dayFrom(first, isWord(second) ? monthNamed(second) : second, third),
    );
  }
  if (isWord(first) || isWord(second)) {
    const [month, day] = isWord(first) ? [first, second] : [second, first];
    return sure(dayFrom(third, monthNamed(month), day));
  }
  const dmy = dayFrom(third, second, first);
  const mdy = dayFrom(third, first, second);
  return dmy === mdy
    ? sure(dmy)
    : {byChoice: {...(dmy && {dmy}), ...(mdy && {mdy})}};
}

function readingsOf(text, dayInZone) {
  const folded = foldSearch(text).replace(/\s+/g, ' ');
  const [, serial] = SPREADSHEET_SERIAL.exec(folded) ?? [];
  if (serial) {
    return sure(shiftDays(SERIAL_ZERO, Number(serial)));
  }
  // Any other time is the seller's own, and midnight is a day without a time.
  const [, day, time] = UTC_INSTANT.exec(folded) ?? [];
  if (day && isDay(day) && Date.parse(`${day}T${time}Z`)) {
    return sure(dayInZone(new Date(`${day}T${time}Z`)));
  }
  const parts = folded
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/g, '')
    .match(/\d+|[a-z]+/g);
  return parts?.length === 3 ? readingsOfParts(parts) : null;
}

export function createDateReader(givenOrder, timeZone) {
  const format = createFormat(
    'dateOrder',
    {dmy: 'the day first', mdy: 'the month first'},
    givenOrder,
  );
  // Swedish writes dates as YYYY-MM-DD.
  const dayInZone = new Intl.DateTimeFormat('sv', {timeZone}).format;
  const readings = oncePerValue(cell => {
    const text = cellText(cell);
    return text.length <= LONGEST ? readingsOf(text, dayInZone) : null;
  });

  function read(cell) {
    const found = readings(cell);
    if (!found) {
      throw new BadValue(cellText(cell) ? 'is not a real date' : 'is missing');
    }
    return format.valueOf(found, cell);
  }

  return {format, readings, read};
}
