import {buildReport} from '../../src/services/reports.js';
import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

let company;
let analyst;
let rep;

const rowsFor = async ({http}, query) =>
  (
    await http
      .get('/reports')
      .query({...MARCH, groupBy: 'customer', ...query})
      .expect(200)
  ).body.rows.map(row => [row.labels[0], row.current]);

const asOwner = sql => company.context.db.asOwner(tx => tx.exec(sql));

// The analyst's report puts every rep's lines and costs in memory.
beforeEach(async () => {
  company = await openCompany();
  await importLines(company, [
    {
      invoice_number: '1',
      customer_id: 'C1',
      rep_code: 'R1',
      net_amount: 3,
      cost: 1,
    },
    {
      invoice_number: '2',
      customer_id: 'C2',
      rep_code: 'R2',
      net_amount: 2,
      cost: 1,
    },
  ]);
  analyst = await signedIn(company, {role: 'analyst'});
  rep = await signedIn(company, {role: 'rep', repCode: 'R1'});
  expect(await rowsFor(analyst, {metric: 'grossProfit'})).toEqual([
    ['C1', 200],
    ['C2', 100],
  ]);
});
afterEach(() => company.close());

test('the policy alone decides which lines in memory are summed', async () => {
  expect(await rowsFor(rep)).toEqual([['C1', 300]]);
  await asOwner('alter policy in_scope on line_blocks using (false)');
  expect(await rowsFor(rep)).toEqual([]);
  expect(await rowsFor(analyst)).toEqual([]);
});

test("the database refuses a rep's role the costs in memory, whatever the app allows", async () => {
  const query = {...MARCH, metric: 'grossProfit', groupBy: []};
  const unchecked = company.context.db.asUser(rep.user, tx =>
    buildReport({...tx, user: analyst.user}, query),
  );
  await expect(unchecked).rejects.toMatchObject({code: '42501'});
});

test('a correction replaces the figures and names in memory', async () => {
  await importLines(company, [
    {invoice_number: '1', customer_name: 'Renamed', net_amount: 9, cost: 2},
  ]);
  expect(await rowsFor(analyst, {metric: 'grossProfit'})).toEqual([
    ['Renamed', 700],
    ['C2', 100],
  ]);
});
