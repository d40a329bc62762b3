import {shownPercentOfGoal} from '../../../../common/goals.js';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {Badge, ProgressBar} from '../index';

const EXACT_BELOW_CENTS = 100000;

// A standing is the server's {status, pctOfGoal, remaining, surplus, pace}.
const LOOKS = {
  met: {tone: 'positive', icon: 'check', bar: 'up'},
  ahead: {tone: 'positive', icon: 'arrow-up', bar: 'up'},
  behind: {tone: 'warning', icon: 'arrow-down', bar: 'lost'},
  missed: {tone: 'negative', icon: 'close', bar: 'down'},
  upcoming: {tone: 'neutral', icon: 'clock-outline', bar: 'current'},
};

export const barColorOf = ({status}) => LOOKS[status]?.bar ?? 'current';

export const goalPercent = (format, {pctOfGoal}) =>
  format.percent(pctOfGoal === null ? null : shownPercentOfGoal(pctOfGoal));

export const againstTarget = (format, count, target) =>
  target === null || target === undefined
    ? format.number(count)
    : TEAM_STRINGS.outOf(format.number(count), format.number(target));

const gapOf = ({status, surplus, remaining, pace}) =>
  ({met: surplus, missed: remaining})[status] ?? Math.abs(pace?.aheadBy ?? 0);

// The status, and by how much.
export function gapText(format, standing) {
  const gap = gapOf(standing);
  const style = gap < EXACT_BELOW_CENTS ? 'money' : 'shortMoney';
  return gap
    ? TEAM_STRINGS.gap[standing.status](format[style](gap))
    : TEAM_STRINGS.statuses[standing.status];
}

export function StandingBadge({
  standing: {status},
  title = TEAM_STRINGS.statuses[status],
}) {
  return status ? (
    <Badge tone={LOOKS[status].tone} icon={LOOKS[status].icon} title={title} />
  ) : (
    <Badge title={TEAM_STRINGS.noGoal} />
  );
}

export const GoalBar = ({standing, clock, label}) => (
  <ProgressBar
    label={label}
    percent={standing.pctOfGoal}
    marker={clock.pctElapsed}
    color={barColorOf(standing)}
  />
);
