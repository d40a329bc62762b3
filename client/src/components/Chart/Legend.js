import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useTheme';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

export function LegendItem({color, label}) {
  const backgroundColor = useColors().chart[color];
  return (
    <Row gap="xs">
      <View style={[styles.swatch, {backgroundColor}]} />
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 8, height: 8, borderRadius: 3},
  label: {flexShrink: 1},
});
