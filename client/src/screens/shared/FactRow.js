import {StyleSheet} from 'react-native';
import {Row, Text} from '../../components';

// A line of a summary. A value that needs a line of its own stays at the right.
export function FactRow({label, value, isTotal, style}) {
  const variant = isTotal ? 'section' : 'body';
  return (
    <Row wrap style={[styles.row, style]}>
      <Text variant={variant} color={isTotal ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} digits align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  value: {flexGrow: 1, flexShrink: 1},
});
