import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {SAMPLE_USERS} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {MARCH_VIEW, openReport, press, sentTo, type} from './support';

const stored = (id, name, fields) => ({
  ...MARCH_VIEW,
  id,
  name,
  ownerId: SAMPLE_USERS.analyst.id,
  ...fields,
});

const openSaved = (savedViews, options) =>
  renderApp({route: ROUTES.saved, data: {savedViews}, ...options});

test('a view needs a name of its own, of 1 to 60 characters', async () => {
  const {standIn} = await openReport({
    data: {savedViews: [stored(1, 'March')]},
  });
  await press('Save view');
  await type('Name', 'n'.repeat(61));
  await press('Save');
  await screen.findByText('A name needs 1 to 60 characters.');
  await type('Name', 'march');
  await press('Save');
  await screen.findByText('You have a view with this name.');
  await type('Name', ' Spring ');
  await press('Save');
  await screen.findByText('Saved "Spring".');
  expect(standIn.data.savedViews[1]).toMatchObject({
    ...MARCH_VIEW,
    name: 'Spring',
  });
});

test('a saved preset rolls forward', async () => {
  const {requests} = await openSaved([
    stored(1, 'Closing', {
      periodSpec: {preset: 'lastMonth'},
      filters: {area: ['North']},
    }),
  ]);
  await screen.findByText('Net sales by customer · Last month · 1 filter');
  await press(/^Closing/);
  await screen.findByRole('heading', {name: 'Closing'});
  expect(sentTo(requests, 'GET /reports').at(-1).query).toMatchObject({
    from: '2026-03-01',
    to: '2026-03-31',
    filters: '{"area":["North"]}',
  });
});

test('a failed rename keeps the typed name, and a failed delete the view', async () => {
  const fail = () => ({status: 500});
  await openSaved([stored(1, 'March')], {
    answers: {'PUT /saved-views/1': fail, 'DELETE /saved-views/1': fail},
  });
  await press('Delete March');
  await press('Delete');
  await screen.findByText(/could not do this/);
  await press('Rename March');
  await type('Name', 'Spring');
  await press('Save');
  await screen.findAllByText(/could not do this/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring');
});

test('Settings shows the profile, the role and the last refresh', async () => {
  await renderApp({role: 'rep', route: ROUTES.settings});
  for (const text of [
    'Sample rep',
    'rep@example.com',
    'Sales rep',
    /^Apr 15, 2026.+6:00/,
    'sample.csv',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Admin users')).toBeNull();
});

test('an admin reaches the accounts from Settings, before any import too', async () => {
  const {navigation} = await renderApp({
    role: 'admin',
    route: ROUTES.settings,
    data: {sync: null},
  });
  expect(
    screen.getByText('No sales have been imported yet.'),
  ).toBeOnTheScreen();
  await press('Admin users');
  await screen.findByRole('button', {name: 'Back'});
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.adminUsers);
});
