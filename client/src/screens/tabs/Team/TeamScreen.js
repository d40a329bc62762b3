import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {can} from '../../../../../common/roles.js';
import {
  Button,
  CachedBanner,
  ListPage,
  QueryState,
  ReportActions,
  Row,
  Text,
  shownData,
} from '../../../components';
import {LatestQuarterBanner} from '../../../components/Team/LatestQuarterBanner';
import {QuarterPicker} from '../../../components/Team/QuarterPicker';
import {ROUTES} from '../../../constants/routes';
import {REPORTS} from '../../../constants/strings/reports';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {SPACE} from '../../../constants/theme';
import {useLayout} from '../../../hooks/useLayout';
import {useQuarter} from '../../../hooks/useQuarter';
import {useSession} from '../../../hooks/useSession';
import {useTeam} from '../../../hooks/useTeam';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {RepPage} from '../../pushed/Rep/RepScreen';
import {QuarterTurn} from './QuarterTurn';
import {RepCard, SortChip} from './RepCards';
import {RepTable} from './RepTable';
import {TeamGoalCard, TeamSummary} from './TeamSummary';
import {DEFAULT_SORT, sortReps} from './repOrder';

function RepsHeading({team: {quarter, total}, children}) {
  const links = useTeamLinks();
  return (
    <Row spread wrap style={styles.heading}>
      <Text variant="header" heading={2}>
        {TEAM_STRINGS.reps}
      </Text>
      <Row wrap>
        {links.teamGoals && total.status && (
          <Button
            compact
            variant="plain"
            title={TEAM_STRINGS.editGoals}
            onPress={() => links.teamGoals({quarter})}
          />
        )}
        {children}
      </Row>
    </Row>
  );
}

function TeamPage({user, navigation}) {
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
        ListFooterComponent: team && <TeamGoalCard team={team} />,
      }}>
      <QuarterPicker quarter={quarter} onChange={setQuarter} />
      <CachedBanner query={query} />
      <QueryState
        query={query}
        isEmpty={() => reps.length === 0}
        empty={{
          icon: 'account-group-outline',
          message: TEAM_STRINGS.noReps,
          hint: TEAM_STRINGS.noRepsHint[user.role],
          action: can(user, 'administer') && {
            title: REPORTS.importInvoices,
            onPress: () => navigation.navigate(ROUTES.imports),
          },
        }}>
        {() => (
          <>
            <LatestQuarterBanner />
            <TeamSummary team={team} />
            <QuarterTurn />
            <RepsHeading team={team}>
              {!isWide && <SortChip sort={sort} onSort={setSort} />}
            </RepsHeading>
            {isWide && (
              <RepTable reps={reps} team={team} sort={sort} onSort={setSort} />
            )}
          </>
        )}
      </QueryState>
    </ListPage>
  );
}

export function TeamScreen({navigation}) {
  const {user} = useSession();
  return user.role === 'rep' ? (
    <RepPage repCode={user.repCode} isOwn />
  ) : (
    <TeamPage user={user} navigation={navigation} />
  );
}

const styles = StyleSheet.create({heading: {marginVertical: -SPACE.xs}});
