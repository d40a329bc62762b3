import {monthEnd, monthFromNumber, monthNumber} from './days.js';

// A quarter is the text YYYY-Qn.
export const isQuarter = text => /^(19|2\d)\d\d-Q[1-4]$/.test(text);

export const quarterOf = day =>
  `${day.slice(0, 4)}-Q${Math.floor((monthNumber(day) % 12) / 3) + 1}`;

const firstMonthNumber = quarter =>
  Number(quarter.slice(0, 4)) * 12 + (Number(quarter[6]) - 1) * 3;

export const shiftQuarters = (quarter, quarters) =>
  quarterOf(monthFromNumber(firstMonthNumber(quarter) + quarters * 3));

export function quarterPeriod(quarter) {
  const first = firstMonthNumber(quarter);
  return {
    from: `${monthFromNumber(first)}-01`,
    to: monthEnd(`${monthFromNumber(first + 2)}-01`),
  };
}
