import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {MARCH, button, lastQuery, rowNames, tap} from './helpers';

const openReport = (params, options) =>
  renderApp({route: ROUTES.report, params, ...options});

async function openRange() {
  const app = await openReport({periodSpec: MARCH});
  await tap(/^Period:/);
  await tap(/Custom range/, 'radio');
  return app;
}

test('opens a saved view under its name, until the view is changed', async () => {
  await openReport({
    metric: 'returns',
    groupings: ['item'],
    periodSpec: {preset: 'lastMonth'},
    filters: {brand: ['Sunpress']},
    title: 'Oil coming back',
  });
  await screen.findByRole('heading', {name: 'Oil coming back'});
  await button('Olive oil, Current: 60.00');
  await tap('Remove Brand: Sunpress');
  await screen.findByRole('heading', {name: 'Returns by item'});
});

test('changes the metric', async () => {
  await openReport();
  await tap('Metric: Net sales');
  await tap(/Promotions/, 'radio');
  expect(await button('Total, Current: 50.00')).toBeVisible();
});

test('a rep can choose only metrics without cost', async () => {
  await openReport({}, {role: 'rep'});
  await tap('Metric: Net sales');
  expect(
    screen.getAllByRole('radio', {name: /Net sales|Gross|Returns|Promotions/}),
  ).toHaveLength(3);
});

test('groups by two, and never twice by the same', async () => {
  await openReport();
  await tap('Groupings: By customer');
  const level = label => within(screen.getByLabelText(label));
  expect(level('Then by').queryByRole('radio', {name: 'Customer'})).toBeNull();
  fireEvent.press(level('Group by').getByRole('radio', {name: 'Area'}));
  fireEvent.press(level('Then by').getByRole('radio', {name: 'Brand'}));
  await tap('Apply');
  expect(await button('North, Sunpress, Current: 650.00')).toBeVisible();
});

test('with no grouping it shows the total alone', async () => {
  await openReport({groupings: []});
  await button('Total, Current: 2,290.00');
  expect(rowNames()).toEqual(['Total']);
});

test('a preset applies at once', async () => {
  await openReport();
  await tap('Period: Year to date');
  await tap(/Last year/, 'radio');
  expect(await button('Total, Current: 2,000.00')).toBeVisible();
});

test('a range is picked on the calendar, in either order and across months', async () => {
  const {requests} = await openRange();
  await tap('Mar 10, 2026');
  await screen.findByText('Now tap the last day');
  await tap('Previous month');
  await tap('Feb 5, 2026');
  await tap('Apply');
  await button('Period: Feb 5 – Mar 10, 2026');
  expect(lastQuery(requests, '/reports')).toMatchObject({
    from: '2026-02-05',
    to: '2026-03-10',
  });
});

test.each([
  ['2026-04-01', 'From must not be after To'],
  ['2021-03-31', 'From and To must span 5 years or less'],
  ['2026-02-30', 'Enter a real date, as YYYY-MM-DD'],
])('a range from %s is refused: %s', async (from, message) => {
  const {navigation} = await openRange();
  fireEvent.changeText(screen.getByLabelText('From'), from);
  await tap('Apply');
  expect(await screen.findByText(message)).toBeVisible();
  expect(navigation.getCurrentRoute().params.periodSpec).toEqual(MARCH);
});

test('filters by several picked options', async () => {
  await openReport();
  await tap('Filters');
  await tap(/^Customers$/);
  await tap(/Harbour Deli/, 'checkbox');
  await tap(/Station Bistro/, 'checkbox');
  await tap('Done');
  await tap('Apply');
  await button('Remove Customer: Harbour Deli + 1 more');
  await waitFor(() =>
    expect(rowNames()).toEqual(['Total', 'Harbour Deli', 'Station Bistro']),
  );
});

test('filters that match nothing can be cleared', async () => {
  await openReport({filters: {customer: ['C4'], item: ['JAM']}});
  await screen.findByText('No invoices in this period.');
  await tap('Clear filters');
  expect(await button('Total, Current: 2,290.00')).toBeVisible();
});

test('closing the filters asks before dropping a change', async () => {
  const {navigation} = await openReport({filters: {area: ['North']}});
  await tap('Filters');
  await tap('Reset');
  await tap('Close');
  await tap('Discard');
  await waitFor(() => expect(screen.queryByText('Apply')).toBeNull());
  expect(navigation.getCurrentRoute().params.filters).toEqual({
    area: ['North'],
  });
});
