import {View} from 'react-native';
import {parseSort} from '../../../../../common/sorting.js';
import {Card, Icon, Row, Stack, Text, Touchable} from '../../../components';
import {Initials} from '../../../components/Team/Initials';
import {
  GoalBar,
  StandingBadge,
  gapText,
  goalPercent,
} from '../../../components/Team/standing';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {RADIUS, SIZE, SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {themedStyles} from '../../../hooks/useTheme';
import {RepGoal, RepPlacements, RepSales} from './RepFigures';
import {REP_COLUMNS, directionOf, sortAfterTap} from './repOrder';

const FLUSH_LEFT = ['name', 'pctOfGoal'];

function Heading({column, sort, onSort}) {
  const styles = useStyles();
  const {column: sorted, descending} = parseSort(sort);
  const isSorted = sorted === column;
  const {label} = REP_COLUMNS[column];
  return (
    <View
      role="columnheader"
      style={styles[column]}
      {...(isSorted && {'aria-sort': descending ? 'descending' : 'ascending'})}>
      <Touchable
        label={TEAM_STRINGS.sortBy(label)}
        style={[styles.target, !FLUSH_LEFT.includes(column) && styles.right]}
        onPress={() => onSort(sortAfterTap(sort, column))}>
        <Text variant="label" color={isSorted ? 'link' : 'muted'}>
          {label}
        </Text>
        {isSorted && (
          <Icon name={directionOf(sort).icon} size={14} color="link" />
        )}
      </Touchable>
    </View>
  );
}

function RepRow({rep, team}) {
  const styles = useStyles();
  const format = useFormat();
  const links = useTeamLinks();
  const {repCode, name} = rep;
  const cells = {
    name: (
      <Touchable
        style={[styles.target, styles.person]}
        onPress={() => links.rep({repCode, quarter: team.quarter})}>
        <Initials rep={rep} />
        <View style={styles.names}>
          <Text variant="strong" color="link">
            {name}
          </Text>
          {name !== repCode && (
            <Text variant="caption" color="muted">
              {repCode}
            </Text>
          )}
        </View>
      </Touchable>
    ),
    netSales: <RepSales rep={rep} team={team} align="right" />,
    goal: <RepGoal rep={rep} team={team} align="right" />,
    pctOfGoal: (
      <Stack gap="sm">
        <Row spread wrap>
          <Text variant="strong" digits>
            {goalPercent(format, rep)}
          </Text>
          <StandingBadge standing={rep} title={gapText(format, rep)} />
        </Row>
        {rep.goal && <GoalBar standing={rep} clock={team.clock} />}
      </Stack>
    ),
    placements: <RepPlacements rep={rep} />,
  };
  return (
    <Row role="row" gap="lg" style={[styles.row, styles.body]}>
      {Object.keys(REP_COLUMNS).map(column => (
        <View key={column} role="cell" style={styles[column]}>
          {cells[column]}
        </View>
      ))}
    </Row>
  );
}

export function RepTable({reps, team, sort, onSort}) {
  const styles = useStyles();
  return (
    <Card flush>
      <View role="table" aria-label={TEAM_STRINGS.reps}>
        <Row role="row" gap="lg" style={styles.row}>
          {Object.keys(REP_COLUMNS).map(column => (
            <Heading key={column} column={column} sort={sort} onSort={onSort} />
          ))}
        </Row>
        {reps.map(rep => (
          <RepRow key={rep.repCode} rep={rep} team={team} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: SPACE.lg},
  body: {
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  target: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  right: {justifyContent: 'flex-end'},
  person: {gap: SPACE.md},
  names: {flex: 1},
  name: {flex: 3},
  netSales: {flex: 1.8},
  goal: {flex: 1.8},
  pctOfGoal: {flex: 3.2, marginLeft: SPACE.lg},
  placements: {flex: 1.4},
}));
