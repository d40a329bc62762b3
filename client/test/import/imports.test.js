import {fireEvent, screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';

const NIGHTLY = {
  id: 1,
  source: 'nightly.csv',
  importedAt: '2026-04-15T02:00:00Z',
  importedBy: null,
  invoices: {added: 3, replaced: 1, unchanged: 0, removed: 0, removedTotal: 0},
  lineCount: 9,
  netTotal: 131765,
  returnsTotal: 2350,
  from: '2026-04-14',
  to: '2026-04-14',
  skipped: {draft: 2},
  notes: [],
};

const open = (role, answer) =>
  renderApp({
    role,
    route: ROUTES.imports,
    answers: {'GET /admin/imports': () => answer},
  });

test('a phone shows past imports, and points to the browser for new ones', async () => {
  await open('admin', {status: 200, body: {imports: [NIGHTLY]}});
  expect(screen.getByText(/open Sales Reporting in a browser/)).toBeTruthy();
  expect(screen.queryByRole('button', {name: 'Choose a file'})).toBeNull();

  fireEvent.press(await screen.findByText('nightly.csv'));
  expect(await screen.findByText('2 draft')).toBeTruthy();
  expect(screen.getByText('$23.50')).toBeTruthy();
});

test('a past import leads to the report of its dates', async () => {
  const {navigation} = await open('admin', {
    status: 200,
    body: {imports: [NIGHTLY]},
  });
  fireEvent.press(await screen.findByText('nightly.csv'));
  fireEvent.press(await screen.findByText('Report on these dates'));
  await screen.findByText('Net sales by month');
  expect(navigation.getCurrentRoute().params.periodSpec).toEqual({
    from: NIGHTLY.from,
    to: NIGHTLY.to,
  });
});

test('others than admins are told that they have no access', async () => {
  const {requests} = await open('analyst', {status: 403, body: {}});
  expect(screen.getByText("You don't have access to this data.")).toBeTruthy();
  expect(requests.map(({path}) => path)).not.toContain('/admin/imports');
});
