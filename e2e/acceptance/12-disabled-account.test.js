import {importLines} from '../../backend/test/support/invoices.js';
import {heading, press, seen} from '../support/accounts.js';
import {openApp} from '../support/app.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Disabled account', async () => {
  await importLines(app, [{customer_name: 'Sample Customer'}]);
  const rep = await app.signInAs({
    role: 'rep',
    repCode: 'R1',
    name: 'Sample Leaver',
  });
  await seen(rep.page, 'Sample Customer');

  const {page} = await app.signInAs({role: 'admin'}, {path: '/settings'});
  await page.getByRole('button', {name: 'Admin users'}).click();
  await page.getByRole('button', {name: 'Sample Leaver'}).click();
  await press(page, 'Disable account');
  await press(page, 'Disable');
  await seen(page, 'Enable account');

  await rep.page.reload();
  await seen(rep.page, 'Account disabled.');
  await heading(rep.page, 'Sales Reporting').waitFor();
  const left = await rep.page.evaluate(() =>
    JSON.stringify([{...sessionStorage}, {...localStorage}]),
  );
  expect(left).not.toContain(rep.token);
  expect(left).not.toContain('Sample Customer');
});
