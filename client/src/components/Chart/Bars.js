import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../hooks/useTheme';
import {shareOf} from './scale';

const GAP = 2;
const LEAST_PERCENT = 0.4;

// Level bars, one under another, each {to, color, thickness}.
export function Bars({bars, span}) {
  const {chart} = useColors();
  const topOf = index =>
    bars.slice(0, index).reduce((top, bar) => top + bar.thickness + GAP, 0);
  const percentOf = value => shareOf(value, span) * 100;
  return (
    <Svg aria-hidden width="100%" height={topOf(bars.length) - GAP}>
      {bars.map(({to, color, thickness}, index) => {
        const ends = [percentOf(0), percentOf(to ?? 0)];
        const length = Math.abs(ends[1] - ends[0]);
        return (
          length > 0 && (
            <Rect
              key={color}
              x={`${Math.min(...ends)}%`}
              y={topOf(index)}
              width={`${Math.max(length, LEAST_PERCENT)}%`}
              height={thickness}
              rx={Math.min(4, thickness / 2)}
              fill={chart[color]}
            />
          )
        );
      })}
    </Svg>
  );
}
