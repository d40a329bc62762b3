import {readFile, readdir, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {storedFormat} from '../../src/database/migrate.js';
import {refusal, runCommand} from '../support/commands.js';
import {openCompany} from '../support/company.js';
import {emptyDatabase, scratchFolder} from '../support/databases.js';
import {importLines} from '../support/invoices.js';
import {answersTo, everyRow, fillCompany} from './support.js';

let source, sessions, folder, file, target;
beforeAll(async () => {
  // Always embedded, so that on a server these tests move a company across.
  const env = {DATABASE_URL: '', DATA_DIR: await scratchFolder()};
  source = await openCompany({env});
  sessions = await fillCompany(source);
  folder = await scratchFolder();
  file = path.join(folder, 'company.backup');
  expect(await runCommand(source.env, ['backup', file])).toEqual({
    status: 0,
    stdout: `Backed up to ${file}. Accounts: 3. Invoices: 3.\n`,
    stderr: '',
  });
});
afterAll(() => source.close());
beforeEach(async () => {
  target = await emptyDatabase();
});
afterEach(() => target.remove());

async function inspect(env, look) {
  const company = await openCompany({env});
  return look(company).finally(company.close);
}

async function copyOfBackup(change) {
  const copy = path.join(await scratchFolder(), 'copy.backup');
  await writeFile(copy, change(await readFile(file)));
  return copy;
}

const edited = change => bytes =>
  gzipSync(change(gunzipSync(bytes).toString()));

test('a backup is one file that only its owner can read', async () => {
  expect(await readdir(folder)).toEqual(['company.backup']);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
});

test('restored, and moved back again, a company has the same rows, reports, accounts, goals and views', async () => {
  const contentsOf = async company => ({
    rows: await everyRow(company),
    answers: await answersTo(company, sessions),
  });
  const original = await contentsOf(source);
  const second = path.join(await scratchFolder(), 'second.backup');
  const home = {DATABASE_URL: '', DATA_DIR: await scratchFolder()};
  for (const [env, ...args] of [
    [target.env, 'restore', file],
    [target.env, 'backup', second],
    [home, 'restore', second],
  ]) {
    expect(await runCommand(env, args)).toMatchObject({status: 0, stderr: ''});
  }
  expect(await inspect(target.env, contentsOf)).toEqual(original);
  expect(await inspect(home, contentsOf)).toEqual(original);
});

test('a restored company takes new data, and keeps its indexes, keys and triggers', async () => {
  const rulesOf = ({context}) =>
    context.db.ownerRows(
      `select indexname::text from pg_indexes where schemaname = 'public'
       union all select conname from pg_constraint where contype = 'f'
       union all select tgname from pg_trigger where not tgisinternal and tgenabled = 'O'
       order by 1`,
    );
  await runCommand(target.env, ['restore', file]);
  await inspect(target.env, async company => {
    await importLines(company, [{customer_id: 'NEW', sku: 'NEW'}]);
    const ids = await company.context.db.ownerRows(
      'select id from invoices order by id',
    );
    expect(ids.map(({id}) => id)).toEqual([1, 2, 3, 4]);
    expect(await rulesOf(company)).toEqual(await rulesOf(source));
  });
});

test("an older release's backup is migrated as it is restored", async () => {
  const older = await copyOfBackup(() =>
    gzipSync(`"Sales Reporting backup 1"
{"format":1,"tables":{"users":["email","name","role"]},"sequences":[]}
{"table":"users","rows":"old@example.com\\tSample Admin\\tadmin\\n"}
"end"
`),
  );
  expect((await runCommand(target.env, ['restore', older])).stdout).toContain(
    'Accounts: 1. Invoices: 0.',
  );
  const formatOf = ({context}) => context.db.asOwner(storedFormat);
  expect(await inspect(target.env, formatOf)).toBe(await formatOf(source));
});

test('a file that is not whole, or is too new, is refused and changes nothing', async () => {
  const flipped = index => bytes => {
    bytes[index(bytes.length)] ^= 1;
    return bytes;
  };
  for (const [change, words] of [
    [bytes => bytes.subarray(0, bytes.length / 2), 'is damaged'],
    [bytes => bytes.subarray(0, -1), 'is damaged'],
    [flipped(length => length >> 1), 'is damaged'],
    [flipped(length => length - 6), 'is damaged'],
    [() => '', 'is damaged'],
    [() => 'invoice_number,invoice_date\n', 'no Sales Reporting backup'],
    [edited(text => text.replace('"end"\n', '')), 'cut short'],
    [edited(text => text.replace('"format":', '$&99')), 'newer release'],
    [edited(text => text.replace('\\tmanager\\t', '\\tboss\\t')), 'violates'],
  ]) {
    const copy = await copyOfBackup(change);
    expect(await runCommand(target.env, ['restore', copy])).toEqual(
      refusal(words),
    );
  }
  expect(await runCommand(target.env, ['restore', file])).toMatchObject({
    status: 0,
  });
});

test('restore refuses a missing file, and a database that has data or that the server holds', async () => {
  expect(await runCommand(target.env, ['restore', 'gone'])).toEqual(
    refusal('There is no file gone.'),
  );
  await runCommand(target.env, ['restore', file]);
  expect(await runCommand(target.env, ['restore', file])).toEqual(
    refusal('already has accounts or invoices'),
  );
  expect(await runCommand(source.env, ['restore', file])).toEqual(
    refusal('A server is already running'),
  );
});

test('backup replaces an earlier backup, but no other file, and never with nothing', async () => {
  const earlier = await copyOfBackup(bytes => bytes.subarray(0, -1));
  const other = await copyOfBackup(() => 'invoices');
  expect(await runCommand(target.env, ['backup', earlier])).toEqual(
    refusal('nothing to back up'),
  );
  expect(await runCommand(source.env, ['backup', other])).toEqual(
    refusal('exists and is no backup'),
  );
  expect(await readFile(other, 'utf8')).toBe('invoices');
  expect(await runCommand(source.env, ['backup', `${folder}/no/b`])).toEqual(
    refusal('There is no folder'),
  );
  await runCommand(source.env, ['backup', earlier]);
  expect(await runCommand(target.env, ['restore', earlier])).toMatchObject({
    status: 0,
  });
});
