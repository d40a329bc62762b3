import {useState} from 'react';
import Svg from 'react-native-svg';
import {lastYearPeriod} from '../../../../../common/periods.js';
import {Card, Row, Segmented} from '../../../components';
import {SalesStat, Stat} from '../../../components/Team/Stat';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {fillsColumn} from '../../shared/Columns';
import {CumulativeChart, SeriesLine} from './CumulativeChart';

// Until then, the days so far would be a speck on the whole quarter's axes.
const CLOSE_UP_DAYS = 30;

const RANGES = [
  {value: true, label: TEAM_STRINGS.soFar},
  {value: false, label: TEAM_STRINGS.wholeQuarter},
];

const swatchOf = name => (
  <Svg width={24} height={8}>
    <SeriesLine name={name} path="M2 2 L22 2" />
  </Svg>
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
      style={fillsColumn}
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
      <Row wrap>
        <SalesStat
          swatch={swatchOf('netSales')}
          label={TEAM_STRINGS.netSales}
          of={format.period(period)}
          cents={day.netSales}
          onPress={
            day.netSales !== null && (() => links.lines(period, repCode))
          }
        />

        {day.goal !== null && (
          <Stat
            swatch={swatchOf('goal')}
            label={TEAM_STRINGS.goalLine}
            value={format.money(day.goal)}
            short={format.shortMoney(day.goal)}
          />
        )}
        <SalesStat
          swatch={swatchOf('lastYear')}
          label={TEAM_STRINGS.lastYear}
          of={format.period(lastYearPeriod(period))}
          cents={day.lastYear}
          onPress={() => links.lines(lastYearPeriod(period), repCode)}
        />
      </Row>
    </Card>
  );
}
