import {StyleSheet, View} from 'react-native';
import {SIZE, SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

export function ChoiceRow({title, detail, role = 'radio', isChosen, ...props}) {
  const {isCramped} = useLayout();
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      style={styles.row}
      {...props}>
      <Icon
        name={MARKS[role][Number(isChosen)]}
        size={22}
        color={isChosen ? 'link' : 'muted'}
      />
      <View style={[styles.texts, !isCramped && styles.beside]}>
        <Text style={!isCramped && styles.texts}>{title}</Text>
        {detail ? (
          <Text
            variant="caption"
            color="muted"
            style={!isCramped && styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  texts: {flex: 1},
  beside: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  detail: {maxWidth: '58%', textAlign: 'right'},
});
