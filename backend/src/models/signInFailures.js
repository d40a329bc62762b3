export const findFailures = (tx, emailHash) =>
  tx.one(
    `select count as "failureCount", failed_at as "failedAt"
     from sign_in_failures where email_hash = $1`,
    [emailHash],
  );

export const storeFailures = (tx, {emailHash, count, at}) =>
  tx.query(
    `insert into sign_in_failures (email_hash, count, failed_at)
     values ($1, $2, $3)
     on conflict (email_hash) do update set count = $2, failed_at = $3`,
    [emailHash, count, at],
  );

export const deleteFailures = (tx, emailHash) =>
  tx.query('delete from sign_in_failures where email_hash = $1', [emailHash]);

// Rows that another sign-in holds are left for the next time.
export const deleteOldFailures = (tx, failedBefore) =>
  tx.query(
    `delete from sign_in_failures where email_hash in (
       select email_hash from sign_in_failures
       where failed_at < $1 for update skip locked)`,
    [failedBefore],
  );
