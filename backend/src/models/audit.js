const PAGE_ENTRIES = 100;

// `action` is a key of common/audit.js, and `details` never holds a secret.
// Under a restricted role the actor can only be the transaction's own user.
export const recordAudit = (
  tx,
  {action, subject = null, details = {}, at, actor = tx.user},
) =>
  tx.query(
    `insert into audit_log (at, actor_id, action, subject, details)
     values ($1, $2, $3, $4, $5)`,
    [at, actor?.id ?? null, action, subject, JSON.stringify(details)],
  );

// Newest first. `q` is looked for in the subject and in the actor's name and address.
export async function listAudit(tx, {topic = null, q = '', cursor = null}) {
  const rows = await tx.rows(
    `select audit_log.id, at, action, subject, details,
       case when actor_id is not null then
         json_build_object('id', actor_id, 'name', name, 'email', email)
       end as actor
     from audit_log left join users on users.id = actor_id
     where ($1::bigint is null or audit_log.id < $1)
       and ($2::text is null or starts_with(action, $2 || '_'))
       and ($3 = '' or strpos(lower(subject), lower($3)) > 0 or actor_id in (
         select id from users
         where strpos(lower(name || ' ' || email), lower($3)) > 0))
     order by audit_log.id desc limit ${PAGE_ENTRIES + 1}`,
    [cursor, topic, q],
  );
  const entries = rows.slice(0, PAGE_ENTRIES);
  const nextCursor = rows.length > PAGE_ENTRIES ? entries.at(-1).id : null;
  return {entries, nextCursor};
}
