import {useState} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE, TYPE} from '../../constants/theme';
import {useLayout, useMeasuredWidth} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {ems} from '../../utils/textWidth';
import {FitText} from '../Text/FitText';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {ColumnPlot} from './ColumnPlot';
import {LegendItem} from './Legend';
import {axisOf} from './scale';

const LABEL_GROWTH = 1.2;
const LEAST_SLOT_FOR_WORDS = 34;

function Bubble({bars}) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {bars.map(({color, label, text, onPress}) => (
        <Touchable
          key={color}
          label={`${label}: ${text}`}
          style={styles.reading}
          onPress={onPress}>
          <LegendItem color={color} label={label} />
          <FitText variant="strong" color="link">
            {text}
          </FitText>
        </Touchable>
      ))}
    </View>
  );
}

// `columns` are {key, label, bars: [{value, text, label, color, onPress}]}.
// Pointing at a column shows its figures in the bubble, where each can be
// opened; a tap on the column shown opens its last bar.
export function ColumnChart({columns, formatTick, height = 150}) {
  const styles = useStyles();
  const [width, onLayout] = useMeasuredWidth();
  const [shownKey, setShownKey] = useState();
  const growth = Math.min(useLayout().fontScale, LABEL_GROWTH);
  const shown =
    columns.find(({key}) => key === shownKey) ?? columns[columns.length - 1];
  const axis = axisOf(columns.flatMap(({bars}) => bars.map(bar => bar.value)));
  const tickTexts = axis.ticks.map(tick => formatTick(tick)).reverse();
  const axisWidth =
    Math.max(...tickTexts.map(ems)) * TYPE.caption.fontSize * growth;
  const hasRoomForWords =
    width / columns.length >= LEAST_SLOT_FOR_WORDS * growth;

  return (
    <View>
      <Bubble bars={shown.bars} />
      <View style={styles.chart}>
        <View aria-hidden style={[styles.axis, {width: axisWidth, height}]}>
          {tickTexts.map((text, index) => (
            <View key={index} style={styles.tick}>
              <Text
                variant="caption"
                color="muted"
                align="right"
                maxFontSizeMultiplier={LABEL_GROWTH}
                style={styles.tickText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.plot} onLayout={onLayout}>
          {columns.map(column => {
            const isShown = column === shown;
            return (
              <Touchable
                key={column.key}
                label={column.bars
                  .map(bar => `${bar.label}: ${bar.text}`)
                  .join(', ')}
                style={[
                  styles.column,
                  {paddingTop: height},
                  isShown && styles.shown,
                ]}
                onHoverIn={() => setShownKey(column.key)}
                onPress={
                  isShown
                    ? column.bars[column.bars.length - 1].onPress
                    : () => setShownKey(column.key)
                }>
                {isShown && <View style={styles.pointer} />}
                <Text
                  variant={isShown ? 'label' : 'caption'}
                  color={isShown ? 'link' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={LABEL_GROWTH}
                  style={styles.label}>
                  {hasRoomForWords ? column.label : column.label[0]}
                </Text>
              </Touchable>
            );
          })}
          <View style={styles.drawing}>
            {width > 0 && (
              <ColumnPlot
                columns={columns}
                axis={axis}
                width={width}
                height={height}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  reading: {
    flex: 1,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  chart: {
    flexDirection: 'row',
    gap: 2,
    marginTop: SPACE.lg,
    marginLeft: -SPACE.sm,
  },
  axis: {justifyContent: 'space-between'},
  tick: {height: 0},
  tickText: {position: 'absolute', left: -SPACE.sm, right: 2, top: -SPACE.sm},
  plot: {flex: 1, flexDirection: 'row'},
  column: {flex: 1, borderRadius: RADIUS.chip},
  shown: {backgroundColor: colors.hover},
  pointer: {
    position: 'absolute',
    top: -SPACE.lg,
    alignSelf: 'center',
    borderWidth: 7,
    borderBottomWidth: 0,
    borderColor: colors.transparent,
    borderTopColor: colors.field,
  },
  label: {paddingVertical: SPACE.xs},
  drawing: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
}));
