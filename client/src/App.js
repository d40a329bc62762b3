import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components';
import {ColorSchemeContext} from './hooks/useTheme';
import {RootNavigator} from './navigation/RootNavigator';
import {QueryProvider} from './services/query/QueryProvider';
import {SessionProvider} from './services/session/SessionProvider';

// `navigation` holds props for the navigation container, such as its first state.
export function App({navigation}) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <QueryProvider>
          <SessionProvider>
            <RootNavigator {...navigation} />
          </SessionProvider>
        </QueryProvider>
        <ToastHost />
      </SafeAreaProvider>
    </ColorSchemeContext>
  );
}
