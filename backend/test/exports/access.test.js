import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {SALES} from './sales.js';
import {
  BY_CUSTOMER,
  MARCH,
  exportedSheet,
  fileOf,
  finishedJob,
  openExportingCompany,
} from './support.js';

const HOUR_MS = 60 * 60 * 1000;

let company, admin;
beforeAll(async () => {
  company = await openExportingCompany();
  await importLines(company, SALES);
  admin = await signedIn(company, {role: 'admin'});
});
afterAll(() => company.close());

const newRep = () => signedIn(company, {role: 'rep', repCode: 'R2'});

test("a rep's export holds only their own sales", async () => {
  const {http} = await newRep();
  const {rows, footer} = await exportedSheet(http, BY_CUSTOMER);
  expect(rows.map(([name]) => name)).toEqual(['Corner Café']);
  expect(footer[0][2]).toBe(230.55);
  const {heading} = await exportedSheet(http, {
    ...BY_CUSTOMER,
    filters: {customer: ['007']},
  });
  expect(heading.at(-1)).toBe('Customer: 007');
});

test.each([
  ['rep', {...BY_CUSTOMER, metric: 'grossProfit'}],
  ['rep', {kind: 'lines', metric: 'margin', ...MARCH}],
  ['rep', {...BY_CUSTOMER, filters: {rep: ['R1']}}],
  ['analyst', {kind: 'team', quarter: '2026-Q1'}],
])('a %s is refused what the screen refuses: %j', async (role, spec) => {
  const {http} = await (role === 'rep' ? newRep() : signedIn(company, {role}));
  await http.post('/exports').send({format: 'pdf', spec}).expect(403);
});

test('a job and its file belong to their owner alone', async () => {
  const {http} = await newRep();
  const key = {'Idempotency-Key': 'shared'};
  const job = await finishedJob(http, {}, key);
  const {headers} = await fileOf(http, job).expect(200);
  expect(headers['content-disposition']).toContain(job.fileName);
  await admin.http.get(`/exports/${job.id}`).expect(403);
  await fileOf(admin.http, job).expect(403);
  await http.get('/exports/unknown').expect(403);
  expect((await finishedJob(admin.http, {}, key)).id).not.toBe(job.id);
});

test("the database refuses a job or a file in another's name", async () => {
  const {user} = await newRep();
  const job = await finishedJob(admin.http);
  const write = (sql, params) =>
    company.context.db.asUser(user, tx => tx.query(sql, params), {
      readOnly: false,
    });
  await expect(
    write(
      `insert into export_jobs (owner_id, format, spec, recipients, note, created_at)
       values ($1, 'pdf', '{}', '{}', '', now())`,
      [admin.user.id],
    ),
  ).rejects.toMatchObject({code: '42501'});
  await expect(
    write(
      `insert into export_files (job_id, scope, name, content, expires_at)
       values ($1, current_scope(), 'a.pdf', '', now())`,
      [job.id],
    ),
  ).rejects.toMatchObject({code: '42501'});
  expect(await write(`update export_jobs set status = 'failed'`)).toMatchObject(
    {rowCount: 0},
  );
});

test.each([
  [{managedRepCodes: ['R2']}, 410],
  [{role: 'rep', repCode: 'R1'}, 410],
  [{name: 'Sample Manager'}, 200],
])(
  'after the change %j, an earlier file answers %i',
  async (change, status) => {
    const {http, user} = await signedIn(company, {
      role: 'manager',
      managedRepCodes: ['R1', 'R2'],
    });
    const job = await finishedJob(http);
    await admin.http.patch(`/admin/users/${user.id}`).send(change).expect(200);
    await fileOf(http, job).expect(status);
  },
);

test('without a mail service, an e-mail fails with that reason', async () => {
  expect(
    await finishedJob(admin.http, {recipients: ['a@example.com']}),
  ).toMatchObject({
    status: 'failed',
    error: 'No mail service is set up.',
  });
});

test('a file expires after a day', async () => {
  const {http} = await newRep();
  const job = await finishedJob(http);
  for (const status of [200, 200, 200, 410]) {
    company.clock.advance(6 * HOUR_MS);
    await fileOf(http, job).expect(status);
  }
});
