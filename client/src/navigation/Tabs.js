import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useLayout} from '../hooks/useLayout';
import {useSession} from '../hooks/useSession';
import {componentFor} from './guardedScreen';
import {TABS} from './screens';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const bottomBar = props => <TabBar {...props} />;
const noBar = () => null;

export function Tabs() {
  const {user} = useSession();
  const {isWide} = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={isWide ? noBar : bottomBar}
      screenOptions={{headerShown: false}}>
      {TABS.map(screen => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={componentFor(user, screen)}
        />
      ))}
    </Tab.Navigator>
  );
}
