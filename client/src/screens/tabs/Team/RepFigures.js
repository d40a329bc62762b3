import {SalesStat, Stat} from '../../../components/Team/Stat';
import {againstTarget} from '../../../components/Team/standing';
import {STRINGS} from '../../../constants/strings/shared';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';

// The figures that a rep's card and a rep's table row share.
export function RepSales({rep, team, ...props}) {
  const links = useTeamLinks();
  return (
    <SalesStat
      cents={rep.netSales}
      of={rep.name}
      onPress={() => links.lines(team.clock, rep.repCode)}
      {...props}
    />
  );
}

export function RepGoal({rep: {goal, name, repCode}, team, ...props}) {
  const format = useFormat();
  const links = useTeamLinks();
  const missing = links.goal ? TEAM_STRINGS.setGoal : STRINGS.unknown;
  const value = goal ? format.money(goal.netSalesTarget) : missing;
  return (
    <Stat
      value={value}
      short={goal && format.shortMoney(goal.netSalesTarget)}
      purpose={goal ? TEAM_STRINGS.goalOf(name) : TEAM_STRINGS.forRep(name)}
      onPress={
        links.goal && (() => links.goal({repCode, quarter: team.quarter}))
      }
      {...props}
    />
  );
}

export function RepPlacements({rep: {placements, goal}, ...props}) {
  const value = againstTarget(useFormat(), placements, goal?.placementsTarget);
  return <Stat align="right" value={value} {...props} />;
}
