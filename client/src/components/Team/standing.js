import {shownPercentOfGoal} from '../../../../common/goals.js';
import {Badge, ProgressBar} from '../index';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {useFormat} from '../../hooks/useFormat';

// A standing is the server's {status, pctOfGoal, remaining, surplus, pace}.
const LOOKS = {
  met: {tone: 'positive', icon: 'check', bar: 'up'},
  ahead: {tone: 'positive', icon: 'arrow-up', bar: 'up'},
  behind: {tone: 'warning', icon: 'arrow-down', bar: 'lost'},
  missed: {tone: 'negative', icon: 'close', bar: 'down'},
  upcoming: {tone: 'neutral', icon: 'clock-outline', bar: 'current'},
};

export const barColorOf = ({status}) => LOOKS[status]?.bar ?? 'current';

export const iconOf = ({status}) => LOOKS[status]?.icon;

export const goalPercent = (format, {pctOfGoal}) =>
  format.percent(pctOfGoal === null ? null : shownPercentOfGoal(pctOfGoal));

export const againstTarget = (format, count, target) =>
  target === null || target === undefined
    ? format.number(count)
    : TEAM_STRINGS.outOf(format.number(count), format.number(target));

const gapOf = ({status, surplus, remaining, pace}) =>
  ({met: surplus, missed: remaining})[status] ?? Math.abs(pace?.aheadBy ?? 0);

// `withGap` also says by how much, and `figure` follows the status.
export function StandingBadge({standing, withGap, figure}) {
  const format = useFormat();
  const {status} = standing;
  if (!status) {
    return <Badge title={TEAM_STRINGS.noGoal} />;
  }
  const {tone, icon} = LOOKS[status];
  const gap = withGap && gapOf(standing);
  const title = gap
    ? TEAM_STRINGS.gap[status](format.shortMoney(gap))
    : TEAM_STRINGS.statuses[status];
  return (
    <Badge
      tone={tone}
      icon={icon}
      title={figure ? `${title} · ${figure}` : title}
    />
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
