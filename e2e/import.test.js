import {importLines} from '../backend/test/support/invoices.js';
import {DESKTOP, PHONE, openApp} from './support/app.js';
import {expectAccessible, screenshot} from './support/browser.js';

let app;

beforeEach(async () => {
  app = await openApp();
});

afterEach(() => app.close());

const openImports = viewport =>
  app.signInAs(
    {role: 'admin', name: 'Sample Admin'},
    {path: '/imports', viewport},
  );

const press = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: typeof name === 'string'}).click();

async function choose(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(text)});
}

async function netSales(http) {
  const {body} = await http.get('/reports?from=2026-01-01&to=2026-12-31');
  return body.total.current;
}

test('an admin answers what is unclear, checks the preview and imports', async () => {
  const {page, http} = await openImports(PHONE);
  await page.getByText('Nothing has been imported yet.').waitFor();
  await screenshot(page, 'imports-empty');
  await choose(
    page,
    'Ventes détaillées par client, premier trimestre.csv',
    `Invoice No;Date;Customer;Item;Qty;Amount;Total;Balance
     1001;02.03.2026;Sample Deli;TEA;2;12.345.678,90;14.000.000,00;1
     1002;04.03.2026;Sample Café;JAM;-1;-78,90;-90,00;2`,
  );

  await page.getByText(/Several columns could be net_amount/).waitFor();
  await screenshot(page, 'imports-column');
  await press(page, 'Choose column');
  await expectAccessible(page);
  await press(page, 'Amount', 'radio');
  await page.getByText(/The dates read both/).waitFor();
  await screenshot(page, 'imports-question');
  await expectAccessible(page);
  await press(page, 'Day first', 'radio');

  await page.getByText('Net total to import: $12,345,600.00').waitFor();
  await screenshot(page, 'imports-preview');

  await expectAccessible(page);
  expect(await netSales(http)).toBe(0);

  await press(page, 'Import');
  await press(page, /^Ventes détaillées.*Sample Admin/);
  await page.getByText('Invoices added').waitFor();
  await screenshot(page, 'imports-past');
  await expectAccessible(page);
  expect(await netSales(http)).toBe(1234560000);
});

test('bad rows are listed, and removing invoices needs a second yes', async () => {
  await importLines(app, [{net_amount: 70}]);
  const {page, http} = await openImports(DESKTOP);
  const header = 'invoice_number,invoice_date,net_amount';
  await choose(
    page,
    'march.csv',
    `${header}\n1,2026-03-01,ten\n2,2026-03-32,5`,
  );
  await page.getByText('Row 2, net_amount: "ten" is not a number.').waitFor();
  expect(
    await page.getByRole('button', {name: 'Import', exact: true}).isDisabled(),
  ).toBe(true);
  await screenshot(page, 'imports-bad-rows-wide');
  await expectAccessible(page);

  await choose(page, 'march.csv', `${header}\n1,2026-03-01,10\n2,2026-03-31,5`);
  await page.getByText('Net total to import: $15.00').waitFor();
  await press(page, /^Replace a period/);
  await press(page, 'Apply');
  await page.getByText('Net sales removed').waitFor();
  await screenshot(page, 'imports-preview-wide');
  await press(page, 'Import');
  await page
    .getByText('Invoices to remove: 1, with net sales of $70.00.')
    .waitFor();
  expect(await netSales(http)).toBe(7000);
  await press(page, 'Import and remove');
  await page.getByText('Imported march.csv').waitFor();
  expect(await netSales(http)).toBe(1500);
});
