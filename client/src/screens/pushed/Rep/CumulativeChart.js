import {View} from 'react-native';
import Svg, {Circle, G, Line, Path, Text as SvgText} from 'react-native-svg';
import {axisOf, shareOf} from '../../../components';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {FONTS, TYPE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useMeasuredWidth} from '../../../hooks/useLayout';
import {useColors} from '../../../hooks/useTheme';

const HEIGHT = 200;
const MARGIN = {top: 10, right: 8, bottom: 24, left: 46};
const DAY_LABEL_ROOM = 90;

// Each names a figure of a day. Lines differ by their dashes, not only by colour.
const SERIES = {
  netSales: {color: 'current', width: 3},
  goal: {color: 'goal', width: 2, dashes: '6 5'},
  lastYear: {color: 'previous', width: 2},
};

export function SeriesLine({name, path}) {
  const {color, width, dashes} = SERIES[name];
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors().chart[color]}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const AxisLabel = props => (
  <SvgText
    fill={useColors().muted}
    fontFamily={FONTS.regular}
    fontSize={TYPE.caption.fontSize}
    {...props}
  />
);

// Every line starts from nothing, on the eve of the first day.
function plotOf(days, width) {
  const figures = Object.keys(SERIES).flatMap(name =>
    days.map(day => day[name]),
  );
  const axis = axisOf(figures);
  const dayWidth = (width - MARGIN.left - MARGIN.right) / days.length;
  const plotHeight = HEIGHT - MARGIN.top - MARGIN.bottom;
  const x = index => MARGIN.left + (index + 1) * dayWidth;
  const y = cents => MARGIN.top + (1 - shareOf(cents, axis)) * plotHeight;
  const pathOf = name =>
    days.reduce(
      (path, day, index) =>
        day[name] === null ? path : `${path} L${x(index)} ${y(day[name])}`,
      `M${x(-1)} ${y(0)}`,
    );
  const indexAt = left =>
    Math.max(
      0,
      Math.min(days.length - 1, Math.round((left - x(0)) / dayWidth)),
    );
  return {ticks: axis.ticks, x, y, pathOf, indexAt};
}

function Drawing({days, chosen, width, plot: {ticks, x, y, pathOf}}) {
  const colors = useColors();
  const format = useFormat();
  const last = days.length - 1;
  const labelEvery = Math.ceil(
    days.length / Math.max(1, Math.floor(width / DAY_LABEL_ROOM)),
  );
  const lastSold = days.filter(day => day.netSales !== null).length - 1;
  const backToFront = Object.keys(SERIES)
    .filter(name => days[0][name] !== null)
    .reverse();
  return (
    <Svg width={width} height={HEIGHT} pointerEvents="none">
      {ticks.map(tick => (
        <G key={tick} transform={`translate(0 ${y(tick)})`}>
          <Line x1={x(-1)} x2={x(last)} stroke={colors.hairline} />
          <AxisLabel x={MARGIN.left - 6} y={4} textAnchor="end">
            {format.shortAmount(tick)}
          </AxisLabel>
        </G>
      ))}
      {days.map(
        ({date}, index) =>
          (last - index) % labelEvery === 0 && (
            <AxisLabel
              key={date}
              x={index === last ? width : x(index)}
              y={HEIGHT - 6}
              textAnchor={index === last ? 'end' : 'middle'}>
              {format.dayInYear(date)}
            </AxisLabel>
          ),
      )}
      <Path
        d={`${pathOf('netSales')} L${x(lastSold)} ${y(0)} Z`}
        fill={colors.chart.current}
        fillOpacity={0.1}
      />
      <Line
        x1={x(chosen)}
        x2={x(chosen)}
        y1={MARGIN.top}
        y2={HEIGHT - MARGIN.bottom}
        stroke={colors.border}
      />
      {backToFront.map(name => (
        <G key={name}>
          <SeriesLine name={name} path={pathOf(name)} />
          {days[chosen][name] !== null && (
            <Circle
              cx={x(chosen)}
              cy={y(days[chosen][name])}
              r={5}
              fill={colors.chart[SERIES[name].color]}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}

// `chosen` is the index of the marked day, which a touch moves.
export function CumulativeChart({days, chosen, onChoose}) {
  const [width, onLayout] = useMeasuredWidth();
  const plot = plotOf(days, width);
  const follow = ({nativeEvent}) => {
    onChoose(plot.indexAt(nativeEvent.locationX));
  };
  return (
    <View
      role="img"
      aria-label={TEAM_STRINGS.chartSummary}
      style={{height: HEIGHT}}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderMove={follow}
      onResponderRelease={follow}>
      {width > 0 && (
        <Drawing days={days} chosen={chosen} width={width} plot={plot} />
      )}
    </View>
  );
}
