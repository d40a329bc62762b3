import {later, monthOf, shiftDays} from '../../../../common/days.js';
import {
  percentOfGoal,
  quarterClock,
  standing,
} from '../../../../common/goals.js';
import {
  lastYearPeriod,
  monthPeriod,
  monthsIn,
} from '../../../../common/periods.js';
import {quarterPeriod, shiftQuarters} from '../../../../common/quarters.js';
import {findGoals} from '../../models/goals.js';
import {countPlacementsByDay} from '../../models/placementLists.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {dailyTotals} from '../reports.js';
import {repFigures, sumOf} from './overview.js';
import {isProvisional, placementsPage} from './placements.js';
import {readRep} from './roster.js';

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

export async function buildRepQuarter(tx, {repCode, quarter, today}) {
  const quarters = Array.from({length: QUARTERS_OF_HISTORY}, (_, index) =>
    shiftQuarters(quarter, index + 1 - QUARTERS_OF_HISTORY),
  );
  const goals = await findGoals(tx, {quarters, repCode});
  const rep = await readRep(tx, repCode, goals);
  const status = await readSalesStatus(tx);
  const calendar = {...status, today};
  const clock = quarterClock(quarter, calendar);
  const sales = await dailyTotals(tx, {
    metric: 'netSales',
    from: quarterPeriod(quarters[0]).from,
    to: clock.to,
    filters: {rep: [rep.repCode]},
  });
  const placementDays = await countPlacementsByDay(tx, {
    repId: rep.id,
    ...clock,
  });
  const goalIn = which => goals.find(goal => goal.quarter === which) ?? null;
  const goal = goalIn(quarter);
  const target = goal?.netSalesTarget ?? null;
  const netSales = totalIn(sales, clock);
  const placements = totalIn(placementDays, clock);
  const lastDay = lastCountedDay(clock, sales);
  const progress = {sales, placementDays, clock, lastDay, target};

  return {
    quarter,
    clock,
    ...repFigures(rep, {netSales, goal, placements}, clock),
    placementsProvisional: placementDays.some(({date}) =>
      isProvisional(date, status),
    ),
    lastYear: lastYearSoFar(sales, clock, lastDay),
    months: monthlyProgress(progress),
    days: cumulativeDays(progress),
    quarters: quarters.map(past => {
      const pastClock = quarterClock(past, calendar);
      const figures = {
        netSales: totalIn(sales, pastClock),
        netSalesTarget: goalIn(past)?.netSalesTarget ?? null,
      };
      return {
        quarter: past,
        ...figures,
        ...standing(figures.netSales, figures.netSalesTarget, pastClock),
      };
    }),
    placementsPage: await placementsPage(tx, {rep, status}, {quarter}),
  };
}
