import {Figures, Tile} from '../../../components';
import {GoalCard, NoGoalCard} from '../../../components/Team/GoalCard';
import {SalesHero} from '../../../components/Team/SalesHero';
import {againstTarget} from '../../../components/Team/standing';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';

export function RepHeadline({rep, onShowPlacements}) {
  const format = useFormat();
  const links = useTeamLinks();
  const {lastYear} = rep;
  const target = rep.goal?.placementsTarget ?? null;
  return (
    <Figures>
      <SalesHero
        title={TEAM_STRINGS.netSales}
        figures={rep}
        clock={rep.clock}
      />
      <Tile
        icon="history"
        accent="purple"
        label={
          rep.clock.state === 'running'
            ? TEAM_STRINGS.sameDaysLastYear
            : TEAM_STRINGS.lastYear
        }
        value={format.money(lastYear.netSales)}
        shortValue={format.shortMoney(lastYear.netSales)}
        note={format.period(lastYear)}
        onPress={() => links.lines(lastYear, rep.repCode)}
      />
      <Tile
        icon="package-variant-plus"
        accent="teal"
        label={TEAM_STRINGS.placements}
        value={againstTarget(format, rep.placements, target)}
        note={
          target === null ? TEAM_STRINGS.newItemsNote : TEAM_STRINGS.targetNote
        }
        onPress={onShowPlacements}
      />
    </Figures>
  );
}

export function RepGoalCard({rep}) {
  const format = useFormat();
  const links = useTeamLinks();
  const {goal, repCode, quarter} = rep;
  const action = title =>
    links.goal && {title, onPress: () => links.goal({repCode, quarter})};
  return goal ? (
    <GoalCard
      title={TEAM_STRINGS.goal}
      target={goal.netSalesTarget}
      standing={rep}
      clock={rep.clock}
      note={TEAM_STRINGS.setBy(goal.setByName, format.dateTime(goal.updatedAt))}
      action={action(TEAM_STRINGS.editGoal)}
    />
  ) : (
    <NoGoalCard action={action(TEAM_STRINGS.setGoal)} />
  );
}
