import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {button, lastQuery, rowNames, sale, tap} from './helpers';

test('opens with the year to date against last year, and the top customers', async () => {
  await renderApp();
  expect(await button(/^Net sales$/)).toHaveTextContent(
    /Jan 1 – Apr 14, 2026.*\$2,290\.00.*Up 14\.5% on last year/,
  );
  expect(await button(/^Last year$/)).toHaveTextContent(/\$2,000\.00/);
  expect(rowNames()).toEqual([
    'Harbour Deli',
    'Hillside Café',
    'Station Bistro',
    'Corner Market',
  ]);
});

test('the hero card opens the lines that sum to it', async () => {
  await renderApp();
  await tap(/^Net sales$/);
  await screen.findByText('6 invoice lines');
  expect(screen.getByText('$2,290.00')).toBeVisible();
});

test('switches the period and the top grouping', async () => {
  await renderApp();
  await tap('Month to date', 'radio');
  await waitFor(async () =>
    expect(await button(/^Net sales$/)).toHaveTextContent(
      /Apr 1 – Apr 14, 2026\$750\.00/,
    ),
  );
  await tap('Brands', 'radio');
  await waitFor(() => expect(rowNames()).toEqual(['Leafline', 'Sunpress']));
  await tap('See all 2 brands');
  await screen.findByRole('heading', {name: 'Net sales by brand'});
  await button('Period: Month to date');
});

test("a month's column shows both years, and each opens its own lines", async () => {
  const {requests} = await renderApp();
  await tap('Mar 2025: $1,700.00, Mar 2026: $940.00');
  await tap('Mar 2025: $1,700.00');
  await screen.findByText('2 invoice lines');
  expect(lastQuery(requests, '/lines')).toMatchObject({
    from: '2025-03-01',
    to: '2025-03-31',
  });
});

test('in early January the chart still shows twelve months', async () => {
  await renderApp({
    data: {
      now: '2027-01-02T09:00:00Z',
      invoices: [sale(1, '2026-06-10', 70000), sale(2, '2027-01-02', 500)],
    },
  });
  await screen.findByText('Feb 1, 2026 – Jan 2, 2027');
  expect(await button('Jun 2025: $0.00, Jun 2026: $700.00')).toBeVisible();
});

test('an empty period offers the latest one with invoices', async () => {
  await renderApp({data: {invoices: [sale(1, '2023-08-15', 12345)]}});
  await screen.findByText('No invoices in this period.');
  await tap('Show Jan 1 – Aug 15, 2023');
  expect(await button(/^Net sales$/)).toHaveTextContent(/\$123\.45/);
});

test('a period with sales only last year says so, and still shows them', async () => {
  await renderApp({data: {invoices: [sale(1, '2025-02-01', 12345)]}});
  await screen.findByText('No invoices in this period.');
  expect(await button(/^Net sales$/)).toHaveTextContent(/Down 100\.0%/);
});

test('an empty company leads its admin to the import', async () => {
  const {navigation} = await renderApp({role: 'admin', data: {invoices: []}});
  await tap('Import invoices');
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.imports);
});

test('a rep is offered neither profit nor a ranking of reps', async () => {
  const {requests} = await renderApp({role: 'rep'});
  await button(/See all/);
  expect(screen.queryByText(/Gross/)).toBeNull();
  expect(screen.queryByRole('radio', {name: 'Reps'})).toBeNull();
  expect(requests.map(({query}) => query.metric)).not.toContain('grossProfit');
});

test('"My areas" filters in one tap, and a second tap clears it', async () => {
  const {requests} = await renderApp({role: 'rep'});
  await tap('My areas', 'checkbox');
  await waitFor(() =>
    expect(lastQuery(requests, '/reports').filters).toBe('{"area":["North"]}'),
  );
  await tap('My areas', 'checkbox');
  expect(screen.getByRole('checkbox', {name: 'My areas'})).not.toBeChecked();
});

test("two taps from a customer's row show what they stopped buying", async () => {
  await renderApp({role: 'rep'});
  await tap('Explore Corner Market');
  await tap(/What they stopped buying/);
  expect(await button('Fig jam, Change: -300.00')).toBeVisible();
  expect(screen.getByRole('radio', {name: 'Lost'})).toBeChecked();
  await button('Remove Customer: Corner Market');
});

test('"Before a visit" finds any customer by search', async () => {
  await renderApp({role: 'rep'});
  await tap(/Before a visit/);
  fireEvent.changeText(screen.getByLabelText('Search customers'), 'corn');
  await waitFor(() =>
    expect(screen.queryByRole('radio', {name: /Harbour/})).toBeNull(),
  );
  await tap(/Corner Market/, 'radio');
  expect(await button('Fig jam, Period A: 300.00')).toBeVisible();
});
