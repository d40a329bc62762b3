import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {lastYearPeriod} from '../../../../../common/periods.js';
import {Card, Row, Segmented, Stack} from '../../../components';
import {SalesStat, Stat} from '../../../components/Team/Stat';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {CumulativeChart, SeriesLine} from './CumulativeChart';

// Until then, the days so far would be a speck on the whole quarter's axes.
const CLOSE_UP_DAYS = 30;

const RANGES = [
  {value: true, label: TEAM_STRINGS.soFar},
  {value: false, label: TEAM_STRINGS.wholeQuarter},
];

const Legend = ({name, children}) => (
  <Stack grow style={styles.legend}>
    <Svg width={24} height={4}>
      <SeriesLine name={name} path="M2 2 L22 2" />
    </Svg>
    <Row>{children}</Row>
  </Stack>
);

export function CumulativeCard({rep: {days, clock, repCode}}) {
  const format = useFormat();
  const links = useTeamLinks();
  const isRunning = clock.state === 'running';
  const daysSoFar = days.filter(each => each.netSales !== null);
  const [isCloseUp, setCloseUp] = useState(daysSoFar.length <= CLOSE_UP_DAYS);
  const [touched, setTouched] = useState(null);
  const shown = isRunning && isCloseUp ? daysSoFar : days;
  const latest = (daysSoFar.length || days.length) - 1;
  const chosen = Math.min(touched ?? latest, shown.length - 1);
  const day = shown[chosen];
  const period = {from: clock.from, to: day.date};
  return (
    <Card
      icon="chart-line"
      title={TEAM_STRINGS.cumulative}
      caption={TEAM_STRINGS.through(format.day(day.date))}>
      {isRunning && (
        <Segmented
          label={TEAM_STRINGS.chartRange}
          options={RANGES}
          value={isCloseUp}
          onChange={setCloseUp}
        />
      )}
      <CumulativeChart days={shown} chosen={chosen} onChoose={setTouched} />
      <Row>
        <Legend name="netSales">
          <SalesStat
            label={TEAM_STRINGS.netSales}
            of={format.period(period)}
            cents={day.netSales}
            onPress={
              day.netSales !== null && (() => links.lines(period, repCode))
            }
          />
        </Legend>
        {day.goal !== null && (
          <Legend name="goal">
            <Stat
              label={TEAM_STRINGS.goalLine}
              value={format.money(day.goal)}
              short={format.shortMoney(day.goal)}
            />
          </Legend>
        )}
        <Legend name="lastYear">
          <SalesStat
            label={TEAM_STRINGS.lastYear}
            of={format.period(lastYearPeriod(period))}
            cents={day.lastYear}
            onPress={() => links.lines(lastYearPeriod(period), repCode)}
          />
        </Legend>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({legend: {gap: 0}});
