import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {createStandIn} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {MARCH, button, lastQuery, rowNames, sale, tap} from './helpers';

const openReport = (params, options) =>
  renderApp({route: ROUTES.report, params, ...options});

const reportCalls = requests =>
  requests.filter(
    ({path, query}) =>
      path === '/reports' && !query.limit && query.groupBy === 'customer',
  );

test('shows the four columns for each row and the total', async () => {
  await openReport({periodSpec: MARCH});
  for (const cell of [
    'Current: 1,000.00',
    'Last year: 800.00',
    'Change: 200.00',
    'Change %: 25.0%',
  ]) {
    expect(await button(`Harbour Deli, ${cell}`)).toBeVisible();
  }
  expect(await button('Total, Change: -760.00')).toBeVisible();
});

test('a row with no sales last year is "new", and a lost one is at -100%', async () => {
  await openReport();
  expect(await button('Station Bistro, Change %: new')).toBeVisible();
  expect(await button('Corner Market, Change %: -100.0%')).toBeVisible();
});

test('a margin changes in points, and is "—" without sales', async () => {
  await openReport({metric: 'margin'});
  expect(await button('Harbour Deli, Change: 1.7 pts')).toBeVisible();
  expect(await button('Corner Market, Current: —')).toBeVisible();
});

test('says why profit is unknown', async () => {
  await openReport(
    {metric: 'grossProfit'},
    {data: {invoices: [sale(1, '2026-03-01', 500)]}},
  );
  expect(await screen.findByText(/imported without cost/)).toBeVisible();
  expect(await button('Total, Current: —')).toBeVisible();
});

test('sorts a whole report without another call', async () => {
  const {requests} = await openReport();
  await tap('Sort by Change');
  await tap('Change, sorted descending');
  await waitFor(() =>
    expect(rowNames()).toEqual([
      'Total',
      'Hillside Café',
      'Corner Market',
      'Harbour Deli',
      'Station Bistro',
    ]),
  );
  expect(reportCalls(requests)).toHaveLength(1);
});

test('a report that was cut says so, and is sorted by the server', async () => {
  const standIn = createStandIn();
  const cutToTwo = request =>
    standIn.request({...request, query: {limit: '2', ...request.query}});
  const {requests} = await openReport(
    {},
    {standIn, answers: {'GET /reports': cutToTwo}},
  );
  await screen.findByText(/Showing the first 2 of 4 customers/);
  await tap('Sort by Customer');
  await waitFor(() =>
    expect(rowNames()).toEqual(['Total', 'Corner Market', 'Harbour Deli']),
  );
  expect(reportCalls(requests).at(-1).query.sort).toBe('label');
});

test('searches its rows by name, without accents, and keeps the total', async () => {
  const invoices = Array.from({length: 11}, (_, index) =>
    sale(index + 1, '2026-03-01', 100, {customerId: `K${index}`}),
  );
  const customers = invoices.map(({customerId: id}) => ({
    id,
    name: id === 'K7' ? 'Épicerie' : id,
  }));
  await openReport({}, {data: {invoices, customers}});
  const search = await screen.findByLabelText('Search these rows');
  fireEvent.changeText(search, 'epic');
  await waitFor(() => expect(rowNames()).toEqual(['Total', 'Épicerie']));
  await button('Total, Current: 11.00');
  fireEvent.changeText(search, 'nothing');
  await screen.findByText(/Nothing matches/);
});

test("last year's cell of a month opens that month of last year", async () => {
  const {requests} = await openReport({groupings: ['month', 'item']});
  await tap('Mar 2026, Green tea, Last year: 800.00');
  await screen.findByText('Item: Green tea');
  expect(lastQuery(requests, '/lines')).toMatchObject({
    from: '2025-03-01',
    to: '2025-03-31',
    filters: '{"item":["TEA"]}',
  });
});

test('a bar of the top-10 chart opens its lines', async () => {
  await openReport();
  await tap('Top 10 chart', 'radio');
  await tap('2. Hillside Café');
  await screen.findByText('Customer: Hillside Café');
  expect(screen.getByText('$540.00')).toBeVisible();
});

test('a row breaks down by another grouping in one step', async () => {
  await openReport({periodSpec: MARCH});
  await tap('Explore Harbour Deli');
  expect(screen.queryByRole('button', {name: /^Month$/})).toBeNull();
  await tap(/^Item$/);
  await button('Remove Customer: Harbour Deli');
  await waitFor(() =>
    expect(rowNames()).toEqual(['Total', 'Green tea', 'Wild rice']),
  );
});

test('a wide screen shows the chart and the table together, with the currency', async () => {
  await openReport({}, {width: 1280});
  expect(await button('1. Harbour Deli')).toBeVisible();
  expect(await button('Harbour Deli, Current: $1,250.00')).toBeVisible();
});

test('large text gives each amount a labelled line of its own', async () => {
  await openReport({}, {width: 360, fontScale: 2});
  expect(await button('Total, Current: $2,290.00')).toHaveTextContent(
    'Current$2,290.00',
  );
});

test('marks no column as sorted while a second grouping by month leads the order', async () => {
  await openReport({groupings: ['customer', 'month']});
  await tap('Sort by Current');
  expect(await button('Current, sorted descending')).toBeVisible();
});
