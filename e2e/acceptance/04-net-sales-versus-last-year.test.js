import {press} from '../support/accounts.js';
import {openApp} from '../support/app.js';
import {cellText, choose, importMarchSales} from '../support/reports.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Net sales versus last year', async () => {
  await importMarchSales(app);
  const {page} = await app.signInAs({role: 'analyst'});
  await press(page, 'New report');
  await press(page, 'Period: Year to date');
  await choose(page, 'Last month');
  await page.getByRole('button', {name: 'Mar 1 – Mar 31, 2026'}).waitFor();
  expect(await cellText(page, 'Harbour Deli', 'Change')).toBe('200.00');
  expect(await cellText(page, 'Harbour Deli', 'Change %')).toBe('25.0%');
});
