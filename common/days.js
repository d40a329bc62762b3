import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isValid} from 'date-fns/isValid';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

// A day is the text YYYY-MM-DD and a month YYYY-MM, so both sort as text and
// no time zone can move them.
const toDay = date => lightFormat(date, 'yyyy-MM-dd');

export const isDay = text =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const shiftDays = (day, days) => toDay(addDays(parseISO(day), days));

export const shiftMonths = (day, months) =>
  toDay(addMonths(parseISO(day), months));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const monthOf = day => day.slice(0, 7);

export const monthStart = day => `${monthOf(day)}-01`;

export const monthEnd = day => toDay(lastDayOfMonth(parseISO(day)));

export const earlier = (a, b) => (a < b ? a : b);

export const later = (a, b) => (a > b ? a : b);

// Months counted from year 0, for arithmetic.
export const monthNumber = day =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

export const monthFromNumber = number =>
  `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

export const monthLabel = month =>
  `${MONTH_NAMES[monthNumber(month) % 12]} ${month.slice(0, 4)}`;
