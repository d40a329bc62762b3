import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15000});

// Queries tell their components on a timer, which no test can wrap in act().
notifyManager.setNotifyFunction(notify => {
  act(notify);
});

// These two library components set state on private timers. Any other update
// outside act() is still reported.
const SELF_UPDATING = ['BottomTabView', 'VirtualizedList'];
const reportError = console.error;
console.error = (message, ...rest) =>
  (String(message).includes('not wrapped in act') &&
    SELF_UPDATING.includes(rest[0])) ||
  reportError(message, ...rest);

// The query cache's timers would keep Jest waiting after the last test.
const unheld = timer => timer.unref?.() ?? timer;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => unheld(setTimeout(callback, delay)),
  setInterval: (callback, delay) => unheld(setInterval(callback, delay)),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: jest.fn(async key => items.delete(key)),
  };
});

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(async () => {}),
  exists: jest.fn(async () => true),
  unlink: jest.fn(async () => {}),
  downloadFile: jest.fn(() => ({promise: Promise.resolve({statusCode: 200})})),
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
