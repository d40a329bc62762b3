import {quarterOf} from '../../../common/quarters.js';
import {importLines} from '../support/invoices.js';
import {allPlacements, read, withTeam} from './support.js';

const team = withTeam(['R1', 'R2', 'R3']);

// Each test has a customer of its own, and history begins on 1 January 2022.
let customers = 0;
let customer_id;
beforeAll(() =>
  importLines(team.company, [{invoice_date: '2022-01-01', rep_code: 'R9'}]),
);
beforeEach(() => {
  customer_id = `customer-${(customers += 1)}.`;
});

const buys = (invoice_date, rep_code = 'R1', more = {}) => ({
  customer_id,
  invoice_date,
  rep_code,
  ...more,
});
const take = (rows, options) => importLines(team.company, rows, options);
const placed = (date, repCode = 'R1', person = team.manager) =>
  allPlacements(person, repCode, {quarter: quarterOf(date), q: customer_id});
const isPlaced = async (date, repCode) =>
  (await placed(date, repCode)).some(each => each.firstInvoiceDate === date);

test.each([
  ['2024-03-10', '2025-03-10', false],
  ['2024-03-10', '2025-03-11', true],
  ['2023-02-28', '2024-02-29', false],
  ['2023-02-27', '2024-02-29', true],
  ['2024-02-29', '2025-02-28', false],
  ['2024-02-29', '2025-03-01', true],
])(
  'bought from R1 on %s, is it a placement for R2 on %s? %s',
  async (first, second, expected) => {
    await take([buys(second, 'R2')]);
    await take([buys(first, 'R1')]);
    expect(await isPlaced(second, 'R2')).toBe(expected);
    expect(await isPlaced(first, 'R1')).toBe(true);
  },
);

test('its reason reveals nothing of another rep’s sale', async () => {
  await take([
    buys('2023-11-20', 'R1'),
    buys('2025-03-11', 'R2', {invoice_number: 'WHY'}),
  ]);
  const rep = await team.as({role: 'rep', repCode: 'R2'});
  const [placement] = await placed('2025-03-11', 'R2', rep);
  expect(placement).toEqual({
    repCode: 'R2',
    quarter: '2025-Q1',
    customerId: customer_id,
    customerName: customer_id,
    itemId: 'A',
    description: 'A',
    invoiceId: expect.any(String),
    invoiceNumber: 'WHY',
    firstInvoiceDate: '2025-03-11',
    noPurchaseSince: '2024-03-11',
    provisional: false,
  });
  expect((await read(rep, `/invoices/${placement.invoiceId}`)).number).toBe(
    'WHY',
  );
});

test('on one day the first number in text order wins, once', async () => {
  await take([
    buys('2025-05-05', 'R1', {invoice_number: '9'}),
    buys('2025-05-05', 'R2', {invoice_number: '10'}),
    buys('2025-05-05', 'R2', {invoice_number: '10'}),
  ]);
  expect(await placed('2025-05-05', 'R1')).toEqual([]);
  expect(await placed('2025-05-05', 'R2')).toHaveLength(1);
});

test.each([
  ['a return', {qty: -1, net_amount: -100}],
  [
    'a line of a credit',
    {invoice_type: 'credit', net_amount: 10, is_return: false},
  ],
  ['a line of no quantity', {qty: 0}],
  ['a line of no item', {sku: null}],
])('%s makes no placement, and hinders or undoes none', async (_, line) => {
  await take(
    [
      buys('2025-01-10', 'R1', line),
      buys('2025-02-10'),
      buys('2025-03-10', 'R1', line),
    ],
    {credits: 'negative'},
  );
  expect(await placed('2025-02-10')).toMatchObject([
    {firstInvoiceDate: '2025-02-10'},
  ]);
});

test('a corrected, moved or voided invoice changes the placements after it', async () => {
  const early = more =>
    take([buys('2024-06-01', 'R1', {invoice_number: 'FIX', ...more})]);
  await take([buys('2025-05-20', 'R2')]);
  const steps = [
    [{}, false],
    [{sku: 'B'}, true],
    [{}, false],
    [{invoice_date: '2024-05-19'}, true],
    [{}, false],
    [{status: 'void'}, true],
  ];
  for (const [change, expected] of steps) {
    await early(change);
    expect([change, await isPlaced('2025-05-20', 'R2')]).toEqual([
      change,
      expected,
    ]);
  }
});

test('those in the first 12 months of history are provisional', async () => {
  await take([buys('2022-12-31'), buys('2023-01-01', 'R1', {sku: 'B'})]);
  expect(await placed('2022-12-31')).toMatchObject([{provisional: true}]);
  expect(await placed('2023-01-01')).toMatchObject([{provisional: false}]);
  for (const path of ['/team', '/team/R1']) {
    const flagIn = async quarter =>
      (await read(team.manager, path, {quarter})).placementsProvisional;
    expect([await flagIn('2022-Q4'), await flagIn('2023-Q1')]).toEqual([
      true,
      false,
    ]);
  }
});

describe('a long list', () => {
  const quarter = '2026-Q1';
  const SHOPS = ['Shop 10', 'Épicerie', 'Shop 9'];
  const page = query =>
    read(team.manager, '/team/R3/placements', {quarter, ...query});

  beforeAll(() =>
    take(
      SHOPS.flatMap(shop =>
        Array.from({length: 70}, (_, index) => ({
          rep_code: 'R3',
          customer_id: shop,
          sku: `item ${index}`,
          invoice_date: `2026-0${1 + (index % 3)}-15`,
        })),
      ),
    ),
  );

  test('comes in pages of 100, each naming its groups with their whole counts', async () => {
    const first = (await read(team.manager, '/team/R3', {quarter}))
      .placementsPage;
    const second = await page({cursor: first.nextCursor});
    const third = await page({cursor: second.nextCursor});
    const outline = ({placements, groups, count}) => [
      placements.length,
      count,
      groups.map(group => `${group.label}: ${group.count}`),
    ];
    expect([first, second, third].map(outline)).toEqual([
      [100, 210, ['Épicerie: 70', 'Shop 9: 70']],
      [100, 210, ['Shop 9: 70', 'Shop 10: 70']],
      [10, 210, ['Shop 10: 70']],
    ]);
    expect(third.nextCursor).toBeNull();
    expect((await page({cursor: 500})).placements).toEqual([]);
  });

  test('by item holds each placement once, with each item’s together', async () => {
    const all = await allPlacements(team.manager, 'R3', {
      quarter,
      groupBy: 'item',
    });
    expect(all.map(each => each.itemId)).toEqual(
      Array.from({length: 210}, (_, index) => `item ${Math.floor(index / 3)}`),
    );
    expect(new Set(all.map(each => each.invoiceId)).size).toBe(210);
  });

  test.each([
    ['EPIC', 70],
    ['item 69', 3],
    ['%', 0],
  ])('a search for "%s" finds %d', async (q, count) => {
    const found = await page({q});
    expect([found.count, found.placements.length]).toEqual([count, count]);
  });
});
