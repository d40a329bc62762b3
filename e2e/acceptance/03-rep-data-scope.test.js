import {importLines} from '../../backend/test/support/invoices.js';
import {seen} from '../support/accounts.js';
import {openApp} from '../support/app.js';

const BY_REP =
  '/report?metric=netSales&groupings=rep&periodSpec=2026-03-01..2026-03-31';
const OTHER_REP = JSON.stringify({rep: ['R2']});

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test('Rep data scope', async () => {
  await importLines(app, [
    {rep_code: 'R1', rep_name: 'Sample Rep 1', net_amount: 123.45},
    {rep_code: 'R2', rep_name: 'Sample Rep 2', net_amount: 678.9},
  ]);
  const {page, http} = await app.signInAs(
    {role: 'rep', repCode: 'R1'},
    {path: BY_REP},
  );
  await seen(page, 'Sample Rep 1');
  const shown = await page.locator('body').innerText();
  expect(shown).toContain('123.45');
  expect(shown).not.toMatch(/Sample Rep 2|678\.90|802\.35/);

  await page.goto(`${app.url}/app${BY_REP}&filters=${OTHER_REP}`);
  await seen(page, "You don't have access to this data.");
  await http
    .get('/reports')
    .query({
      metric: 'netSales',
      groupBy: 'rep',
      from: '2026-03-01',
      to: '2026-03-31',
      filters: OTHER_REP,
    })
    .expect(403);
});
