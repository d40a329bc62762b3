import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACE, TONES} from '../../constants/theme';
import {useColors} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  positive: 'check-circle-outline',
  negative: 'alert-circle-outline',
  warning: 'alert-outline',
};

// `action` is {title, onPress}.
export function Banner({message, tone = 'info', icon = ICONS[tone], action}) {
  const {text, ground} = TONES[tone];
  return (
    <View style={[styles.banner, {backgroundColor: useColors()[ground]}]}>
      <Icon name={icon} color={text} />
      <Text
        role={tone === 'negative' ? 'alert' : 'status'}
        color={text}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text
            variant="strong"
            color={text}
            align="center"
            style={styles.actionTitle}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  message: {flex: 1, paddingVertical: SPACE.md},
  action: {
    minHeight: SIZE.touch,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
  actionTitle: {textDecorationLine: 'underline'},
});
