import {monthFromNumber} from '../../../../common/days.js';
import {clipPeriod, monthPeriod} from '../../../../common/periods.js';
import {UserError} from '../../errors.js';
import {recordAt} from './slices.js';
import {countLines} from './totals.js';

// A place is where a line stands in the drill-down's order: newest day first,
// then the later invoice, then the invoice's own order. A cursor is a place,
// so it stays good when an import changes the lines around it.
const PLACE_FIELDS = ['month', 'day', 'invoice', 'position'];

const comparePlaces = (a, b) =>
  b.month - a.month ||
  b.day - a.day ||
  b.invoice - a.invoice ||
  a.position - b.position;

const toCursor = place => PLACE_FIELDS.map(field => place[field]).join('.');

export function placeOfCursor(cursor) {
  if (!cursor) {
    return {month: Infinity};
  }
  if (!/^\d{5}\.\d{1,2}\.\d{1,10}\.\d{1,10}$/.test(cursor)) {
    throw new UserError('cursor must be the nextCursor of an earlier page', {
      field: 'cursor',
    });
  }
  const numbers = cursor.split('.').map(Number);
  return Object.fromEntries(
    PLACE_FIELDS.map((field, at) => [field, numbers[at]]),
  );
}

function placesOnDay(slices, day) {
  const places = [];
  for (const slice of slices) {
    const {month, dayEnds, columns} = slice.block;
    for (let at = slice.length - 1; at >= 0; at -= 1) {
      const record = recordAt(slice, at);
      if (record < dayEnds[day - 1]) {
        break;
      }
      if (record < dayEnds[day]) {
        const invoice = columns.invoice[record];
        places.push({month, day, invoice, position: columns.position[record]});
      }
    }
  }
  return places;
}

// Newest month first, from the place's own.
function* monthsFrom(slices, after) {
  const months = [...new Set(slices.map(({block}) => block.month))]
    .filter(month => month <= after.month)
    .sort((a, b) => b - a);
  for (const month of months) {
    yield [month, slices.filter(({block}) => block.month === month)];
  }
}

// The part of a period that holds the page after a place, and a line more if
// there is one. Slices of any grain tell it. Null when no line is left.
export function periodOfPage(slices, period, after, pageSize) {
  const months = [];
  let lineCount = 0;
  for (const [month, ofMonth] of monthsFrom(slices, after)) {
    months.push(monthPeriod(monthFromNumber(month)));
    lineCount += month === after.month ? 0 : countLines(ofMonth);
    if (lineCount > pageSize) {
      break;
    }
  }
  return months.length > 0
    ? clipPeriod({from: months.at(-1).from, to: months[0].to}, period)
    : null;
}

function* placesAfter(slices, after) {
  for (const [month, ofMonth] of monthsFrom(slices, after)) {
    const lastDay = month === after.month ? Math.min(after.day, 31) : 31;
    for (let day = lastDay; day >= 1; day -= 1) {
      yield* placesOnDay(ofMonth, day)
        .filter(place => comparePlaces(place, after) > 0)
        .sort(comparePlaces);
    }
  }
}

export function findPage(slices, after, pageSize) {
  const places = [];
  for (const place of placesAfter(slices, after)) {
    if (places.length === pageSize) {
      return {places, nextCursor: toCursor(places.at(-1))};
    }
    places.push(place);
  }
  return {places, nextCursor: null};
}
