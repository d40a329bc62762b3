import {daysBetween} from './days.js';
import {PRESETS, periodDays} from './periods.js';
import {quarterOf, quarterPeriod} from './quarters.js';

export const PLACEMENT_MONTHS = 12;
export const MAX_GOAL_CENTS = 1e12;
export const MAX_PLACEMENTS_TARGET = 1e6;

const DAYS_A_WEEK = 7;

// Where the calendar stands in a quarter. A running one is counted through the
// day on which "Quarter to date" ends, so a late import puts nobody behind.
export function quarterClock(quarter, calendar) {
  const period = quarterPeriod(quarter);
  const days = periodDays(period);
  const running = quarterOf(calendar.today);
  if (quarter !== running) {
    return {state: quarter < running ? 'closed' : 'upcoming', ...period, days};
  }
  const {to: asOf} = PRESETS.quarterToDate.period(calendar);
  const daysLeft = daysBetween(asOf, period.to);
  const daysElapsed = days - daysLeft;
  return {
    state: 'running',
    ...period,
    days,
    asOf,
    daysElapsed,
    daysLeft,
    pctElapsed: (daysElapsed * 100) / days,
  };
}

export const percentOfGoal = (figure, target) =>
  target ? (figure * 100) / target : null;

// To one decimal, except that a goal not met never shows 100%.
export function shownPercentOfGoal(percent) {
  const rounded = Math.round(percent * 10) / 10;
  return percent < 100 ? Math.min(rounded, 99.9) : rounded;
}

function paceOf(netSales, target, remaining, {days, daysElapsed, daysLeft}) {
  const expected = Math.round((target * daysElapsed) / days);
  return {
    expected,
    aheadBy: netSales - expected,
    // In the last week, all that remains is this week's.
    perWeek: Math.ceil(
      (remaining * DAYS_A_WEEK) / Math.max(daysLeft, DAYS_A_WEEK),
    ),
  };
}

function statusOf(remaining, pace, clock) {
  if (remaining === 0) {
    return 'met';
  }
  if (pace) {
    return pace.aheadBy >= 0 ? 'ahead' : 'behind';
  }
  return clock.state === 'closed' ? 'missed' : 'upcoming';
}

// How net sales stand against a target, which is null without a goal.
export function standing(netSales, target, clock) {
  if (target === null) {
    return {
      pctOfGoal: null,
      status: null,
      remaining: null,
      surplus: null,
      pace: null,
    };
  }
  const remaining = Math.max(target - netSales, 0);
  const pace =
    clock.state === 'running'
      ? paceOf(netSales, target, remaining, clock)
      : null;
  return {
    pctOfGoal: percentOfGoal(netSales, target),
    status: statusOf(remaining, pace, clock),
    remaining,
    surplus: Math.max(netSales - target, 0),
    pace,
  };
}
