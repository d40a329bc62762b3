import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {Stack} from '../../components';
import {useLayout} from '../../hooks/useLayout';

// Side by side on a wide screen, and one under another on a phone.
export function Columns({gap, children}) {
  const {isWide} = useLayout();
  return (
    <Stack gap={gap} style={isWide && styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={isWide && styles.column}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

export const {fillsColumn} = StyleSheet.create({fillsColumn: {flexGrow: 1}});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
