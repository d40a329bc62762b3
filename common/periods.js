import {
  daysBetween,
  earlier,
  later,
  monthEnd,
  monthFromNumber,
  monthNumber,
  monthStart,
  shiftDays,
  shiftMonths,
} from './days.js';
import {quarterOf, quarterPeriod, shiftQuarters} from './quarters.js';

// A period is {from, to}, and both ends count.
export const periodDays = ({from, to}) => daysBetween(from, to) + 1;

export const periodText = ({from, to}) => `${from}..${to}`;

export const monthPeriod = month => ({
  from: `${month}-01`,
  to: monthEnd(`${month}-01`),
});

const yearPeriod = year => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export const clipPeriod = (period, bounds) => ({
  from: later(period.from, bounds.from),
  to: earlier(period.to, bounds.to),
});

export function monthsIn({from, to}) {
  const first = monthNumber(from);
  return Array.from({length: monthNumber(to) - first + 1}, (_, index) =>
    monthFromNumber(first + index),
  );
}

export function lastYearPeriod({from, to}) {
  const shiftedTo = shiftMonths(to, -12);
  // Only February changes length: a whole one takes in last year's 29th.
  const endsWithWholeFebruary =
    to.slice(5, 7) === '02' && from <= monthStart(to) && to === monthEnd(to);
  return {
    from: shiftMonths(from, -12),
    to: endsWithWholeFebruary ? monthEnd(shiftedTo) : shiftedTo,
  };
}

// Stops at the newest invoice, so that both years cover the same days.
function toDate(from, {today, latestInvoiceDate: latest}) {
  return {from, to: latest && latest >= from ? earlier(latest, today) : today};
}

const yearOf = day => Number(day.slice(0, 4));

// `calendar` is {today, latestInvoiceDate}, both the company's, from GET /me.
export const PRESETS = {
  monthToDate: {
    label: 'Month to date',
    period: calendar => toDate(monthStart(calendar.today), calendar),
  },
  quarterToDate: {
    label: 'Quarter to date',
    period: calendar =>
      toDate(quarterPeriod(quarterOf(calendar.today)).from, calendar),
  },
  yearToDate: {
    label: 'Year to date',
    period: calendar => toDate(`${yearOf(calendar.today)}-01-01`, calendar),
  },
  lastMonth: {
    label: 'Last month',
    period: ({today}) => monthPeriod(monthFromNumber(monthNumber(today) - 1)),
  },
  lastQuarter: {
    label: 'Last quarter',
    period: ({today}) => quarterPeriod(shiftQuarters(quarterOf(today), -1)),
  },
  lastYear: {
    label: 'Last year',
    period: ({today}) => yearPeriod(yearOf(today) - 1),
  },
  last12Months: {
    label: 'Last 12 months',
    period: calendar => {
      const twelveMonthsTo = to => shiftMonths(shiftDays(to, 1), -12);
      const {to} = toDate(twelveMonthsTo(calendar.today), calendar);
      const from = twelveMonthsTo(to);
      // The day after 28 February of a leap year has no twin a year before.
      return {
        from: from.slice(5) === to.slice(5) ? shiftDays(from, 1) : from,
        to,
      };
    },
  },
};

// A period spec is {preset} or {from, to}.
export const resolvePeriod = (spec, calendar) =>
  spec.preset
    ? PRESETS[spec.preset].period(calendar)
    : {from: spec.from, to: spec.to};
