import {View} from 'react-native';
import {quarterPeriod} from '../../../../../common/quarters.js';
import {
  Card,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import {SalesStat} from '../../../components/Team/Stat';
import {
  StandingBadge,
  barColorOf,
  goalPercent,
} from '../../../components/Team/standing';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {RADIUS, SIZE, SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {themedStyles} from '../../../hooks/useTheme';

function Quarter({figures, largest, repCode, onChoose}) {
  const styles = useStyles();
  const format = useFormat();
  const links = useTeamLinks();
  const {isWide} = useLayout();
  const {quarter, netSales, netSalesTarget} = figures;
  const label = TEAM_STRINGS.quarter(quarter);
  const isSettled = ['met', 'missed'].includes(figures.status);
  const share = cents => (cents * 100) / largest;
  const bar = (
    <ProgressBar
      percent={share(netSales)}
      marker={netSalesTarget === null ? undefined : share(netSalesTarget)}
      color={barColorOf(figures)}
    />
  );
  return (
    <Row gap="lg" style={styles.row}>
      <Touchable
        style={[styles.quarter, isWide && styles.wideQuarter]}
        onPress={() => onChoose(quarter)}>
        <Stack gap="sm">
          <Row wrap spread>
            <Text variant="strong">{label}</Text>
            <StandingBadge
              standing={figures}
              title={isSettled ? goalPercent(format, figures) : undefined}
            />
          </Row>
          {!isWide && bar}
        </Stack>
      </Touchable>
      {isWide && <View style={styles.wideBar}>{bar}</View>}
      <SalesStat
        align="right"
        of={label}
        note={
          netSalesTarget &&
          TEAM_STRINGS.ofAmount(format.wholeMoney(netSalesTarget))
        }
        cents={netSales}
        onPress={() => links.lines(quarterPeriod(quarter), repCode)}
      />
    </Row>
  );
}

export function QuartersCard({rep: {quarters, repCode}, onChoose}) {
  const largest = Math.max(
    1,
    ...quarters.flatMap(each => [each.netSales, each.netSalesTarget]),
  );
  return (
    <Card
      flush
      icon="chart-timeline"
      title={TEAM_STRINGS.history}
      caption={TEAM_STRINGS.historyCaption}>
      {[...quarters].reverse().map(figures => (
        <Quarter
          key={figures.quarter}
          figures={figures}
          largest={largest}
          repCode={repCode}
          onChoose={onChoose}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  quarter: {
    flex: 1.4,
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  wideQuarter: {flex: 1.2},
  wideBar: {flex: 3.6},
}));
