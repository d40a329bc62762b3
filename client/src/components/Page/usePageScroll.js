import {useState} from 'react';
import {Platform, RefreshControl, StyleSheet} from 'react-native';
import {useQueryClient} from '@tanstack/react-query';
import {SIZE, SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {useColors} from '../../hooks/useTheme';

// The centred column that a page's header, content and footer share.
export function usePageColumn(narrow) {
  const {isWide} = useLayout();
  return [styles.column, narrow && styles.narrow, isWide && styles.wide];
}

// Props for the ScrollView or FlatList of a page. Pulling refreshes the account
// too, which is when a disabled user is signed out.
export function usePageScroll({narrow, refreshable}) {
  const queryClient = useQueryClient();
  const colors = useColors();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  };
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [usePageColumn(narrow), styles.content],
    ...(Platform.OS === 'web'
      ? {tabIndex: 0}
      : refreshable && {
          refreshControl: (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.link}
              colors={[colors.primary]}
            />
          ),
        }),
  };
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  narrow: {maxWidth: SIZE.form},
  wide: {paddingHorizontal: SPACE.xl},
  content: {flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.xl},
});
