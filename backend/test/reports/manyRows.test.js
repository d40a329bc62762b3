import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

// Customers times items are then too many for a slot each, so groups are hashed.
const COUNT = 6000;
const NUMBERS = Array.from({length: COUNT}, (_, index) => index + 1);
const TOTAL = ((COUNT * (COUNT + 1)) / 2) * 100;

let company;
let http;
beforeAll(async () => {
  company = await openCompany();
  const sale = (number, invoice_date, net_amount) => ({
    customer_id: `C${number}`,
    sku: `I${(number * 7) % COUNT}`,
    rep_code: `R${number % 3}`,
    invoice_date,
    net_amount,
  });
  await importLines(company, [
    ...NUMBERS.map(number => sale(number, '2026-03-16', number)),
    ...NUMBERS.map(number => sale(number, '2025-03-16', 0.5)),
  ]);
  ({http} = await signedIn(company, {role: 'analyst'}));
});
afterAll(() => company.close());

const answerTo = async (path, query) =>
  (await http.get(path).query(query).expect(200)).body;

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

test.each([
  ['-current', NUMBERS.slice(-5000).reverse()],
  ['change', NUMBERS.slice(0, 5000)],
  ['-label', NUMBERS.slice(-5000).reverse()],
  ['lastYear', NUMBERS.slice(0, 5000)],
])(
  'sorting by %s and the total cover the rows that are cut',
  async (sort, numbers) => {
    const report = await answerTo('/reports', {
      ...MARCH,
      groupBy: 'customer,item',
      sort,
    });
    expect(report).toMatchObject({
      truncated: true,
      rowCount: COUNT,
      total: {current: TOTAL, lastYear: COUNT * 50},
    });
    expect(
      report.rows.map(row => [...row.keys, row.current, row.lastYear]),
    ).toEqual(
      numbers.map(number => [
        `C${number}`,
        `I${(number * 7) % COUNT}`,
        number * 100,
        50,
      ]),
    );
    expect(report.top[0].keys[0]).toBe(`C${COUNT}`);
  },
);

test("a comparison's count and total cover the rows that are cut", async () => {
  const {growing} = await answerTo('/compare', {
    a: '2025-03-01..2025-03-31',
    b: '2026-03-01..2026-03-31',
  });
  expect(growing).toMatchObject({
    count: COUNT,
    total: TOTAL - COUNT * 50,
    truncated: true,
  });
  expect(growing.rows).toHaveLength(5000);
});

test('a cursor skips and repeats nothing when an import adds a newer line', async () => {
  const first = await answerTo('/lines', MARCH);
  await importLines(company, [{invoice_date: '2026-03-20'}]);
  const second = await answerTo('/lines', {...MARCH, cursor: first.nextCursor});
  expect(
    [...first.lines, ...second.lines].map(line => line.netAmount / 100),
  ).toEqual(NUMBERS.slice(-200).reverse());
});
