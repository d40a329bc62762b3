import {importLines} from '../../backend/test/support/invoices.js';
import {openApp} from '../support/app.js';

let app;
beforeAll(async () => {
  app = await openApp({now: '2026-04-15T12:00:00Z'});
});
afterAll(() => app.close());

test('Goal management', async () => {
  await importLines(app, [
    {invoice_date: '2026-04-10', rep_name: 'Sample Rep 1', net_amount: 2500},
  ]);
  const {page} = await app.signInAs(
    {role: 'manager', managedRepCodes: ['R1']},
    {path: '/team'},
  );
  const shown = text =>
    page.getByText(text, {exact: true}).filter({visible: true});
  const tap = name => page.getByRole('button', {name, exact: true}).click();
  const emptyMessage = shown('No goal set for this quarter.');
  await emptyMessage.waitFor();

  await tap('Goal Set goal, for Sample Rep 1');
  await page.getByLabel('Net sales target').fill('10,000.00');
  await tap('Save goal');
  await shown('25.0% of goal').waitFor();
  expect(await shown('25.0%').count()).toBe(1);
  expect(await emptyMessage.count()).toBe(0);

  await tap('Goal $10,000.00, edit the goal of Sample Rep 1');
  await tap('Delete goal');
  await tap('Delete');
  await emptyMessage.waitFor();
  expect(await shown('25.0% of goal').count()).toBe(0);
});
