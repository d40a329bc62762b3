import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

const AWKWARD_NAME = 'Żółć "Phở" \\N \\.\tЧай\n\u2028😀';
const YEAR = 'from=2026-01-01&to=2026-12-31';

const CALLS = [
  `/reports?groupBy=customer,item&${YEAR}`,
  `/reports?metric=margin&groupBy=rep&${YEAR}`,
  `/lines?${YEAR}`,
  '/team?quarter=2026-Q1',
  '/goals',
  '/saved-views',
  '/admin/users',
];

// Invoices, an account of three roles, a goal and a view. Gives the sessions.
export async function fillCompany(company) {
  await importLines(company, [
    {customer_name: AWKWARD_NAME, net_amount: 1234.56, cost: 700, qty: 2.5},
    {customer_id: '007', rep_code: 'R2', sku: 'B', cost: null},
    {invoice_date: '2025-03-14', net_amount: 80, cost: 50},
  ]);
  const rep = await signedIn(company, {role: 'rep', repCode: 'R1'});
  const admin = await signedIn(company, {role: 'admin'});
  const manager = await signedIn(company, {
    role: 'manager',
    managedRepCodes: ['R1', 'R2'],
  });
  await manager.http
    .post('/goals')
    .send({repCode: 'R1', quarter: '2026-Q1', netSalesTarget: 500000})
    .expect(201);
  await rep.http
    .post('/saved-views')
    .send({
      name: AWKWARD_NAME,
      metric: 'returns',
      periodSpec: {from: '2026-01-01', to: '2026-03-31'},
      filters: {customer: [AWKWARD_NAME]},
    })
    .expect(201);
  return [rep, admin, manager];
}

export async function answersTo(company, sessions) {
  const answers = [];
  for (const {token} of sessions) {
    for (const call of CALLS) {
      const {status, body} = await company.http(token).get(call);
      answers.push({call, status, body});
    }
  }
  return answers;
}

export const everyRow = ({context}) =>
  context.db.asOwner(async tx => {
    await tx.exec("set local time zone 'UTC'");
    const contents = {};
    for (const {name} of await tx.rows(
      `select tablename as name from pg_tables
       where schemaname = 'public' and tablename <> 'schema_version'`,
    )) {
      const rows = await tx.rows(`select stored::text from ${name} stored`);
      contents[name] = rows.map(({stored}) => stored).sort();
    }
    return contents;
  });
