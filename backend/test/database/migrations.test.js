import {readdirSync} from 'node:fs';
import {readSettings} from '../../src/config/settings.js';
import {openDatabase} from '../../src/database/index.js';
import {dropEverything} from '../../src/models/catalogue.js';
import {emptyDatabase} from '../support/databases.js';
import {refusal, runCommand} from '../support/commands.js';

const REPORT = ['report', '--from', '2026-01-01', '--to', '2026-01-31'];
const MIGRATIONS = readdirSync(new URL('../../migrations', import.meta.url));

let database;
beforeEach(async () => {
  database = await emptyDatabase();
});
afterEach(() => database.remove());

async function asOwner(work) {
  const db = await openDatabase(readSettings(database.env));
  return db.asOwner(work).finally(db.close);
}

test('processes that start together migrate the database once', async () => {
  await asOwner(dropEverything);
  const results = await Promise.all(
    [1, 2, 3].map(() => runCommand(database.env, REPORT)),
  );
  expect(results).toMatchObject([{status: 0}, {status: 0}, {status: 0}]);
  const applied = await asOwner(tx =>
    tx.rows('select from schema_version where version > 0'),
  );
  expect(applied).toHaveLength(MIGRATIONS.length);
});

test('a database from a newer release is refused', async () => {
  await asOwner(tx => tx.exec('insert into schema_version values (999)'));
  expect(await runCommand(database.env, REPORT)).toEqual(
    refusal('written by a newer release of Sales Reporting (format 999'),
  );
});
