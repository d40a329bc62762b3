import {press, seen} from '../support/accounts.js';
import {openApp} from '../support/app.js';
import {MARCH, importMarchSales} from '../support/reports.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Drill-down', async () => {
  await importMarchSales(app);
  const {page} = await app.signInAs(
    {role: 'analyst'},
    {path: `/report?${MARCH}`},
  );
  await press(page, 'Harbour Deli, Current: 1,000.00');
  await seen(page, 'Showing 3 of 3');
  const lines = await page.getByRole('button', {name: /Qty/}).allInnerTexts();
  const cents = lines.map(line =>
    Number(line.match(/-?\$[\d,.]+/)[0].replace(/[$,.]/g, '')),
  );
  expect(cents).toEqual([40001, -5000, 64999]);
  expect(cents.reduce((sum, amount) => sum + amount)).toBe(100000);
});
