import {METRICS} from '../../../common/metrics.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {SALES} from './sales.js';
import {
  BY_CUSTOMER,
  MARCH,
  exportedSheet,
  openExportingCompany,
} from './support.js';

const MAY = {from: '2026-05-01', to: '2026-05-31'};

let company, http;
beforeAll(async () => {
  company = await openExportingCompany({env: {COMPANY_CURRENCY: 'EUR'}});
  const inMay = {invoice_date: MAY.from};
  await importLines(company, [
    ...SALES,
    {...inMay, sku: 'F', description: '=1+1', net_amount: 50},
    {
      ...inMay,
      sku: 'constructor',
      description: '<b>& _x000D_ \uffff',
      net_amount: -12.5,
      cost: 0,
    },
    {invoice_date: '2026-06-01', cost: null},
  ]);
  ({http} = await signedIn(company, {role: 'analyst'}));
});
afterAll(() => company.close());

test('a report has its period, real numbers and a total', async () => {
  const {heading, header, rows, footer, cellAt} = await exportedSheet(
    http,
    BY_CUSTOMER,
  );
  expect(heading).toEqual([
    'Net sales by customer',
    expect.stringContaining('Amounts in EUR'),
    'Period: 2026-03-01 to 2026-03-31. Last year: 2025-03-01 to 2025-03-31',
    'Filters: none',
  ]);
  expect(header).toEqual([
    'Customer',
    'Customer code',
    'Current',
    'Last year',
    'Change',
    'Change %',
  ]);
  expect(rows).toEqual([
    ['Harbour Deli', '007', 1000, 800, 200, 0.25],
    ['Corner Café', 'C2', 230.55, 0, 230.55, 'new'],
    ['Steady Kiosk', 'C4', 20, 20, 0, 0],
    ['Old Bakery', 'C3', 0, 300, -300, -1],
  ]);
  expect(footer).toEqual([
    ['Total', null, 1250.55, 1120, 130.55, expect.closeTo(0.11656, 4)],
  ]);
  expect(cellAt(0, 2).style.numFmt).toBe('#,##0.00');
  expect(cellAt(0, 5).style.numFmt).toBe('#,##0.0%');
  const isBold = row => Boolean(cellAt(row, 2).style.font?.bold);
  expect([-1, 0, 3, 5].map(isBold)).toEqual([true, false, false, true]);
});

test.each(Object.keys(METRICS))(
  "%s has the report's own figures, in its order",
  async metric => {
    const query = {metric, groupBy: 'brand,month', sort: 'change', ...MARCH};
    const {body} = await http.get('/reports').query(query).expect(200);
    const {rows, footer} = await exportedSheet(http, {
      kind: 'report',
      ...query,
    });
    const figures = ({current, lastYear}) =>
      [current, lastYear].map(figure => (figure === null ? '—' : figure / 100));
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.map(row => row.slice(0, 4))).toEqual(
      body.rows.map(row => [...row.labels, ...figures(row)]),
    );
    expect(footer[0].slice(2, 4)).toEqual(figures(body.total));
  },
);

test('rows of 50 and -12.50 sum to 37.50, and names stay text', async () => {
  const {rows, footer, cellAt} = await exportedSheet(http, {
    kind: 'report',
    groupBy: ['item'],
    ...MAY,
  });
  expect(rows.map(row => row.slice(0, 3))).toEqual([
    ['=1+1', 'F', 50],
    ['<b>& _x000D_ \uffff', 'constructor', -12.5],
  ]);
  expect(footer[0][2]).toBe(37.5);
  expect(cellAt(0, 0)).toMatchObject({type: 'string', style: {numFmt: '@'}});
  expect(cellAt(0, 0).formula).toBeUndefined();
});

test('filters are stated by name', async () => {
  const filters = {customer: ['007', 'C2'], brand: ['leaf']};
  const {heading, rows} = await exportedSheet(http, {...BY_CUSTOMER, filters});
  expect(heading.slice(3).sort()).toEqual([
    'Brand: Leaf',
    'Customer: Harbour Deli, Corner Café',
  ]);
  expect(rows).toHaveLength(1);
});

test('an empty period and unknown cost are explained', async () => {
  const empty = await exportedSheet(http, {
    ...BY_CUSTOMER,
    from: '2020-01-01',
    to: '2020-01-31',
  });
  expect(empty.footer[1][0]).toBe('No invoices in this period.');
  const {footer} = await exportedSheet(http, {
    kind: 'lines',
    metric: 'margin',
    from: '2026-06-01',
    to: '2026-06-30',
  });
  expect(footer[0].slice(-3)).toEqual([100, '—', '—']);
  expect(footer[1][0]).toContain('imported without cost');
});

test('a drill-down has real dates, flags and the figure that it proves', async () => {
  const {heading, header, rows, footer, cellAt} = await exportedSheet(http, {
    kind: 'lines',
    metric: 'margin',
    ...MARCH,
    filters: {customer: ['007']},
  });
  const parties = ['Harbour Deli', '007', 'Tea', 'T'];
  expect(heading[2]).toContain('Gross margin %: 40.0%');
  expect(header.slice(-3)).toEqual(['Net amount', 'Cost', 'Gross profit']);
  expect(rows).toEqual([
    ['0043', new Date('2026-03-31'), ...parties, 'Return', -1, -100, -60, -40],
    [
      '0042',
      new Date('2026-03-16'),
      ...parties,
      'Promotion',
      2.5,
      1100,
      660,
      440,
    ],
  ]);
  expect(cellAt(0, 1).style.numFmt).toBe('yyyy-mm-dd');
  expect(footer[0].slice(-3)).toEqual([1000, 600, 400]);
});

test("a comparison's classes add up to its total", async () => {
  const {rows, footer} = await exportedSheet(http, {
    kind: 'compare',
    subject: 'customers',
    a: '2025-03-01..2025-03-30',
    b: MARCH,
  });
  expect(rows).toEqual([
    ['Growing', 'Harbour Deli', '007', 800, 1000, 200],
    ['New', 'Corner Café', 'C2', 0, 230.55, 230.55],
    ['Lost', 'Old Bakery', 'C3', 300, 0, -300],
  ]);
  expect(footer.map(row => row.filter(cell => cell !== null))).toEqual([
    ['Growing (1)', 800, 1000, 200],
    ['Declining (0)', 0, 0, 0],
    ['New (1)', 0, 230.55, 230.55],
    ['Lost (1)', 300, 0, -300],
    ['Unchanged (1)', 20, 20, 0],
    ['Total', 1120, 1250.55, 130.55],
    ['The periods differ in length: 30 and 31 days.'],
  ]);
});

test('the team shows a goal not quite met as 99.9%', async () => {
  const manager = await signedIn(company, {
    role: 'manager',
    managedRepCodes: ['R2'],
  });
  const goal = {repCode: 'R2', quarter: '2026-Q1', netSalesTarget: 23056};
  await manager.http.post('/goals').send(goal).expect(201);
  const {rows, footer} = await exportedSheet(manager.http, {
    kind: 'team',
    quarter: '2026-Q1',
  });
  const figures = [230.55, 230.56, expect.closeTo(0.999, 6), 1, '—'];
  expect(rows).toEqual([['Sample Rep 2', 'R2', ...figures]]);
  expect(footer[0]).toEqual(['Total', null, ...figures]);
});
