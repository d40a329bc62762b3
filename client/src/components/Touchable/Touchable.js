import {Platform, Pressable} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';

// A browser presses only real buttons with the space bar.
const spaceBarProps = (role, onPress) =>
  Platform.OS === 'web' &&
  role !== 'button' && {
    onKeyDown(event) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress();
      }
    },
  };

// Whatever can be tapped: it shows hover and press, and takes the keyboard.
export function Touchable({role = 'button', label, style, disabled, ...props}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...(!disabled && spaceBarProps(role, props.onPress))}
      style={({hovered, pressed}) => [
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  hovered: {backgroundColor: colors.hover},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
}));
