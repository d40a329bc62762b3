import {StyleSheet, View} from 'react-native';
import {SPACE, TONES} from '../../constants/theme';
import {useColors} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export function Badge({title, tone = 'neutral', icon}) {
  const {text, ground} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: useColors()[ground]}]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="label" color={text} digits>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs - 1,
    borderRadius: 6,
  },
});
