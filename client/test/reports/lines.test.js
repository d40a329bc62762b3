import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {MARCH, button, sale, tap} from './helpers';

const openLines = (params, options) =>
  renderApp({route: ROUTES.lines, params: {...MARCH, ...params}, ...options});

const MANY = Array.from({length: 150}, (_, index) =>
  sale(index + 1, '2026-03-02', 100),
);

test('is headed by the figure and its line count, and flags returns and promotions', async () => {
  await openLines();
  await screen.findByText('3 invoice lines');
  expect(screen.getByText('$940.00')).toBeVisible();
  expect(await button('Olive oil')).toHaveTextContent(
    /1006.*Mar 16, 2026.*-\$60\.00.*Hillside Café.*Qty -1 tin.*Return/,
  );
  expect(await button('Wild rice')).toHaveTextContent(/Promotion$/);
  expect(await button('Green tea')).not.toHaveTextContent(/Return|Promotion/);
});

test.each([390, 1280])(
  'shows the amounts that make up gross profit at %i px',
  async width => {
    await openLines({metric: 'grossProfit'}, {width});
    const line = await button('Green tea');
    for (const amount of [/\$600\.00/, /\$360\.00/, /\$240\.00/]) {
      expect(line).toHaveTextContent(amount);
    }
  },
);

test("switches between a change's two periods", async () => {
  await openLines({
    filters: {customer: ['C1']},
    pair: 'years',
    a: {from: '2025-03-01', to: '2025-03-31'},
    b: MARCH,
  });
  await screen.findByText('Customer: Harbour Deli');
  await tap('Last year', 'radio');
  await screen.findByText('1 invoice line');
  expect(screen.getAllByText('$800.00')).toHaveLength(2);
});

test('pages by 100, and keeps its lines when a page fails', async () => {
  const {answers} = await openLines({}, {data: {invoices: MANY}});
  await screen.findByText('Showing 100 of 150');
  answers['GET /lines'] = () => ({status: 500});
  await tap('Load more');
  await screen.findByText('The server could not do this. Try again.');
  delete answers['GET /lines'];
  await tap('Retry');
  await screen.findByText('Showing 150 of 150');
  expect(screen.queryByText('Load more')).toBeNull();
});

test('a figure with no lines says so', async () => {
  await openLines({from: '2020-01-01', to: '2020-01-31'});
  expect(await screen.findByText('No invoices in this period.')).toBeVisible();
});

test('a line opens its invoice, with every line and the totals', async () => {
  await openLines();
  await tap('Wild rice');
  await screen.findByText('Invoice 1005');
  for (const text of [
    'Harbour Deli',
    'Sample Rep 1',
    'North',
    'Green tea',
    'Wild rice',
    'Gross profit',
    '$50.00',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getAllByText('$1,000.00')).toHaveLength(2);
});

test('a credit is named as one', async () => {
  await renderApp({route: ROUTES.invoice, params: {id: '6'}});
  await screen.findByText('Credit note 1006');
  expect(screen.getByText('Returns included')).toBeVisible();
});

test("a rep's invoice shows no cost", async () => {
  await renderApp({role: 'rep', route: ROUTES.invoice, params: {id: '5'}});
  await screen.findByText('Invoice 1005');
  expect(screen.queryByText(/Cost|Gross profit/)).toBeNull();
});
