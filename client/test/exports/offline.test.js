import {AppState} from 'react-native';
import {unlink} from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {cacheStorage} from '../../src/services/storage/cacheStorage';
import {tokenStorage} from '../../src/services/storage/tokenStorage';
import {renderApp} from '../support';
import {AT_REPORT, openReport, press, setConnected} from './support';

const HOUR_MS = 60 * 60 * 1000;
const realNow = Date.now;

const passHours = hours =>
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + hours * HOUR_MS);

async function storedText() {
  const keys = await cacheStorage.keys();
  return (await Promise.all(keys.map(cacheStorage.read))).join();
}

async function openCachedReport(options) {
  const app = await openReport(options);
  await waitFor(async () =>
    expect(await storedText()).toContain('Harbour Deli'),
  );
  return app;
}

async function expectSignedOutAndWiped(reason) {
  await screen.findByText(reason);
  await waitFor(async () => expect(await cacheStorage.keys()).toEqual([]));
  expect(await tokenStorage.read()).toBeNull();
}

const changeAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener(state)),
  );

async function returnToApp() {
  await changeAppState('background');
  await changeAppState('active');
}

function restartUnreachable({standIn}) {
  screen.unmount();
  standIn.setMode('unreachable');
  return renderApp({...AT_REPORT, standIn, restart: true});
}

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => {
  Date.now = realNow;
});

test('NetInfo is told not to poll an outside address', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('offline, a report stays with its time, and a new one is blocked', async () => {
  const {navigation} = await openCachedReport();
  expect(screen.queryByText(/^Cached at/)).toBeNull();
  await setConnected(false);
  expect(screen.getByText(/^Cached at/)).toBeOnTheScreen();
  act(() => navigation.setParams({groupings: ['item']}));
  await screen.findByText(/^No connection; this needs the network/);
  await setConnected(true);
  await screen.findByText('Green tea');
  expect(screen.queryByText(/^Cached at/)).toBeNull();
});

test('after a restart with the server unreachable it is read, until the server is back', async () => {
  const app = await openCachedReport();
  const {answers} = await restartUnreachable(app);
  await screen.findByText(/^Cached at/);
  expect(screen.getByText('Harbour Deli')).toBeOnTheScreen();
  app.standIn.setMode('normal');
  answers['GET /health'] = () => ({status: 200});
  await waitFor(() => expect(screen.queryByText(/^Cached at/)).toBeNull());
});

test('signing out wipes the cache and the saved files', async () => {
  const {navigation} = await openCachedReport();
  unlink.mockClear();
  act(() => navigation.navigate(ROUTES.tabs, {screen: ROUTES.settings}));
  await press('Sign out');
  await expectSignedOutAndWiped('Password');
  expect(unlink).toHaveBeenCalledWith('/caches/exports');
});

test('disabling wipes it at the next refresh', async () => {
  const {standIn} = await openCachedReport();
  standIn.data.users.find(({role}) => role === 'analyst').active = false;
  await returnToApp();
  await expectSignedOutAndWiped('Account disabled.');
});

test('a changed scope wipes it, and the screen shows only the new scope', async () => {
  const {standIn} = await openCachedReport({role: 'manager'});
  standIn.data.users.find(({role}) => role === 'manager').managedRepCodes = [
    'R2',
  ];
  await returnToApp();
  await screen.findByText('Hillside Café');
  expect(screen.queryByText('Harbour Deli')).toBeNull();
  await waitFor(async () => expect(await storedText()).toContain('Hillside'));
  expect(await storedText()).not.toContain('Harbour Deli');
});

test('8 idle hours wipe it, offline too, and a touch starts them again', async () => {
  await openCachedReport();
  await setConnected(false);
  passHours(7);
  fireEvent(screen.getByText('Harbour Deli'), 'touchStart');
  passHours(14.9);
  await returnToApp();
  expect(screen.getByText('Harbour Deli')).toBeOnTheScreen();
  passHours(15.1);
  await returnToApp();
  await expectSignedOutAndWiped(/signed out after 8 hours/);
  await setConnected(true);
});

test('8 idle hours count while the app is closed', async () => {
  const app = await openCachedReport();
  passHours(8.1);
  await restartUnreachable(app);
  await expectSignedOutAndWiped(/signed out after 8 hours/);
});
