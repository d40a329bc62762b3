import {StyleSheet, View} from 'react-native';
import {GAIN_LOSS_CLASSES} from '../../../../../common/figures.js';
import {Card, Text, Touchable, shareOf} from '../../../components';
import {CLASS_LOOKS} from '../../../constants/salesLooks';
import {COMPARE, LINES, counted} from '../../../constants/strings/reports';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {themedStyles, useColors} from '../../../hooks/useTheme';
import {trendOf} from '../../../utils/trend';
import {bridgeSteps} from './bridgeSteps';

const PLOT_HEIGHT = 140;
const LEAST_BAR = 2;
// Six columns share the width. Every figure here is also written out elsewhere.
const LABEL_GROWTH = 1;

function Label({variant = 'caption', color = 'muted', ...props}) {
  return (
    <Text
      variant={variant}
      color={color}
      align="center"
      maxFontSizeMultiplier={LABEL_GROWTH}
      style={useStyles().label}
      {...props}
    />
  );
}

// One bar, with a thread at its end that leads to the next.
function Step({step, span, isLast}) {
  const styles = useStyles();
  const {chart} = useColors();
  const heightOf = value => shareOf(value, span) * PLOT_HEIGHT;
  const [start, end] = [step.from, step.to].map(heightOf);
  const bar = {
    bottom: Math.min(start, end),
    height: Math.max(LEAST_BAR, Math.abs(end - start)),
    backgroundColor: chart[step.bar],
  };
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.drawing}>
        <View style={styles.plot}>
          {!isLast && <View style={[styles.thread, {bottom: end}]} />}
          <View style={[styles.bar, bar]} />
          <View style={[styles.figure, {bottom: bar.bottom + bar.height}]}>
            <Label variant="label" color={step.color}>
              {step.text}
            </Label>
          </View>
        </View>
        <Label color="ink">{step.shortTitle ?? step.title}</Label>
        <Label>{step.detail}</Label>
      </View>
      <Touchable
        label={`${step.title}: ${step.exact}`}
        style={[StyleSheet.absoluteFill, styles.target]}
        onPress={step.onPress}
      />
    </View>
  );
}

export function Bridge({answer, noun, drill, onSection}) {
  const styles = useStyles();
  const format = useFormat();
  const {isWide} = useLayout();
  const {steps, span} = bridgeSteps(answer);
  const moneyStyle = isWide ? 'money' : 'shortAmount';

  const totalStep = (side, total, bar) => ({
    from: Math.max(0, span.low),
    to: total,
    bar,
    color: 'ink',
    title: LINES.sides.periods[side],
    shortTitle: isWide ? undefined : side.toUpperCase(),
    text: format[moneyStyle](total),
    exact: format.money(total),
    onPress: () => drill.open(side),
  });
  const classStep = ({name, from, to}) => {
    const {count, total} = answer[name];
    return {
      from,
      to,
      bar: CLASS_LOOKS[name].bar,
      color: trendOf(total).color,
      title: GAIN_LOSS_CLASSES[name],
      detail: isWide ? counted(format, count, noun) : format.number(count),
      text: format.signedMoney(total, moneyStyle),
      exact: format.signedMoney(total),
      onPress: () => onSection(name),
    };
  };
  const columns = [
    totalStep('a', answer.totalA, 'previous'),
    ...steps.map(classStep),
    totalStep('b', answer.totalB, 'current'),
  ];
  const notes = [
    answer.unchanged.count > 0 &&
      COMPARE.unchanged(counted(format, answer.unchanged.count, noun)),
    span.low > 0 && COMPARE.cutAxis(format.wholeMoney(span.low)),
  ].filter(Boolean);

  return (
    <Card icon="chart-waterfall" title={COMPARE.bridge}>
      <View style={styles.steps}>
        {columns.map((step, index) => (
          <Step
            key={step.title}
            step={step}
            span={span}
            isLast={index === columns.length - 1}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  steps: {flexDirection: 'row', marginHorizontal: -SPACE.sm},
  step: {flex: 1},
  target: {borderRadius: RADIUS.chip},
  drawing: {paddingTop: SPACE.xl, paddingBottom: SPACE.xs},
  plot: {
    height: PLOT_HEIGHT,
    marginBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: {position: 'absolute', left: '18%', right: '18%', borderRadius: 5},
  thread: {
    position: 'absolute',
    left: '80%',
    width: '40%',
    height: 1,
    backgroundColor: colors.border,
  },
  figure: {position: 'absolute', left: 0, right: 0, paddingBottom: 2},
  label: {marginHorizontal: -SPACE.sm},
}));
