import {TEAM_STRINGS} from '../../constants/strings/team';
import {useFormat} from '../../hooks/useFormat';
import {useTeamLinks} from '../../hooks/useTeamLinks';
import {HeroCard} from '../index';
import {goalPercent} from './standing';

// `figures` are the team's total, or one rep's.
export function SalesHero({title, figures, clock, children}) {
  const format = useFormat();
  const links = useTeamLinks();
  return (
    <HeroCard
      icon="chart-line"
      title={title}
      caption={format.period(clock)}
      value={format.money(figures.netSales)}
      pill={figures.status && TEAM_STRINGS.ofGoal(goalPercent(format, figures))}
      pillIcon="flag-checkered"
      onPress={() => links.lines(clock, figures.repCode)}>
      {children}
    </HeroCard>
  );
}
