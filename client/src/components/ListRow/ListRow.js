import {View} from 'react-native';
import {SIZE, SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {Icon, IconSquare} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

// `trailing` sits inside the tappable part, and `action` (a button) beside it.
export function ListRow({
  icon,
  accent,
  leading,
  title,
  subtitle,
  value,
  trailing,
  action,
  divider,
  onPress,
  children,
}) {
  const styles = useStyles();
  const {isCramped} = useLayout();
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, divider && styles.divider]}>
      <Body style={styles.body} {...(onPress && {onPress: () => onPress()})}>
        {icon && !isCramped ? (
          <IconSquare name={icon} accent={accent} />
        ) : (
          leading
        )}
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {value && isCramped ? <Text digits>{value}</Text> : null}
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value && !isCramped ? (
          <Text digits align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
        {onPress && !action && <Icon name="chevron-right" color="muted" />}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  divider: {borderTopWidth: 1, borderColor: colors.hairline},
  body: {
    flex: 1,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: {flex: 1, gap: 2},
  value: {maxWidth: '60%'},
  action: {flexDirection: 'row', paddingRight: SPACE.sm},
}));
