import {View} from 'react-native';
import {SPACE, TONES} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export function Badge({title, tone = 'neutral', icon}) {
  const styles = useStyles();
  const {text} = TONES[tone];
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="label" color={text} digits>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ...Object.fromEntries(
    Object.entries(TONES).map(([tone, {ground}]) => [
      tone,
      {backgroundColor: colors[ground]},
    ]),
  ),
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs - 1,
    borderRadius: 6,
  },
}));
