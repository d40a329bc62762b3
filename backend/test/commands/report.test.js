import {refusal, runCommand} from '../support/commands.js';
import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

const MARCH = '--from 2026-03-01 --to 2026-03-31';

let company;
beforeAll(async () => {
  company = await openCompany();
  const deli = {customer_id: 'C1', customer_name: 'Sample Deli'};
  await importLines(company, [
    {...deli, net_amount: 1000, cost: 600},
    {...deli, net_amount: 800, cost: 400, invoice_date: '2025-03-14'},
    {customer_id: 'C2', customer_name: 'Two\nlines', net_amount: 50, cost: 51},
  ]);
});
afterAll(() => company.close());

const report = flags => runCommand(company.env, `report ${flags}`.split(' '));

test('it prints a table while the server runs', async () => {
  expect(await report(`--group-by customer ${MARCH}`)).toEqual({
    status: 0,
    stderr: '',
    stdout: `Net sales in USD, 2026-03-01 to 2026-03-31, against 2025-03-01 to 2025-03-31

Customer      Current  Last year  Change  Change %
-----------  --------  ---------  ------  --------
Sample Deli  1,000.00     800.00  200.00     25.0%
Two lines       50.00       0.00   50.00       new
-----------  --------  ---------  ------  --------
Total        1,050.00     800.00  250.00     31.3%
`,
  });
});

test('--json gives what an analyst gets from GET /reports', async () => {
  const {http} = await signedIn(company, {role: 'analyst'});
  const {body} = await http
    .get('/reports?metric=margin&groupBy=customer,month')
    .query({from: '2026-03-01', to: '2026-03-31'})
    .expect(200);
  const {stdout} = await report(
    `--metric margin --group-by customer,month ${MARCH} --json`,
  );
  expect(body.rows).toHaveLength(2);
  expect(JSON.parse(stdout)).toEqual(body);
});

test.each([
  [`--metric margin ${MARCH} --filters {"customer":["c2"]}`, /-2\.0% +— +— +—/],
  [`--group-by customer --limit 1 ${MARCH}`, /The first 1 of 2 rows/],
  ['--from 2020-01-01 --to 2020-01-31', /No invoices in this period/],
])('%s prints %s', async (flags, expected) => {
  expect((await report(flags)).stdout).toMatch(expected);
});

test.each([
  [`--metric profit ${MARCH}`, 'metric must be one of'],
  ['--from 2026-02-30 --to 2026-03-31', 'from must be a real date'],
  ['--from 2026-03-01', "required option '--to <day>'"],
])('%s is refused', async (flags, words) => {
  expect(await report(flags)).toEqual(refusal(words));
});
