import {Children} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {Row, Stack} from '../index';

// Its children stand side by side on a wide screen, and in turn on a phone.
export function Columns({children}) {
  if (!useLayout().isWide) {
    return <Stack>{children}</Stack>;
  }
  return (
    <Row gap="md" style={styles.columns}>
      {Children.toArray(children).map(child => (
        <Stack key={child.key} grow>
          {child}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({columns: {alignItems: 'stretch'}});
