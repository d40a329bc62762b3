import {useState} from 'react';
import {
  CachedBanner,
  ListPage,
  QueryState,
  ReportActions,
  shownData,
} from '../../../components';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useLayout} from '../../../hooks/useLayout';
import {useSession} from '../../../hooks/useSession';
import {useTeam} from '../../../hooks/useTeam';
import {RepPage} from '../../pushed/Rep/RepScreen';
import {QuarterTurn} from './QuarterTurn';
import {RepCard, RepCardsHeading} from './RepCards';
import {RepTable} from './RepTable';
import {TeamSummary} from './TeamSummary';
import {DEFAULT_SORT, sortReps} from './repOrder';
import {LatestQuarterBanner} from '../../../components/Team/LatestQuarterBanner';
import {QuarterPicker} from '../../../components/Team/QuarterPicker';
import {useQuarter} from '../../../hooks/useQuarter';

function TeamPage({role}) {
  const {isWide} = useLayout();
  const {quarter, setQuarter} = useQuarter();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const query = useTeam(quarter);
  const team = shownData(query);
  const reps = sortReps(team?.reps ?? [], sort);
  return (
    <ListPage
      title={TEAM_STRINGS.title}
      action={
        reps.length > 0 && <ReportActions spec={{kind: 'team', quarter}} />
      }
      list={{
        data: isWide ? [] : reps,
        keyExtractor: rep => rep.repCode,
        renderItem: ({item}) => <RepCard rep={item} team={team} />,
      }}>
      <QuarterPicker quarter={quarter} onChange={setQuarter} />
      <CachedBanner query={query} />
      <QueryState
        query={query}
        isEmpty={() => reps.length === 0}
        empty={{
          icon: 'account-group-outline',
          message: TEAM_STRINGS.noReps,
          hint: TEAM_STRINGS.noRepsHint[role],
        }}>
        {() => (
          <>
            <LatestQuarterBanner />
            <TeamSummary team={team} />
            <QuarterTurn />
            {isWide ? (
              <RepTable reps={reps} team={team} sort={sort} onSort={setSort} />
            ) : (
              <RepCardsHeading sort={sort} onSort={setSort} />
            )}
          </>
        )}
      </QueryState>
    </ListPage>
  );
}

export function TeamScreen() {
  const {role, repCode} = useSession().user;
  return role === 'rep' ? (
    <RepPage repCode={repCode} isOwn />
  ) : (
    <TeamPage role={role} />
  );
}
