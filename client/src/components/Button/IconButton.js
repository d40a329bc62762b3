import {View} from 'react-native';
import {RADIUS, SIZE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

export function IconButton({
  icon,
  color = 'ink',
  size = 24,
  dot,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, style]}
      onPress={() => onPress()}
      {...props}>
      <Icon name={icon} size={size} color={color} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.chart.lost,
  },
}));
