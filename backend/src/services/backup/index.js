import {stat} from 'node:fs/promises';
import path from 'node:path';
import {takeLock} from '../../database/locks.js';
import {
  migrate,
  refuseNewerFormat,
  storedFormat,
} from '../../database/migrate.js';
import {UserError} from '../../errors.js';
import * as catalogue from '../../models/catalogue.js';
import {
  blockNewData,
  countContents,
  isEmpty,
} from '../../models/installation.js';
import {readRecords, startsAsBackup, writeRecords} from './file.js';

const nameOfDatabase = ({databaseUrl, dataDir}) =>
  `The database in ${databaseUrl ? 'DATABASE_URL' : dataDir}`;

async function checkTarget(file) {
  const [folder, existing] = await Promise.all(
    [path.dirname(file), file].map(name => stat(name).catch(() => null)),
  );
  if (!folder?.isDirectory()) {
    throw new UserError(`There is no folder ${path.dirname(file)}.`);
  }
  const isReplaceable = async () =>
    existing.isFile() && (existing.size === 0 || (await startsAsBackup(file)));
  if (existing && !(await isReplaceable())) {
    throw new UserError(
      `${file} exists and is no backup, so it is not replaced. Name another file.`,
    );
  }
}

async function* snapshotRecords(tx, createdAt) {
  const tables = await catalogue.listTables(tx);
  await catalogue.lockAgainstRewrites(tx, Object.keys(tables));
  const format = await storedFormat(tx);
  const sequences = await catalogue.readSequences(tx);
  yield {format, createdAt, tables, sequences};
  for (const [table, columns] of Object.entries(tables)) {
    for await (const rows of catalogue.readRows(tx, table, columns)) {
      if (rows) {
        yield {table, rows};
      }
    }
  }
}

export async function backUp({db, settings, now}, file) {
  await checkTarget(file);
  return db.asOwner(
    async tx => {
      // A job run with the wrong settings must not replace a good backup.
      if (await isEmpty(tx)) {
        throw new UserError(
          `${nameOfDatabase(settings)} has no accounts and no invoices, so there is nothing to back up.`,
        );
      }
      await writeRecords(file, snapshotRecords(tx, now()));
      return countContents(tx);
    },
    {readOnly: true},
  );
}

// The tables are rebuilt as they were when the backup was written, filled, and
// then migrated as in any upgrade. It is all one transaction.
export const restore = ({db, settings}, file) =>
  db.asOwner(async tx => {
    await takeLock(tx, 'migration');
    await blockNewData(tx);
    if (!(await isEmpty(tx))) {
      throw new UserError(
        `${nameOfDatabase(settings)} already has accounts or invoices. Restore into an empty database: name a new DATA_DIR or DATABASE_URL.`,
      );
    }
    const records = readRecords(file);
    const {format, tables, sequences} = (await records.next()).value;
    await refuseNewerFormat(tx, file, format);
    await catalogue.dropEverything(tx);
    await migrate(tx, format);
    await catalogue.refillTables(tx, Object.keys(tables), async () => {
      for await (const {table, rows} of records) {
        await catalogue.loadRows(tx, table, tables[table], rows);
      }
    });
    await catalogue.setSequences(tx, sequences);
    await migrate(tx);
    return countContents(tx);
  });
