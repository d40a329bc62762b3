// Holds a named lock, across all processes, until the transaction ends.
export const takeLock = (tx, name) =>
  tx.query('select pg_advisory_xact_lock(hashtext($1))', [name]);
