import {USER_COLUMNS} from './users.js';

export const insertSession = (tx, {tokenHash, userId, passedCode, at}) =>
  tx.query(
    `insert into sessions (token_hash, user_id, passed_code, started_at, active_at)
     values ($1, $2, $3, $4, $4)`,
    [tokenHash, userId, passedCode, at],
  );

// Every request runs this, so it is one statement outside a transaction.
export async function findSession(db, tokenHash) {
  const [row] = await db.ownerRows(
    `select ${USER_COLUMNS}, passed_code as "passedCode",
       started_at as "startedAt", active_at as "activeAt"
     from sessions join users on users.id = user_id where token_hash = $1`,
    [tokenHash],
  );
  if (!row) {
    return null;
  }
  const {passedCode, startedAt, activeAt, ...user} = row;
  return {user, passedCode, startedAt, activeAt};
}

export const noteActivity = (db, tokenHash, at) =>
  db.ownerRows('update sessions set active_at = $2 where token_hash = $1', [
    tokenHash,
    at,
  ]);

export const deleteSession = (tx, tokenHash) =>
  tx.query('delete from sessions where token_hash = $1', [tokenHash]);

export const deleteSessionsOf = (tx, userId, {exceptHash = ''} = {}) =>
  tx.query('delete from sessions where user_id = $1 and token_hash <> $2', [
    userId,
    exceptHash,
  ]);

export const deleteOldSessions = (tx, userId, startedBefore) =>
  tx.query('delete from sessions where user_id = $1 and started_at < $2', [
    userId,
    startedBefore,
  ]);
