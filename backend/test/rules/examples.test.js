import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

let company;
let analyst;
let customer = 0;

beforeAll(async () => {
  company = await openCompany();
  ({http: analyst} = await signedIn(company, {role: 'analyst'}));
});

afterAll(() => company.close());

// Each example has a customer of its own, and asks only about that one.
beforeEach(() => {
  customer += 1;
});

const given = (...rows) =>
  importLines(
    company,
    rows.map(row => ({customer_id: `C${customer}`, ...row})),
  );

async function ask(path, query) {
  const filters = JSON.stringify({customer: [`C${customer}`]});
  return (
    await analyst
      .get(path)
      .query({...query, filters})
      .expect(200)
  ).body;
}

const report = (metric, query) => ask('/reports', {metric, ...MARCH, ...query});

const figure = async metric => (await report(metric)).total.current;

const sale = (date, amount, fields) => ({
  invoice_date: date,
  net_amount: amount,
  ...fields,
});

const credit = fields => ({invoice_type: 'credit', ...fields});

describe('figures', () => {
  test.each([80, -80])(
    'a sale of 300 and an item credited at %d are net 220, returns 80',
    async amount => {
      await given({net_amount: 300}, credit({net_amount: amount}));
      expect(await figure('netSales')).toBe(22000);
      expect(await figure('returns')).toBe(8000);
    },
  );

  test('a credit line of quantity 1, amount −100 and cost 60 is gross profit −40', async () => {
    await given(credit({qty: 1, net_amount: -100, cost: 60}));
    expect(await figure('grossProfit')).toBe(-4000);
  });

  test('a return gives back its own cost', async () => {
    await given(
      {net_amount: 500, cost: 300},
      credit({net_amount: -100, cost: 60}),
    );
    expect(await figure('grossProfit')).toBe(16000);
    expect(await figure('margin')).toBe(40);
  });

  test('a restocking fee lowers the credit, but not Returns', async () => {
    await given(
      credit({invoice_number: 'CN1', net_amount: -100}),
      credit({invoice_number: 'CN1', sku: 'FEE', net_amount: 10}),
    );
    expect(await figure('netSales')).toBe(-9000);
    expect(await figure('returns')).toBe(10000);
  });

  test('a price correction lowers net sales, and is no return', async () => {
    await given({net_amount: 300}, credit({qty: 0, net_amount: -30}));
    expect(await figure('netSales')).toBe(27000);
    expect(await figure('returns')).toBe(0);
  });

  test('a promotion is not subtracted again', async () => {
    await given({net_amount: 90, promo_amount: 10});
    expect(await figure('netSales')).toBe(9000);
    expect(await figure('promotions')).toBe(1000);
  });

  test('margin is total profit over total sales, and changes in points', async () => {
    await given(
      {sku: 'A', net_amount: 900, cost: 810},
      {sku: 'B', net_amount: 100, cost: 50},
      sale('2025-03-16', 100, {cost: 90}),
    );
    expect((await report('margin', {groupBy: 'item'})).total).toEqual({
      current: 14,
      lastYear: 10,
      change: 4,
      changePct: 40,
    });
  });

  test('profit is unknown only where a line without cost counts', async () => {
    await given({sku: 'A', net_amount: 100, cost: 60});
    await given({sku: 'B', net_amount: 500, cost: null});
    expect(await report('grossProfit', {groupBy: 'item'})).toMatchObject({
      costUnknown: true,
      total: {current: null},
      rows: [
        {keys: ['A'], current: 4000},
        {keys: ['B'], current: null},
      ],
    });
  });

  test('from −40 to 20 is +60, or +150%', async () => {
    await given(
      credit({invoice_date: '2025-03-16', net_amount: -40}),
      sale('2026-03-16', 20),
    );
    expect((await report('netSales')).total).toMatchObject({
      change: 6000,
      changePct: 150,
    });
  });

  test('what sold only last year has a row, at 0 and −100%', async () => {
    await given(sale('2025-03-16', 50));
    expect((await report('netSales', {groupBy: 'item'})).rows).toMatchObject([
      {current: 0, lastYear: 5000, changePct: -100},
    ]);
  });
});

describe('periods', () => {
  test('February 2025 stands against all of February 2024', async () => {
    await given(sale('2024-02-10', 100), sale('2024-02-29', 40));
    const february = {from: '2025-02-01', to: '2025-02-28', groupBy: 'month'};
    expect(await report('netSales', february)).toMatchObject({
      total: {lastYear: 14000},
      rows: [{keys: ['2025-02'], lastYear: 14000}],
    });
  });

  test('each month stands beside last year’s, both clipped to their period', async () => {
    await given(
      ...['02-09', '02-10', '03-05', '03-06'].flatMap((day, index) => [
        sale(`2025-${day}`, 10 ** index),
        sale(`2026-${day}`, 2 * 10 ** index),
      ]),
    );
    const period = {from: '2026-02-10', to: '2026-03-05', groupBy: 'month'};
    expect((await report('netSales', period)).rows).toMatchObject([
      {labels: ['Feb 2026'], current: 2000, lastYear: 1000},
      {labels: ['Mar 2026'], current: 20000, lastYear: 10000},
    ]);
  });

  test('30 on 31 March and 70 on 1 April make April’s drill-down 70', async () => {
    await given(sale('2026-03-31', 30), sale('2026-04-01', 70));
    expect(
      await ask('/lines', {from: '2026-04-01', to: '2026-04-30'}),
    ).toMatchObject({total: 7000, lines: [{date: '2026-04-01'}]});
  });
});

describe('gain and loss', () => {
  const compare = async (a, b) => {
    const entry = (date, amount) =>
      sale(date, amount, amount < 0 ? credit() : {});
    await given(entry('2026-02-16', a), entry('2026-03-16', b));
    return ask('/compare', {
      a: '2026-02-01..2026-02-28',
      b: '2026-03-01..2026-03-31',
    });
  };

  test.each([
    [100, -20, 'declining', -12000],
    [-20, 0, 'growing', 2000],
    [0, 70, 'new', 7000],
    [70, 0, 'lost', -7000],
  ])('A = %d and B = %d is %s, by %d cents', async (a, b, name, total) => {
    expect((await compare(a, b))[name]).toMatchObject({count: 1, total});
  });

  test.each([
    [50, 1],
    [0, 0],
  ])('%d in both periods counts %d as unchanged', async (amount, count) => {
    const none = {count: 0};
    expect(await compare(amount, amount)).toMatchObject({
      growing: none,
      declining: none,
      new: none,
      lost: none,
      unchanged: {count},
    });
  });
});
