import {importLines} from '../../backend/test/support/invoices.js';
import {seen} from '../support/accounts.js';
import {openApp} from '../support/app.js';
import {choose} from '../support/reports.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Gain/loss classes', async () => {
  await importLines(app, [
    {sku: 'X', description: 'Item X', invoice_date: '2026-03-10'},
    {sku: 'Y', description: 'Item Y', invoice_date: '2025-03-10'},
  ]);
  const {page} = await app.signInAs({role: 'analyst'});
  await page.getByRole('tab', {name: 'Compare'}).click();
  await page.getByRole('heading', {name: 'From A to B'}).waitFor();
  await choose(page, 'Items');
  await seen(page, '1 item');
  const itemsUnder = name =>
    page
      .getByRole('region', {name})
      .getByText(/^Item [XY]$/)
      .allInnerTexts();
  expect(await itemsUnder('New')).toEqual(['Item X']);
  expect(await itemsUnder('Lost')).toEqual(['Item Y']);
  expect(await itemsUnder(/Growing|Declining/)).toEqual([]);
});
