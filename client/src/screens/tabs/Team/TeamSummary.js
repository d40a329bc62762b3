import {MAX_FILTER_KEYS} from '../../../../../common/limits.js';
import {Figures, Row, Text, Tile} from '../../../components';
import {GoalCard, NoGoalCard} from '../../../components/Team/GoalCard';
import {SalesHero} from '../../../components/Team/SalesHero';
import {SalesStat} from '../../../components/Team/Stat';
import {gapText} from '../../../components/Team/standing';
import {STRINGS} from '../../../constants/strings/shared';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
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
  return total.placementsTarget === null
    ? TEAM_STRINGS.newItemsNote
    : TEAM_STRINGS.placementsNote(
        format.number(total.placementsWithTarget),
        format.number(total.placementsTarget),
      );
}

export function TeamSummary({team}) {
  const format = useFormat();
  const links = useTeamLinks();
  const {quarter, clock, total, reps} = team;
  return (
    <>
      <Figures>
        <SalesHero
          title={TEAM_STRINGS.teamNetSales}
          figures={total}
          clock={clock}>
          {total.status && (
            <Text variant="caption" color="onSolid">
              {TEAM_STRINGS.goalAndGap(
                format.shortMoney(total.netSalesTarget),
                gapText(format, total),
              )}
            </Text>
          )}
          {total.status && total.repsWithGoal < reps.length && (
            <Text variant="caption" color="onSolid">
              {TEAM_STRINGS.goalCovers(total.repsWithGoal, reps.length)}
            </Text>
          )}
        </SalesHero>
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
        <Row>
          <SalesStat
            label={TEAM_STRINGS.withoutRep}
            of={TEAM_STRINGS.noRep}
            cents={total.netSalesWithoutRep}
            onPress={() => links.lines(clock, [''])}
          />
        </Row>
      )}
      {!total.status && (
        <NoGoalCard
          action={
            links.teamGoals && {
              title: TEAM_STRINGS.setGoals,
              onPress: () => links.teamGoals({quarter}),
            }
          }
        />
      )}
    </>
  );
}

export function TeamGoalCard({team: {clock, total, reps}}) {
  const links = useTeamLinks();
  const codes = reps.filter(rep => rep.goal).map(rep => rep.repCode);
  return (
    total.status && (
      <GoalCard
        title={TEAM_STRINGS.teamGoal}
        target={total.netSalesTarget}
        standing={total}
        clock={clock}>
        {codes.length < reps.length && (
          <Row>
            <SalesStat
              label={TEAM_STRINGS.countsOnly(codes.length, reps.length)}
              of={TEAM_STRINGS.thoseReps}
              cents={total.netSalesWithGoal}
              onPress={
                codes.length <= MAX_FILTER_KEYS &&
                (() => links.lines(clock, codes))
              }
            />
          </Row>
        )}
      </GoalCard>
    )
  );
}
