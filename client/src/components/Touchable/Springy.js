import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {Touchable} from './Touchable';

const PRESSED_SCALE = 0.97;
const SNAPPY = {stiffness: 500, damping: 24, mass: 1};

// A Touchable that gives under the finger. `frame` places it in its parent.
export function Springy({frame, style, ...props}) {
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Animated.View style={[frame, scaled]}>
      <Touchable
        style={[styles.fill, style]}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SNAPPY))}
        onPressOut={() => scale.set(withSpring(1, SNAPPY))}
        {...props}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
