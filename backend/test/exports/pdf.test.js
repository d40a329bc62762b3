import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {SALES} from './sales.js';
import {
  BY_CUSTOMER,
  MARCH,
  exportedFile,
  exportedPages,
  openExportingCompany,
  readPages,
} from './support.js';

const byItemOn = day => ({
  kind: 'report',
  groupBy: ['item'],
  from: day,
  to: day,
});

const named = (invoice_date, description) => ({
  invoice_date,
  sku: invoice_date,
  description,
});

const LONG_NAME = Array.from({length: 60}, (_, index) => `w${index}`).join(' ');
const MANY = Array.from({length: 150}, (_, index) => ({
  invoice_date: '2026-08-01',
  sku: `M${index}`,
  description: `Many ${index}`,
  net_amount: 1000 - index,
}));

let company, http;
beforeAll(async () => {
  company = await openExportingCompany();
  await importLines(company, [
    ...SALES,
    ...MANY,
    named('2026-05-01', 'Żółć Phở Чай'),
    named('2026-05-02', 'Green 茶'),
    named('2026-05-03', LONG_NAME),
  ]);
  ({http} = await signedIn(company, {role: 'analyst'}));
});
afterAll(() => company.close());

test('a report has its period, figures and total, in embedded Inter', async () => {
  const bytes = await exportedFile(http, 'pdf', BY_CUSTOMER);
  const [page] = await readPages(bytes);
  expect(page.split('\n')).toEqual([
    'Net sales by customer',
    expect.stringContaining('Amounts in USD'),
    'Period: 2026-03-01 to 2026-03-31. Last year: 2025-03-01 to 2025-03-31',
    'Filters: none',
    'Customer Customer code Current Last year Change Change %',
    'Harbour Deli 007 1,000.00 800.00 200.00 25.0%',
    'Corner Café C2 230.55 0.00 230.55 new',
    'Steady Kiosk C4 20.00 20.00 0.00 0.0%',
    'Old Bakery C3 0.00 300.00 -300.00 -100.0%',
    'Total 1,250.55 1,120.00 130.55 11.7%',
    'Net sales by customer, 2026-03-01 to 2026-03-31 Page 1 of 1',
  ]);
  const source = bytes.toString('latin1');
  expect(source).toMatch(/\/FontName \/\w+\+Inter-Regular/);
  expect(source).toContain('/FontFile2');
});

test('every page has the header and its number, and no row is lost', async () => {
  const pages = await exportedPages(http, byItemOn('2026-08-01'));
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    expect(page).toContain('Item Item code Current Last year Change Change %');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join('\n').match(/^Many \d+/gm)).toEqual(
    MANY.map(line => line.description),
  );
  expect(pages.at(-1)).toContain('Total 138,825.00');
});

test('an item named Żółć Phở Чай keeps its letters', async () => {
  const [page] = await exportedPages(http, byItemOn('2026-05-01'));
  expect(page).toContain('Żółć Phở Чай');
  expect(page).not.toContain('Unicode');
});

test('a letter that Inter lacks shows as its code, with a note', async () => {
  const [page] = await exportedPages(http, byItemOn('2026-05-02'));
  expect(page).toContain('Green [U+8336]');
  expect(page).toContain('The spreadsheet has them as written.');
});

test('a long name wraps, whole', async () => {
  const [page] = await exportedPages(http, byItemOn('2026-05-03'));
  expect(page).not.toContain(LONG_NAME);
  expect(page.replace(/\s+/g, ' ')).toContain(LONG_NAME);
});

test('a drill-down states the figure that it proves', async () => {
  const [page] = await exportedPages(http, {
    kind: 'lines',
    metric: 'returns',
    ...MARCH,
  });
  expect(page).toContain('Returns: 100.00');
  expect(page).toContain(
    '0043 2026-03-31 Harbour Deli 007 Tea T Return -1 -100.00',
  );
});
