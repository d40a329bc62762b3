import {ActivityIndicator} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {RADIUS, SIZE, SPACE} from '../../constants/theme';
import {themedStyles, useColors} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Springy} from '../Touchable/Springy';

const INKS = {
  primary: 'onSolid',
  secondary: 'link',
  plain: 'link',
  danger: 'danger',
};

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  return (
    <Springy
      frame={style}
      style={[styles.button, styles[variant], compact && styles.compact]}
      label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => loading || onPress()}>
      {loading ? (
        <ActivityIndicator aria-label={STRINGS.loading} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={compact ? 'strong' : 'section'}
        color={ink}
        align="center"
        style={styles.title}>
        {title}
      </Text>
    </Springy>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  compact: {minHeight: SIZE.touch, paddingHorizontal: SPACE.md},
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.linkSoft},
  danger: {borderWidth: 1, borderColor: colors.danger},
}));
