import {StyleSheet} from 'react-native';
import {SIZE, SPACE} from '../../constants/theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

export function ChoiceRow({title, detail, role = 'radio', isChosen, ...props}) {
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
      <Text style={styles.title}>{title}</Text>
      {detail ? (
        <Text
          variant="caption"
          color="muted"
          align="right"
          style={styles.detail}>
          {detail}
        </Text>
      ) : null}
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
  title: {flex: 1},
  detail: {maxWidth: '52%'},
});
