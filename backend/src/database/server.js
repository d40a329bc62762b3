import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import pg from 'pg';
import {from as copyFrom, to as copyTo} from 'pg-copy-streams';
import {UserError, unavailable} from '../errors.js';
import {VALUE_PARSERS} from './valueParsers.js';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10000;
const OLDEST_MAJOR = 15;
const SERVER_GOING_AWAY = /^(57P0[123]|08...)$/;

// A name with several addresses fails with one error for each.
const unreachable = error =>
  Object.assign(unavailable('The database cannot be reached.'), {
    cause: error.errors?.[0] ?? error,
  });

// Planning a request's statement takes longer than running it, so its plan is
// kept on the connection. A plan with policies is good for one role only.
const statementNames = new Map();

function statementName(role, sql) {
  const key = role + sql;
  if (!statementNames.has(key)) {
    statementNames.set(key, `statement_${statementNames.size}`);
  }
  return statementNames.get(key);
}

function connectionOver(client, lost, plansFor) {
  const explained = work =>
    work.catch(error => {
      const isLost = lost.has(client) || SERVER_GOING_AWAY.test(error.code);
      throw isLost ? unreachable(error) : error;
    });
  return {
    query(sql, values) {
      const name = plansFor && statementName(plansFor, sql);
      return explained(client.query({name, text: sql, values}));
    },
    exec: sql => explained(client.query(sql)),
    copyIn: (target, chunks) =>
      explained(
        pipeline(chunks, client.query(copyFrom(`copy ${target} from stdin`))),
      ),
    copyOut: sql =>
      explained(text(client.query(copyTo(`copy (${sql}) to stdout`)))),
    release: isBroken => client.release(isBroken),
  };
}

async function checkServer({query, release}) {
  const {rows} = await query(
    `select current_setting('server_version_num')::int / 10000 as major,
       current_setting('DateStyle') like 'ISO%' as "hasIsoDates"`,
  ).finally(() => release());
  const [{major, hasIsoDates}] = rows;
  if (major < OLDEST_MAJOR) {
    throw new UserError(
      `DATABASE_URL names a PostgreSQL ${major} server. Sales Reporting needs version ${OLDEST_MAJOR} or later.`,
    );
  }
  if (!hasIsoDates) {
    throw new UserError(
      'The database must write dates as YYYY-MM-DD. Run: alter role current_user set datestyle = iso',
    );
  }
}

export async function openServerDriver(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    fallback_application_name: 'sales-reporting',
    types: {
      getTypeParser: oid => VALUE_PARSERS[oid] ?? pg.types.getTypeParser(oid),
    },
  });
  // A lost connection fails its own query and leaves the pool. Unheard, its
  // error event would end the process.
  const lost = new WeakSet();
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => lost.add(client)));

  async function connect(plansFor) {
    const client = await pool.connect().catch(error => {
      throw unreachable(error);
    });
    return connectionOver(client, lost, plansFor);
  }
  try {
    await checkServer(await connect());
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {connect, close: () => pool.end()};
}
