import {importLines} from '../../backend/test/support/invoices.js';
import {press} from '../support/accounts.js';
import {openApp} from '../support/app.js';
import {MARCH, button, cellText, choose} from '../support/reports.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Gross profit with zero sales', async () => {
  await importLines(app, [
    {
      customer_id: 'C1',
      customer_name: 'Harbour Deli',
      net_amount: 500,
      cost: 300,
    },
    {customer_id: 'C2', customer_name: 'Free samples', net_amount: 0, cost: 10},
  ]);
  const {page} = await app.signInAs(
    {role: 'analyst'},
    {path: `/report?metric=grossProfit&${MARCH}`},
  );
  expect(await cellText(page, 'Harbour Deli', 'Current')).toBe('200.00');

  await press(page, 'Metric: Gross profit');
  await choose(page, 'Gross margin %');
  await button(page, 'Metric: Gross margin %').waitFor();
  expect(await cellText(page, 'Harbour Deli', 'Current')).toBe('40.0%');
  expect(await cellText(page, 'Free samples', 'Current')).toBe('—');
});
