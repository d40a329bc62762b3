import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {parseSort} from '../../../../../common/sorting.js';
import {
  Card,
  Chip,
  ChoiceRow,
  ListRow,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import {Initials} from '../../../components/Team/Initials';
import {
  GoalBar,
  StandingBadge,
  gapText,
  goalPercent,
} from '../../../components/Team/standing';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {RepGoal, RepPlacements, RepSales} from './RepFigures';
import {REP_COLUMNS, directionOf, sortAfterTap} from './repOrder';

const LEAST_ROOM_BESIDE_NAME = 350;

export function SortChip({sort, onSort}) {
  const [isOpen, setOpen] = useState(false);
  const sorted = parseSort(sort).column;
  const direction = directionOf(sort);
  return (
    <>
      <Chip
        opens
        icon={direction.icon}
        title={REP_COLUMNS[sorted].label}
        label={`${TEAM_STRINGS.sortBy(REP_COLUMNS[sorted].label)}, ${direction.text}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          flush
          title={TEAM_STRINGS.sortTitle}
          onClose={() => setOpen(false)}>
          {Object.entries(REP_COLUMNS).map(([column, {label}]) => {
            const next = sortAfterTap(sort, column);
            const isChosen = column === sorted;
            return (
              <ChoiceRow
                key={column}
                isChosen={isChosen}
                title={label}
                detail={
                  isChosen
                    ? TEAM_STRINGS.tapToReverse(direction.text)
                    : directionOf(next).text
                }
                onPress={() => {
                  setOpen(false);
                  onSort(next);
                }}
              />
            );
          })}
        </Sheet>
      )}
    </>
  );
}

export function RepCard({rep, team}) {
  const format = useFormat();
  const links = useTeamLinks();
  const hasRoom = useLayout().textRoom >= LEAST_ROOM_BESIDE_NAME;
  const percent = rep.goal && (
    <Text variant="header" digits>
      {goalPercent(format, rep)}
    </Text>
  );
  return (
    <Card flush style={styles.card}>
      <ListRow
        leading={<Initials rep={rep} />}
        title={rep.name}
        trailing={hasRoom && percent}
        onPress={() =>
          links.rep({repCode: rep.repCode, quarter: team.quarter})
        }>
        <Row wrap>
          {!hasRoom && percent}
          <StandingBadge standing={rep} title={gapText(format, rep)} />
        </Row>
      </ListRow>
      <Stack gap="sm" style={styles.figures}>
        {rep.goal && <GoalBar standing={rep} clock={team.clock} />}
        <Row wrap>
          <RepSales
            rep={rep}
            team={team}
            label={TEAM_STRINGS.netSales}
            style={styles.amount}
          />
          <RepGoal
            rep={rep}
            team={team}
            label={TEAM_STRINGS.goal}
            style={styles.amount}
          />
          <RepPlacements rep={rep} label={TEAM_STRINGS.placements} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACE.md},
  figures: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm},
  amount: {flex: 1.35},
});
