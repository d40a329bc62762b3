import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ROLES} from '../../../common/roles.js';
import {Icon, IconSquare, Row, Stack, Text, Touchable} from '../components';
import {ROUTES} from '../constants/routes';
import {STRINGS} from '../constants/strings/shared';
import {RADIUS, SIZE, SPACE} from '../constants/theme';
import {useLayout} from '../hooks/useLayout';
import {useSession} from '../hooks/useSession';
import {themedStyles} from '../hooks/useTheme';
import {tabsFor} from './screens';

function activeTabOf(stackState) {
  const {state, params} = stackState.routes[0];
  return (
    state?.routes[state.index ?? 0].name ?? params?.screen ?? ROUTES.reports
  );
}

function Sidebar({state, navigation}) {
  const styles = useStyles();
  const {top, bottom, left} = useSafeAreaInsets();
  const {user, company} = useSession();
  const open = screen =>
    navigation.navigate(ROUTES.tabs, {screen, merge: true}, {pop: true});
  return (
    <View
      role="navigation"
      aria-label={STRINGS.mainMenu}
      style={[
        styles.sidebar,
        {paddingTop: top, paddingBottom: bottom, marginLeft: left},
      ]}>
      <Row gap="md" style={styles.company}>
        <IconSquare name="poll" />
        <Text variant="section" numberOfLines={3} style={styles.name}>
          {company.name}
        </Text>
      </Row>
      <Stack grow gap="xs" role="tablist" aria-orientation="vertical">
        {tabsFor(user).map(({name, tab}) => {
          const isActive = activeTabOf(state) === name;
          return (
            <Touchable
              key={name}
              role="tab"
              label={tab.title}
              aria-selected={isActive}
              style={[styles.link, isActive && styles.activeLink]}
              onPress={() => open(name)}>
              <Icon
                name={isActive ? tab.icon : `${tab.icon}-outline`}
                size={22}
                color={isActive ? 'onSolid' : 'muted'}
              />
              <Text variant="strong" color={isActive ? 'onSolid' : 'ink'}>
                {tab.title}
              </Text>
            </Touchable>
          );
        })}
      </Stack>
      <View style={styles.user}>
        <Text variant="strong" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="caption" color="muted">
          {ROLES[user.role].label}
        </Text>
      </View>
    </View>
  );
}

// Stands outside the stack, so the sidebar stays while screens are pushed.
export function SidebarLayout({children, ...navigator}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const {user} = useSession();
  return (
    <View style={styles.layout}>
      {isWide && user && <Sidebar {...navigator} />}
      <Stack grow>{children}</Stack>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layout: {flex: 1, flexDirection: 'row', backgroundColor: colors.page},
  sidebar: {
    width: SIZE.sidebar,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  company: {minHeight: 80, marginBottom: SPACE.xs},
  name: {flex: 1},
  link: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  activeLink: {backgroundColor: colors.primary},
  user: {
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
