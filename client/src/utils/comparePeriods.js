import {
  monthEnd,
  monthStart,
  shiftDays,
  shiftMonths,
} from '../../../common/days.js';
import {lastYearPeriod, monthsIn, periodDays} from '../../../common/periods.js';
import {COMPARE} from '../constants/strings/reports';

const isWholeMonths = ({from, to}) =>
  from === monthStart(from) && to === monthEnd(to);

function periodBefore(period) {
  const from = isWholeMonths(period)
    ? shiftMonths(period.from, -monthsIn(period).length)
    : shiftDays(period.from, -periodDays(period));
  return {from, to: shiftDays(period.from, -1)};
}

// Presets for period A that follow period B.
export const BASELINES = {
  yearEarlier: {label: COMPARE.yearEarlier, period: lastYearPeriod},
  periodBefore: {label: COMPARE.periodBefore, period: periodBefore},
};
