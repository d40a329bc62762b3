import {View} from 'react-native';
import {Button, QueryState, Stack} from '../components';
import {STRINGS} from '../constants/strings/shared';
import {SIZE, SPACE} from '../constants/theme';
import {useSession} from '../hooks/useSession';
import {themedStyles} from '../hooks/useTheme';

// Shown while a stored sign-in is checked with the server.
export function Starting() {
  const styles = useStyles();
  const {meQuery, signOut} = useSession();
  return (
    <View role="main" style={styles.page}>
      <Stack style={styles.content}>
        <QueryState query={meQuery} />
        {(meQuery.error || meQuery.isPaused) && (
          <Button title={STRINGS.signOut} variant="plain" onPress={signOut} />
        )}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    backgroundColor: colors.page,
  },
  content: {width: '100%', maxWidth: SIZE.sheet},
}));
