import {fileURLToPath} from 'node:url';
import Postgrator from 'postgrator';
import {UserError, isRefusedByDatabase} from '../errors.js';
import {takeLock} from './locks.js';

export const VERSION_TABLE = 'schema_version';

const MIGRATIONS = fileURLToPath(new URL('../../migrations/', import.meta.url));
const UNKNOWN_ROLE = '22023';

const migrator = tx =>
  new Postgrator({
    driver: 'pg',
    // The path is a glob pattern, and the folder's name may hold its signs.
    migrationPattern: `${MIGRATIONS.replace(/[*?[\]{}()!]/g, '\\$&')}*.sql`,
    schemaTable: VERSION_TABLE,
    currentSchema: 'public',
    newline: 'LF',
    execQuery: tx.query,
    execSqlScript: tx.exec,
  });

export const storedFormat = tx => migrator(tx).getDatabaseVersion();

export async function refuseNewerFormat(tx, subject, format) {
  const known = await migrator(tx).getMaxVersion();
  if (format > known) {
    throw new UserError(
      `${subject} was written by a newer release of Sales Reporting (format ${format}; this release reads up to ${known}). Upgrade Sales Reporting to open it.`,
    );
  }
}

function explainRefusal(error) {
  if (!isRefusedByDatabase(error)) {
    throw error;
  }
  throw new UserError(
    `The login in DATABASE_URL may not set up this database: ${error.message}.
It must own the database, and either have CREATEROLE (alter role LOGIN createrole) or, where another login created these roles, be granted them (grant sales_rep, sales_staff to LOGIN).`,
  );
}

// Runs inside one transaction, so a failed upgrade changes nothing.
export async function migrate(tx, format = 'max') {
  await takeLock(tx, 'migration');
  await tx.exec('set local search_path = public');
  const stored = await storedFormat(tx).catch(explainRefusal);
  await refuseNewerFormat(tx, 'This database', stored);
  await migrator(tx).migrate(String(format)).catch(explainRefusal);
}

// Roles belong to the whole cluster. A migration that loses the race with
// another database's to create them cannot see them, but the next one can.
export const migrateToLatest = db =>
  db.asOwner(migrate).catch(error => {
    if (error.code !== UNKNOWN_ROLE) {
      throw error;
    }
    return db.asOwner(migrate);
  });
