// A user has one link at most, so a new one voids the one before.
export const storeLink = (tx, {userId, secretHash, at, expiresAt}) =>
  tx.query(
    `insert into password_links (user_id, secret_hash, issued_at, expires_at)
     values ($1, $2, $3, $4)
     on conflict (user_id) do update
       set secret_hash = $2, issued_at = $3, expires_at = $4`,
    [userId, secretHash, at, expiresAt],
  );

export const findLink = (tx, secretHash, at) =>
  tx.one(
    `select user_id as "userId" from password_links
     where secret_hash = $1 and expires_at > $2`,
    [secretHash, at],
  );

export const hasLinkSince = async (tx, userId, since) =>
  Boolean(
    await tx.one(
      'select user_id from password_links where user_id = $1 and issued_at > $2',
      [userId, since],
    ),
  );

export const deleteLinkOf = (tx, userId) =>
  tx.query('delete from password_links where user_id = $1', [userId]);
