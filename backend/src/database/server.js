import {pipeline} from 'node:stream/promises';
import pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {unavailable} from '../errors.js';
import {VALUE_PARSERS} from './valueParsers.js';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10000;

export function openServerDriver(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: {
      getTypeParser: oid => VALUE_PARSERS[oid] ?? pg.types.getTypeParser(oid),
    },
  });
  // A lost connection fails its own query and leaves the pool. Unheard, its
  // error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return {
    async connect() {
      const client = await pool.connect().catch(cause => {
        throw Object.assign(unavailable('The database cannot be reached.'), {
          cause,
        });
      });
      return {
        query: (sql, params) => client.query(sql, params),
        exec: sql => client.query(sql),
        copyIn: (target, chunks) =>
          pipeline(chunks, client.query(copyFrom(`copy ${target} from stdin`))),
        release: isBroken => client.release(isBroken),
      };
    },
    close: () => pool.end(),
  };
}
