import NetInfo from '@react-native-community/netinfo';

// By default it would poll a Google address on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

// `isConnected` is null until the system knows.
export const watchNetwork = onChange =>
  NetInfo.addEventListener(({isConnected}) => onChange(isConnected !== false));
