import {View} from 'react-native';
import {GAIN_LOSS_CLASSES} from '../../../../../common/figures.js';
import {Card, Text} from '../../../components';
import {CLASS_LOOKS} from '../../../constants/salesLooks';
import {COMPARE, LINES, counted} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {trendOf} from '../../../utils/trend';
import {RankedBar} from '../../shared/RankedBar';
import {bridgeSteps} from './bridgeSteps';

const THICKNESS = 14;

export function Bridge({answer, noun, drill, onSection}) {
  const format = useFormat();
  const {steps, span} = bridgeSteps(answer);
  const totalBar = (side, total, color) => (
    <RankedBar
      title={LINES.sides.periods[side]}
      value={format.money(total)}
      bars={[{to: total, color, thickness: THICKNESS}]}
      span={span}
      onPress={() => drill.open(side)}
    />
  );
  const notes = [
    answer.unchanged.count > 0 &&
      COMPARE.unchanged(counted(format, answer.unchanged.count, noun)),
    span.low > 0 && COMPARE.cutAxis(format.wholeMoney(span.low)),
  ].filter(Boolean);
  return (
    <Card icon="chart-waterfall" title={COMPARE.bridge}>
      <View>
        {totalBar('a', answer.totalA, 'previous')}
        {steps.map(({name, from, to}) => (
          <RankedBar
            key={name}
            title={GAIN_LOSS_CLASSES[name]}
            detail={counted(format, answer[name].count, noun)}
            value={format.signedMoney(answer[name].total)}
            color={trendOf(answer[name].total).color}
            bars={[
              {from, to, color: CLASS_LOOKS[name].bar, thickness: THICKNESS},
            ]}
            span={span}
            onPress={() => onSection(name)}
          />
        ))}
        {totalBar('b', answer.totalB, 'current')}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
