import {View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {RADIUS, SIZE, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

// With `selected` it is a choice; `removable` and `opens` say what a tap does.
export function Chip({
  title,
  icon,
  selected,
  removable,
  opens,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const isBlue = selected || removable;
  const ink = isBlue ? 'onSolid' : 'ink';
  return (
    <Touchable
      label={removable ? STRINGS.remove(title) : title}
      {...(selected !== undefined && {
        role: 'checkbox',
        'aria-checked': selected,
      })}
      style={styles.target}
      onPress={() => onPress()}
      {...props}>
      <View style={[styles.chip, isBlue && styles.blue]}>
        {icon && <Icon name={icon} size={16} color={isBlue ? ink : 'link'} />}
        <Text
          variant={isBlue ? 'strong' : 'body'}
          color={ink}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        {(removable || opens) && (
          <Icon name={opens ? 'chevron-down' : 'close'} size={16} color={ink} />
        )}
      </View>
    </Touchable>
  );
}

export function ChipRow(props) {
  return <View style={useStyles().row} {...props} />;
}

// One choice among `options`, each {value, label}.
export function ChipChoice({label, options, value, onChange}) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          title={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm},
  target: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.transparent,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  blue: {backgroundColor: colors.primary, borderColor: colors.primary},
  title: {flexShrink: 1},
}));
