import Svg, {Line, Rect} from 'react-native-svg';
import {useColors} from '../../hooks/useTheme';
import {shareOf} from './scale';

const WIDEST_BAR = 20;
const LEAST_HEIGHT = 2;

export function ColumnPlot({columns, axis, width, height}) {
  const colors = useColors();
  const yOf = value => 1 + (1 - shareOf(value, axis)) * (height - 2);
  const slot = width / columns.length;

  const bar = ({value, color}, order, place, count) => {
    const pitch = Math.min(WIDEST_BAR, (slot * 0.76) / count);
    const length = Math.max(LEAST_HEIGHT, Math.abs(yOf(value) - yOf(0)));
    return (
      <Rect
        key={`${place} ${order}`}
        x={(place + 0.5) * slot + (order - count / 2) * pitch + 0.5}
        y={value > 0 ? yOf(0) - length : yOf(0)}
        width={pitch - 1}
        height={length}
        rx={Math.min(5, pitch / 3)}
        fill={colors.chart[color]}
      />
    );
  };

  return (
    <Svg aria-hidden width={width} height={height}>
      {axis.ticks.map(tick => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={yOf(tick)}
          y2={yOf(tick)}
          stroke={tick === 0 ? colors.border : colors.hairline}
        />
      ))}
      {columns.flatMap(({bars}, place) =>
        bars.map((each, order) =>
          each.value ? bar(each, order, place, bars.length) : null,
        ),
      )}
    </Svg>
  );
}
