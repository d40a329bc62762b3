import {readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {runCommand, startNode} from '../support/commands.js';
import {openCompany} from '../support/company.js';
import {emptyDatabase, scratchFolder} from '../support/databases.js';
import {importFile} from '../../src/services/import/index.js';
import {signedIn} from '../support/users.js';
import {csv} from './support.js';

const IMPORTER = fileURLToPath(
  new URL('importUntilKilled.js', import.meta.url),
);
const LINES = 4000;
const MOMENTS = 10;
const SLOW_MS = 600000;

// The same invoices in each version, with `version` as every line's amount.
async function fileOf(version) {
  const file = path.join(await scratchFolder(), 'lines.csv');
  const rows = Array.from(
    {length: LINES},
    (_, index) =>
      `${index >> 2},2026-0${1 + ((index >> 2) % 9)}-15,C${(index >> 2) % 50},A${index % 70},1,${version}`,
  );
  await writeFile(file, csv('Invoice,Date,Customer,Item,Qty,Amount', ...rows));
  return file;
}

const versionOf = report => report.total.current / 100 / LINES;

async function storedVersion(env) {
  const {stdout} = await runCommand(
    env,
    'report --from 2026-01-01 --to 2026-12-31 --json'.split(' '),
  );
  return versionOf(JSON.parse(stdout));
}

test(
  'killed at ten moments, an import leaves all of its file or none',
  async () => {
    const {env, remove} = await emptyDatabase();
    const importing = async (version, killAt = 0) =>
      startNode(env, [IMPORTER, await fileOf(version), killAt]).ended;
    const statements = Number((await importing(1)).stdout);
    const outcomes = [];
    for (let moment = 1; moment <= MOMENTS; moment += 1) {
      const {status} = await importing(
        2,
        Math.round((statements * moment) / MOMENTS),
      );
      outcomes.push({status, version: await storedVersion(env)});
    }
    // The last kill races the commit.
    expect([1, 2]).toContain(outcomes.pop().version);
    expect(outcomes).toEqual(
      Array(MOMENTS - 1).fill({status: null, version: 1}),
    );
    await importing(9);
    expect(await storedVersion(env)).toBe(9);
    expect(
      (await readdir(env.DATA_DIR)).filter(name => name.startsWith('import')),
    ).toEqual([]);
    await remove();
  },
  SLOW_MS,
);

test('two commands at once both finish, and one file wins whole', async () => {
  const {env, remove} = await emptyDatabase();
  const files = [await fileOf(1), await fileOf(2)];
  const results = await Promise.all(
    files.map(file => runCommand(env, ['import', file, '--json'])),
  );
  const added = results.map(({stdout}) => JSON.parse(stdout).invoices.added);
  expect(added.toSorted()).toEqual([0, LINES / 4]);
  expect(await storedVersion(env)).toBe(added.indexOf(0) + 1);
  await remove();
});

test('readers see the data before or after each of two imports at once', async () => {
  const company = await openCompany();
  await importFile(company.context, await fileOf(1));
  const {http} = await signedIn(company, {role: 'analyst'});
  const read = async () =>
    versionOf(
      (await http.get('/reports?from=2026-01-01&to=2026-12-31').expect(200))
        .body,
    );
  let isImporting = true;
  const imports = Promise.all([
    importFile(company.context, await fileOf(10)),
    runCommand(company.env, ['import', await fileOf(100)]),
  ]).finally(() => {
    isImporting = false;
  });
  const seen = new Set();
  while (isImporting) {
    seen.add(await read());
  }
  expect((await imports)[1].status).toBe(0);
  expect([1, 10, 100]).toEqual(expect.arrayContaining([...seen]));
  expect([10, 100]).toContain(await read());
  await company.close();
});
