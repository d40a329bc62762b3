import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';

export function Stack({gap = 'md', grow, style, ...props}) {
  return (
    <View style={[{gap: SPACE[gap]}, grow && styles.grow, style]} {...props} />
  );
}

export function Row({gap = 'sm', wrap, spread, style, ...props}) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
