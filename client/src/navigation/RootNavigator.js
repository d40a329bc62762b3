import {useMemo} from 'react';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '../constants/routes';
import {STRINGS} from '../constants/strings/shared';
import {useSession} from '../hooks/useSession';
import {useColors} from '../hooks/useTheme';
import {componentFor} from './guardedScreen';
import {linking} from './linking';
import {STACK_SCREENS} from './screens';
import {SidebarLayout} from './Sidebar';
import {Starting} from './Starting';
import {Tabs} from './Tabs';

const Root = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, animation: 'slide_from_right'};

const DOCUMENT_TITLE = {
  formatter: options =>
    [options?.title, STRINGS.appName].filter(Boolean).join(' · '),
};

const withSidebar = props => <SidebarLayout {...props} />;

export function RootNavigator(containerProps) {
  const {status, user} = useSession();
  const {page} = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  if (status === 'starting') {
    return <Starting />;
  }
  const screens = STACK_SCREENS.filter(
    ({access = 'signedIn'}) => access === status || access === 'anyone',
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}>
      <Root.Navigator
        initialRouteName={user ? ROUTES.tabs : ROUTES.signIn}
        // A link opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        layout={withSidebar}
        screenOptions={SCREEN_OPTIONS}>
        {user && <Root.Screen name={ROUTES.tabs} component={Tabs} />}
        {screens.map(screen => (
          <Root.Screen
            key={screen.name}
            navigationKey={status}
            name={screen.name}
            component={componentFor(user, screen)}
          />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
