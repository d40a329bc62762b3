import {StyleSheet, View} from 'react-native';
import {Bars, Row, Text, Touchable} from '../../components';
import {RADIUS, SIZE, SPACE} from '../../constants/theme';
import {NamedAmount} from './NamedAmount';

// A name and its figure over the row's two years as bars. `note` stands beside the bars.
export function RankedBar({title, detail, row, value, span, note, onPress}) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <NamedAmount amount={value} numberOfLines={2}>
        {title}
        {detail ? (
          <Text variant="caption" color="muted">{`  ${detail}`}</Text>
        ) : null}
      </NamedAmount>
      <Row>
        <View style={styles.grow}>
          <Bars bars={yearBars(row)} span={span} />
        </View>
        {note && <View style={styles.note}>{note}</View>}
      </Row>
    </Touchable>
  );
}

const yearBars = ({current, lastYear}) => [
  {to: current, color: 'current', thickness: 8},
  {to: lastYear, color: 'previous', thickness: 4},
];

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    gap: SPACE.xs,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
  },
  grow: {flex: 1},
  note: {minWidth: 76, alignItems: 'flex-end'},
});
