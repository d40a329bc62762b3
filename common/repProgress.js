import {later, monthOf, shiftDays} from './days.js';
import {percentOfGoal, quarterClock, standing} from './goals.js';
import {lastYearPeriod, monthPeriod, monthsIn} from './periods.js';
import {shiftQuarters} from './quarters.js';
import {repFigures, sumOf} from './teamFigures.js';

const QUARTERS_OF_HISTORY = 8;

const totalIn = (days, {from, to}) =>
  sumOf(days, ({date, total}) => (date >= from && date <= to ? total : 0));

// While a period runs, last year's is cut to the same days.
function lastYearSoFar(sales, period, lastDay) {
  const isRunning = lastDay >= period.from && lastDay < period.to;
  const {from, to} = lastYearPeriod({
    from: period.from,
    to: isRunning ? lastDay : period.to,
  });
  return {from, to, isCut: isRunning, netSales: totalIn(sales, {from, to})};
}

function monthlyProgress({sales, placementDays, clock, lastDay, target}) {
  return monthsIn(clock).map(month => {
    const period = monthPeriod(month);
    const cumulative = totalIn(sales, {from: clock.from, to: period.to});
    return {
      month,
      ...period,
      hasBegun: lastDay !== null && monthOf(lastDay) >= month,
      netSales: totalIn(sales, period),
      cumulative,
      pctOfGoal: percentOfGoal(cumulative, target),
      placements: totalIn(placementDays, period),
      lastYear: lastYearSoFar(sales, period, lastDay),
    };
  });
}

// One point for each day. Net sales are null on days that have not come yet.
function cumulativeDays({sales, clock, lastDay, target}) {
  return Array.from({length: clock.days}, (_, index) => {
    const soFar = {from: clock.from, to: shiftDays(clock.from, index)};
    return {
      date: soFar.to,
      netSales:
        lastDay !== null && soFar.to <= lastDay ? totalIn(sales, soFar) : null,
      goal: target && Math.round((target * (index + 1)) / clock.days),
      lastYear: totalIn(sales, lastYearPeriod(soFar)),
    };
  });
}

// The last day that counts so far: an invoice may be dated after today.
function lastCountedDay(clock, sales) {
  if (clock.state === 'closed') {
    return clock.to;
  }
  const dates = sales.map(({date}) => date).filter(date => date >= clock.from);
  return dates.reduce(later, clock.asOf ?? '') || null;
}

// Oldest first, ending with `quarter`.
export const historyQuarters = quarter =>
  Array.from({length: QUARTERS_OF_HISTORY}, (_, index) =>
    shiftQuarters(quarter, index + 1 - QUARTERS_OF_HISTORY),
  );

// A rep's page. `sales` and `placementDays` are lists of {date, total}; the
// sales and `goals` cover the quarters of history.
export function repProgress({
  rep,
  quarter,
  calendar,
  goals,
  sales,
  placementDays,
}) {
  const goalIn = which => goals.find(goal => goal.quarter === which) ?? null;
  const targetIn = which => goalIn(which)?.netSalesTarget ?? null;
  const clock = quarterClock(quarter, calendar);
  const lastDay = lastCountedDay(clock, sales);
  const target = targetIn(quarter);
  const figures = {
    netSales: totalIn(sales, clock),
    goal: goalIn(quarter),
    placements: totalIn(placementDays, clock),
  };
  return {
    quarter,
    clock,
    ...repFigures(rep, figures, clock),
    lastYear: lastYearSoFar(sales, clock, lastDay),
    months: monthlyProgress({sales, placementDays, clock, lastDay, target}),
    days: cumulativeDays({sales, clock, lastDay, target}),
    quarters: historyQuarters(quarter).map(past => {
      const pastClock = quarterClock(past, calendar);
      const netSales = totalIn(sales, pastClock);
      return {
        quarter: past,
        netSales,
        netSalesTarget: targetIn(past),
        ...standing(netSales, targetIn(past), pastClock),
      };
    }),
  };
}
