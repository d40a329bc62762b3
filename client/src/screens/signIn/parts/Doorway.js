import {View} from 'react-native';
import {Icon, Page, Stack, Text} from '../../../components';
import {RADIUS, SPACE, cardSurface} from '../../../constants/theme';
import {useLayout} from '../../../hooks/useLayout';
import {themedStyles} from '../../../hooks/useTheme';

// The frame of each step before signing in: a mark, a heading, and one form.
export function Doorway({icon, title, heading = title, intro, note, children}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  return (
    <Page bare title={title}>
      <Stack gap="xl" style={styles.column}>
        <Stack gap="sm" style={styles.top}>
          <View style={styles.mark}>
            <Icon name={icon} size={40} color="onSolid" />
          </View>
          <Text
            variant="hero"
            color="link"
            align="center"
            heading={1}
            style={styles.line}>
            {heading}
          </Text>
          <Text color="muted" align="center" style={styles.line}>
            {intro}
          </Text>
        </Stack>
        <Stack gap="lg" style={[styles.card, isWide && styles.wideCard]}>
          {children}
        </Stack>
        {note && (
          <Text variant="caption" color="muted" align="center">
            {note}
          </Text>
        )}
      </Stack>
    </Page>
  );
}

const useStyles = themedStyles(colors => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
  },
  top: {alignItems: 'center'},
  line: {maxWidth: '100%'},
  mark: {
    width: 72,
    height: 72,
    marginBottom: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.glow}`,
  },
  card: {...cardSurface(colors), borderRadius: RADIUS.hero, padding: SPACE.lg},
  wideCard: {padding: SPACE.xl},
}));
