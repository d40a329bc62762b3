import {Card, ProgressBar, Row, Stack, Text} from '../../../components';
import {SalesStat, Stat} from '../../../components/Team/Stat';
import {goalPercent} from '../../../components/Team/standing';
import {STRINGS} from '../../../constants/strings/shared';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {themedStyles} from '../../../hooks/useTheme';
import {fillsColumn} from '../../shared/Columns';

function Month({month, repCode}) {
  const styles = useStyles();
  const format = useFormat();
  const links = useTeamLinks();
  const {hasBegun, lastYear} = month;
  const name = format.month(month.month);
  const hasProgress = hasBegun && month.pctOfGoal !== null;
  const lastYearDays = format.period(lastYear);
  return (
    <Stack gap="sm" style={styles.month}>
      <Row spread wrap>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="muted">
          {hasProgress && TEAM_STRINGS.reached(goalPercent(format, month))}
          {!hasBegun && TEAM_STRINGS.states.upcoming}
        </Text>
      </Row>
      {hasProgress && <ProgressBar percent={month.pctOfGoal} />}
      <Row wrap>
        {hasBegun ? (
          <SalesStat
            label={TEAM_STRINGS.netSales}
            of={name}
            style={styles.netSales}
            cents={month.netSales}
            onPress={() => links.lines(month, repCode)}
          />
        ) : (
          <Stat
            label={TEAM_STRINGS.netSales}
            value={STRINGS.unknown}
            style={styles.netSales}
          />
        )}
        <SalesStat
          label={
            lastYear.isCut
              ? TEAM_STRINGS.lastYearTo(format.dayInYear(lastYear.to))
              : TEAM_STRINGS.lastYear
          }
          of={lastYearDays}
          cents={lastYear.netSales}
          style={styles.lastYear}
          onPress={() => links.lines(lastYear, repCode)}
        />
        <Stat
          align="right"
          label={TEAM_STRINGS.placements}
          value={format.number(hasBegun ? month.placements : null)}
        />
      </Row>
    </Stack>
  );
}

export function MonthsCard({rep}) {
  return (
    <Card
      flush
      icon="calendar-month"
      title={TEAM_STRINGS.months}
      style={fillsColumn}>
      {rep.months.map(month => (
        <Month key={month.month} month={month} repCode={rep.repCode} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  month: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  netSales: {flex: 1.35},
  lastYear: {flex: 1.45},
}));
