import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {MAX_UPLOAD_BYTES} from '../../../common/limits.js';
import {signedIn} from '../support/users.js';
import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

const FILE = csv('Invoice,Date,Amount,Note', '1,01/02/2026,5.00,x');

let admin;

beforeAll(async () => {
  admin = await signedIn(company, {role: 'admin', name: 'Sample Admin'});
});

const upload = (options, {http = admin.http, text = FILE} = {}) =>
  http
    .post('/admin/imports')
    .field(
      'options',
      typeof options === 'string' ? options : JSON.stringify(options),
    )
    .attach('file', Buffer.from(text), 'février.csv');

test('a preview asks, then sums up, and changes nothing', async () => {
  const mapping = {
    headers: ['Invoice', 'Date', 'Amount', 'Note'],
    columns: {
      invoice_number: 'Invoice',
      invoice_date: 'Date',
      net_amount: 'Amount',
    },
  };
  const asked = await upload({dryRun: true}).expect(400);
  expect(asked.body).toMatchObject({
    error: 'import_refused',
    question: {choice: 'dateOrder'},
    ...mapping,
  });
  const preview = await upload({dryRun: true, dateOrder: 'dmy'}).expect(200);
  expect(preview.body).toMatchObject({
    netTotal: 500,
    from: '2026-02-01',
    invoices: {added: 1},
    ...mapping,
  });
  expect((await admin.http.get('/admin/imports')).body).toEqual({imports: []});
  expect(await readdir(path.join(company.env.DATA_DIR, 'uploads'))).toEqual([]);
});

test('an import shows in the past imports, the sync status and the audit log', async () => {
  const {body} = await upload({dateOrder: 'dmy'}).expect(201);
  await company.load(csv('Invoice,Date,Amount,Note', '2,03/02/2026,7.00,x'), {
    source: 'nightly.csv',
  });
  const at = '2026-04-15T12:00:00.000Z';
  expect((await admin.http.get('/admin/imports')).body.imports).toMatchObject([
    {source: 'nightly.csv', importedBy: null, from: '2026-02-03'},
    {
      id: body.id,
      source: 'février.csv',
      importedBy: 'Sample Admin',
      importedAt: at,
      netTotal: 500,
    },
  ]);
  expect((await admin.http.get('/me')).body.sync).toEqual({
    lastRefreshAt: at,
    source: 'nightly.csv',
  });
  const {entries} = (await admin.http.get('/admin/audit?topic=import')).body;
  expect(entries[1]).toMatchObject({
    action: 'import_finished',
    subject: 'février.csv',
    actor: {name: 'Sample Admin'},
    details: {added: 1, total: 500},
  });
});

test.each([
  ['{', 'options must be JSON'],
  [{dateOrder: 'ymd'}, 'dateOrder must be one of'],
  [{source: 'other.csv'}, 'source is not allowed'],
  [{map: {price: 'Amount'}}, 'price is not an import column'],
  [
    {replacePeriod: {from: '2026-02-02', to: '2026-02-01'}},
    'must not end before it starts',
  ],
])('options %j are refused', async (options, words) => {
  expect((await upload(options).expect(400)).body.message).toContain(words);
});

test('a call without a file, or with too large a one, is refused', async () => {
  expect(
    (await admin.http.post('/admin/imports').send({}).expect(400)).body.field,
  ).toBe('file');
  const huge = await admin.http
    .post('/admin/imports')
    .set('Content-Type', 'multipart/form-data; boundary=x')
    .set('Content-Length', MAX_UPLOAD_BYTES * 2);
  expect([huge.status, huge.body.error]).toEqual([413, 'too_large']);
});

test('only an admin may import', async () => {
  const {http} = await signedIn(company, {role: 'analyst'});
  await upload({dateOrder: 'dmy'}, {http}).expect(403);
  await http.get('/admin/imports').expect(403);
  expect(await company.lines()).toEqual([]);
});
