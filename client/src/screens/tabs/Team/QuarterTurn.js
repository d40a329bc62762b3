import {daysBetween} from '../../../../../common/days.js';
import {quarterPeriod, shiftQuarters} from '../../../../../common/quarters.js';
import {Card, ListRow} from '../../../components';
import {goalPercent} from '../../../components/Team/standing';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useQuarter} from '../../../hooks/useQuarter';
import {useSession} from '../../../hooks/useSession';
import {useTeam} from '../../../hooks/useTeam';
import {useTeamLinks} from '../../../hooks/useTeamLinks';

const TURN_DAYS = 21;

function ClosedQuarter({quarter, onPress}) {
  const format = useFormat();
  const total = useTeam(quarter).data?.total;
  if (!total || (!total.status && total.netSales === 0)) {
    return null;
  }
  const label = TEAM_STRINGS.quarter(quarter);
  const texts = total.status
    ? {
        title: TEAM_STRINGS.closedAt(label, goalPercent(format, total)),
        subtitle: TEAM_STRINGS.repsMet(total.repsOnTrack, total.repsWithGoal),
      }
    : {
        title: TEAM_STRINGS.closedWithout(label),
        subtitle: TEAM_STRINGS.reviewClosed,
      };
  return (
    <Card flush>
      <ListRow icon="history" accent="indigo" onPress={onPress} {...texts} />
    </Card>
  );
}

function GoalsToSet({quarter, onPress}) {
  const missing = useTeam(quarter).data?.reps.filter(rep => !rep.goal).length;
  return (
    missing > 0 && (
      <Card flush>
        <ListRow
          icon="flag-plus"
          title={TEAM_STRINGS.planNext(TEAM_STRINGS.quarter(quarter))}
          subtitle={TEAM_STRINGS.repsWithoutGoal(missing)}
          onPress={onPress}
        />
      </Card>
    )
  );
}

// In a quarter's first weeks, leads to last quarter's result, and from there
// to the new quarter's goals.
export function QuarterTurn() {
  const links = useTeamLinks();
  const {today} = useSession();
  const {quarter, running, setQuarter} = useQuarter();
  const closed = shiftQuarters(running, -1);
  if (daysBetween(quarterPeriod(running).from, today) >= TURN_DAYS) {
    return null;
  }
  if (quarter === running) {
    return (
      <ClosedQuarter quarter={closed} onPress={() => setQuarter(closed)} />
    );
  }
  return (
    quarter === closed &&
    links.teamGoals && (
      <GoalsToSet
        quarter={running}
        onPress={() => links.teamGoals({quarter: running})}
      />
    )
  );
}
