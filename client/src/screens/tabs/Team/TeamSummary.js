import {Figures, Text, Tile} from '../../../components';
import {STRINGS} from '../../../constants/strings/shared';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {GoalCard, NoGoalCard} from '../../../components/Team/GoalCard';
import {SalesHero} from '../../../components/Team/SalesHero';
import {useTeamLinks} from '../../../hooks/useTeamLinks';

function repsOnTrack({clock, total, reps}) {
  if (clock.state === 'upcoming') {
    return {
      value: TEAM_STRINGS.outOf(total.repsWithGoal, reps.length),
      note: TEAM_STRINGS.repsNote,
    };
  }
  return {
    value: total.status
      ? TEAM_STRINGS.outOf(total.repsOnTrack, total.repsWithGoal)
      : STRINGS.unknown,
    note: TEAM_STRINGS.onTrackNote,
  };
}

function placementsNote(format, {total, placementsProvisional}) {
  if (placementsProvisional) {
    return TEAM_STRINGS.provisionalNote;
  }
  return (
    total.placementsTarget !== null &&
    TEAM_STRINGS.placementsNote(
      format.number(total.placementsWithTarget),
      format.number(total.placementsTarget),
    )
  );
}

export function TeamSummary({team}) {
  const format = useFormat();
  const links = useTeamLinks();
  const {quarter, clock, total, reps} = team;
  const action = title =>
    links.teamGoals && {title, onPress: () => links.teamGoals({quarter})};
  return (
    <>
      <Figures>
        <SalesHero
          title={TEAM_STRINGS.teamNetSales}
          figures={total}
          clock={clock}
        />
        <Tile
          icon="account-check"
          accent="purple"
          label={TEAM_STRINGS.onTrack[clock.state]}
          {...repsOnTrack(team)}
        />
        <Tile
          icon="package-variant-plus"
          accent="teal"
          label={TEAM_STRINGS.placements}
          value={format.number(total.placements)}
          note={placementsNote(format, team)}
        />
      </Figures>
      {total.netSalesWithoutRep !== 0 && (
        <Text variant="caption" color="muted">
          {TEAM_STRINGS.withoutRep(format.money(total.netSalesWithoutRep))}
        </Text>
      )}
      {total.status ? (
        <GoalCard
          title={TEAM_STRINGS.teamGoal}
          target={total.netSalesTarget}
          standing={total}
          clock={clock}
          action={action(TEAM_STRINGS.editGoals)}
          note={
            total.repsWithGoal < reps.length &&
            TEAM_STRINGS.countsOnly(
              total.repsWithGoal,
              reps.length,
              format.money(total.netSalesWithGoal),
            )
          }
        />
      ) : (
        <NoGoalCard action={action(TEAM_STRINGS.setGoals)} />
      )}
    </>
  );
}
