import {View} from 'react-native';
import {SPACE, cardSurface} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Row, Stack} from '../Stack/Stack';
import {Text} from '../Text/Text';

// `flush` lets rows run to the card's edges.
export function Card({icon, title, caption, action, flush, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, flush ? styles.flush : styles.padded, style]}>
      {title ? (
        <Row style={flush && styles.flushHeading}>
          {icon && <Icon name={icon} color="link" />}
          <Stack grow style={styles.titles}>
            <Text variant="section" heading={2}>
              {title}
            </Text>
            {caption ? (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            ) : null}
          </Stack>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: cardSurface(colors),
  padded: {padding: SPACE.lg, gap: SPACE.md},
  flush: {overflow: 'hidden'},
  flushHeading: {padding: SPACE.lg, paddingBottom: SPACE.md},
  titles: {gap: 0},
  action: {marginVertical: -SPACE.md, marginRight: -SPACE.sm},
}));
