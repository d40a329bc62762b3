import pg from 'pg';
import {can} from '../../../common/roles.js';
import {openEmbeddedDriver} from './embedded/index.js';
import {migrateToLatest} from './migrate.js';
import {openServerDriver} from './server.js';

// Every statement of a read sees the same moment: before an import, or after it.
const beginning = ({readOnly}) =>
  `begin ${readOnly ? 'isolation level repeatable read read only' : ''};
   set local jit = off;`;

const roleOf = user => (can(user, 'viewCost') ? 'sales_staff' : 'sales_rep');

const restrictionTo = user =>
  `set local role ${roleOf(user)};
   set local app.user_id = ${pg.escapeLiteral(user.id)};`;

async function transact(driver, opening, user, work) {
  const {release, ...connection} = await driver.connect(user && roleOf(user));
  const {query, exec} = connection;
  const rows = async (sql, params) => (await query(sql, params)).rows;
  const one = async (sql, params) => (await rows(sql, params))[0] ?? null;
  let isBroken = false;
  try {
    await exec(opening);
    const result = await work({...connection, user, rows, one});
    await exec('commit');
    return result;
  } catch (error) {
    await exec('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    release(isBroken);
  }
}

// Work gets a transaction, and must not open another inside it: the embedded
// database has one connection, and would wait for itself.
export async function openDatabase({databaseUrl, dataDir}, options = {}) {
  const driver = databaseUrl
    ? await openServerDriver(databaseUrl)
    : await openEmbeddedDriver(dataDir, options);
  const db = {
    // Under the policies, as a request must be.
    asUser: (user, work, {readOnly = true} = {}) =>
      transact(driver, beginning({readOnly}) + restrictionTo(user), user, work),
    // Past the policies: for accounts, imports and commands only.
    asOwner: (work, {readOnly = false} = {}) =>
      transact(driver, beginning({readOnly}), null, work),
    // One statement past the policies, without a transaction's round trips.
    async ownerRows(sql, params) {
      const connection = await driver.connect('owner');
      try {
        return (await connection.query(sql, params)).rows;
      } finally {
        connection.release();
      }
    },
    close: () => driver.close(),
  };
  try {
    await migrateToLatest(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
