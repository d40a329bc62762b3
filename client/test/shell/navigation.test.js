import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import {ROUTES} from '../../src/constants/routes';
import {linking} from '../../src/navigation/linking';
import {tokenStorage} from '../../src/services/storage/tokenStorage';
import {renderApp} from '../support';

const tabNames = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test.each([
  ['rep', ['Reports', 'Compare', 'Team', 'Saved', 'Settings']],
  ['analyst', ['Reports', 'Compare', 'Saved', 'Settings']],
])('a %s has the tabs %j', async (role, names) => {
  await renderApp({role});
  expect(tabNames()).toEqual(names);
});

test('a screen that the role may not use says so', async () => {
  await renderApp({role: 'analyst', route: ROUTES.team});
  expect(screen.getByText("You don't have access to this data.")).toBeVisible();
});

test('the sidebar stays on a pushed screen, and leads back to a tab', async () => {
  const {navigation} = await renderApp({
    width: 1280,
    route: ROUTES.invoice,
    params: {id: '5'},
  });
  await screen.findByText('Invoice 1005');
  fireEvent.press(screen.getByRole('tab', {name: 'Compare'}));
  await screen.findByText('From A to B');
  expect(navigation.getRootState().routes).toHaveLength(1);
  expect(screen.getByRole('tab', {name: 'Compare'})).toBeSelected();
});

test("a report's address gives back its params, whatever their characters", () => {
  const params = {
    metric: 'margin',
    groupings: ['customer', 'month'],
    periodSpec: {from: '2026-03-01', to: '2026-03-31'},
    filters: {customer: ['A&B, "100%" #1?', '']},
  };
  const path = getPathFromState(
    {routes: [{name: ROUTES.report, params}]},
    linking.config,
  );
  expect(path).toMatch(/^\/app\/report\?/);
  expect(getStateFromPath(path, linking.config).routes.at(-1).params).toEqual(
    params,
  );
});

test.each([
  ['/app/team/R1', ROUTES.team],
  ['/app/goals', ROUTES.team],
  ['/app/users', ROUTES.settings],
  ['/app/imports', ROUTES.settings],
  ['/app/report', undefined],
])('the address %s puts %s under its screen', (path, tab) => {
  const {routes} = linking.getStateFromPath(path, linking.config);
  expect(routes).toHaveLength(2);
  expect(routes[0].state?.routes[0].name).toBe(tab);
});

test('a failing keystore leaves the token unstored, and stops nothing', async () => {
  await tokenStorage.clear();
  EncryptedStorage.setItem.mockRejectedValueOnce(new Error('No keystore'));
  await tokenStorage.write('abc');
  expect(await tokenStorage.read()).toBeNull();
});
