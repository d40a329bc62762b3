import {fileURLToPath} from 'node:url';
import Postgrator from 'postgrator';
import {UserError} from '../errors.js';
import {takeLock} from './locks.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations/', import.meta.url));

// Runs inside one transaction, so a failed upgrade changes nothing.
export async function migrate(tx) {
  await takeLock(tx, 'migration');
  const postgrator = new Postgrator({
    driver: 'pg',
    // The path is a glob pattern, and the folder's name may hold its signs.
    migrationPattern: `${MIGRATIONS.replace(/[*?[\]{}()!]/g, '\\$&')}*.sql`,
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: tx.query,
    execSqlScript: tx.exec,
  });
  await postgrator.getMigrations();
  const known = await postgrator.getMaxVersion();
  const stored = await postgrator.getDatabaseVersion();
  if (stored > known) {
    throw new UserError(
      `This database was written by a newer release of Sales Reporting (format ${stored}; this release reads up to ${known}). Upgrade Sales Reporting to open it.`,
    );
  }
  await postgrator.migrate();
}
