import {useContext, useEffect} from 'react';
import {FlatList, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {Stack} from '../Stack/Stack';
import {PageHeader} from './PageHeader';
import {usePageColumn, usePageScroll} from './usePageScroll';

function Frame({title, action, footer, narrow, bare, children}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {key} = useRoute();
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();
  const column = usePageColumn(narrow);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirst = useNavigationState(state => state.routes[0].key === key);

  useEffect(() => {
    navigation.setOptions({title});
  }, [navigation, title]);

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.page, safeArea]}>
        {!bare && (
          <PageHeader
            title={title}
            action={action}
            style={column}
            onBack={isTab || isFirst ? undefined : navigation.goBack}
          />
        )}
        {children}
        {footer && (
          <View style={styles.footer}>
            <Stack gap="sm" style={column}>
              {footer}
            </Stack>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

// `narrow` suits forms, `bare` drops the header, and `footer` stays in view.
export function Page({refreshable, children, ...frame}) {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      <ScrollView {...usePageScroll({narrow: frame.narrow, refreshable})}>
        <View style={styles.sections}>{children}</View>
      </ScrollView>
    </Frame>
  );
}

// A page around a long list. `children` stand above the rows, and `list` holds
// the FlatList's props.
export function ListPage({list, children, ...frame}) {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      <FlatList
        {...usePageScroll({narrow: frame.narrow, refreshable: true})}
        ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
        {...list}
      />
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  sections: {flexGrow: 1, gap: SPACE.md},
  listHeader: {gap: SPACE.md, paddingBottom: SPACE.md},
  footer: {
    paddingVertical: SPACE.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
