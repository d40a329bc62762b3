export const insertChallenge = (tx, {idHash, userId, codeHash, at}) =>
  tx.query(
    `insert into challenges (id_hash, user_id, code_hash, started_at, sent_at)
     values ($1, $2, $3, $4, $4)`,
    [idHash, userId, codeHash, at],
  );

export const findChallenge = (tx, idHash, startedAfter) =>
  tx.one(
    `select email, code_hash as "codeHash", sent_at as "sentAt"
     from challenges join users on users.id = user_id
     where id_hash = $1 and started_at > $2`,
    [idHash, startedAfter],
  );

export const replaceCode = (tx, {idHash, codeHash, at}) =>
  tx.query(
    'update challenges set code_hash = $2, sent_at = $3 where id_hash = $1',
    [idHash, codeHash, at],
  );

export const deleteChallenge = (tx, idHash) =>
  tx.query('delete from challenges where id_hash = $1', [idHash]);

export const deleteChallengesOf = (tx, userId, startedBefore = 'infinity') =>
  tx.query(
    'delete from challenges where user_id = $1 and started_at < $2::text::timestamptz',
    [userId, startedBefore],
  );
