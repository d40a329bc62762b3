import {screen, within} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {bridgeSteps} from '../../src/screens/tabs/Compare/bridgeSteps';
import {BASELINES} from '../../src/utils/comparePeriods';
import {renderApp} from '../support';
import {MARCH, button, lastQuery, sale, tap} from './helpers';

const openCompare = (params, options) =>
  renderApp({route: ROUTES.compare, params, ...options});

test('shows four sections with counts and totals, and the bridge between the periods', async () => {
  await openCompare();
  await button('Period A: $2,000.00');
  await button('Period B: $2,290.00');
  expect(await button('Net sales, period B against A')).toHaveTextContent(
    /\+\$290\.00/,
  );
  for (const [name, total, customer] of [
    ['Growing', '+$450.00', 'Harbour Deli'],
    ['Declining', '-$360.00', 'Hillside Café'],
    ['New', '+$500.00', 'Station Bistro'],
    ['Lost', '-$300.00', 'Corner Market'],
  ]) {
    const section = within(screen.getByLabelText(name));
    for (const text of ['1 customer', total, customer, 'Change (USD)']) {
      expect(section.getByText(text)).toBeVisible();
    }
    await button(`${name}: ${total}`);
  }
  expect(screen.queryByText(/unequal/)).toBeNull();
});

test('compares items', async () => {
  await openCompare();
  await tap('Items', 'radio');
  await button('Fig jam');
  expect(
    within(screen.getByLabelText('New')).getByText('Wild rice'),
  ).toBeVisible();
});

test('a lost row opens period A, and period B is one tap away', async () => {
  await openCompare();
  await tap(/^Corner Market$/);
  await screen.findByText('1 invoice line');
  expect(screen.getByRole('radio', {name: 'Period A'})).toBeChecked();
  await tap('Period B', 'radio');
  await screen.findByText('0 invoice lines');
});

test('period A can follow B, and unequal periods get a notice', async () => {
  const {requests} = await openCompare({b: MARCH});
  await tap(/^Period A: A year earlier/);
  await tap(/The period before/, 'radio');
  await screen.findByText(
    'The periods are unequal in length: A has 28 days and B has 31 days.',
  );
  expect(lastQuery(requests, '/compare').a).toBe('2026-02-01..2026-02-28');
});

test('a section shows its largest changes, and all of them on request', async () => {
  const invoices = [1, 2, 3, 4].map(id =>
    sale(id, '2026-03-01', id * 100, {customerId: `C${id}`}),
  );
  await openCompare({}, {data: {invoices}});
  await screen.findByText('Nothing from period A was lost.');
  expect(screen.queryByText('Harbour Deli')).toBeNull();
  await tap('Show all 4');
  expect(await button('Harbour Deli, Change: +1.00')).toBeVisible();
});

test('where nothing was lost, it points to what declined', async () => {
  await openCompare({
    subject: 'items',
    section: 'lost',
    filters: {customer: ['C3']},
  });
  await tap('See what declined');
  expect(await button('Olive oil, Change: -360.00')).toBeVisible();
});

test('two empty periods offer the latest with invoices', async () => {
  await openCompare({b: {from: '2020-01-01', to: '2020-01-31'}});
  await screen.findByText('No invoices in this period.');
  await tap('Show Jan 1 – Apr 14, 2026');
  expect(await button('Period B: $2,290.00')).toBeVisible();
});

test('the period before a part of a month has as many days', () => {
  expect(
    BASELINES.periodBefore.period({from: '2026-03-05', to: '2026-03-14'}),
  ).toEqual({from: '2026-02-23', to: '2026-03-04'});
});

describe('the bridge', () => {
  const bridge = (totalA, growing, lost) =>
    bridgeSteps({
      totalA,
      growing: {total: growing},
      new: {total: 0},
      declining: {total: 0},
      lost: {total: lost},
    });

  test("runs from A's total to B's, through zero if need be", () => {
    const {steps, span} = bridge(100, 50, -200);
    expect(steps.map(({to}) => to)).toEqual([150, 150, 150, -50]);
    expect(span).toEqual({low: -50, high: 150});
  });

  test('starts above zero when the changes would not show', () => {
    expect(bridge(100000, 400, -200).span).toEqual({low: 99800, high: 100400});
  });
});
