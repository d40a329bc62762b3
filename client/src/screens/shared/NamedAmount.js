import {StyleSheet} from 'react-native';
import {Row, Text} from '../../components';

// A name with its amount at the right, or below it when large text leaves the
// name less than half of the line. Other props go to the name.
export function NamedAmount({amount, color, ...name}) {
  return (
    <Row wrap style={styles.row}>
      <Text style={styles.name} {...name} />
      <Text variant="strong" color={color} digits>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: '45%'},
});
