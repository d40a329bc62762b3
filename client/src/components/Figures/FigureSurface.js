import {StyleSheet, View} from 'react-native';
import {Springy} from '../Touchable/Springy';

export function FigureSurface({onPress, style, children}) {
  return onPress ? (
    <Springy
      frame={styles.fill}
      style={[styles.content, style]}
      onPress={() => onPress()}>
      {children}
    </Springy>
  ) : (
    <View style={[styles.fill, styles.content, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  content: {justifyContent: 'space-between'},
});
