// These run under the owner's policies. The runner's side is exportQueue.js.
const JOB = `id, owner_id as "ownerId", format, spec, recipients, note, status,
  error, delivered, created_at as "createdAt",
  (select name from export_files where job_id = export_jobs.id) as "fileName"`;

export const findJob = (tx, id) =>
  tx.one(`select ${JOB} from export_jobs where id = $1`, [id]);

const REQUEST = 'format, spec, recipients, note, idempotency_key';

const toParams = ({format, spec, recipients, note}, key) => [
  format,
  JSON.stringify(spec),
  recipients,
  note,
  key,
];

// The job of the same request under the same key.
export const findRepeatedJob = (tx, request, key) =>
  tx.one(
    `select ${JOB} from export_jobs where (${REQUEST}) = ($1, $2, $3, $4, $5)`,
    toParams(request, key),
  );

// Null when the key is taken.
export const insertJob = (tx, request, key, at) =>
  tx.one(
    `insert into export_jobs (${REQUEST}, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (owner_id, idempotency_key) do nothing
     returning ${JOB}`,
    [...toParams(request, key), at],
  );

// Null unless the job had failed.
export const restartJob = (tx, id) =>
  tx.one(
    `update export_jobs set status = 'pending', error = null, attempts = 0
     where id = $1 and status = 'failed'
     returning ${JOB}`,
    [id],
  );

export const insertFile = (tx, jobId, {scope, name, content, expiresAt}) =>
  tx.query(
    `insert into export_files (job_id, scope, name, content, expires_at)
     values ($1, $2, $3, decode($4, 'base64'), $5)`,
    [jobId, scope, name, content.toString('base64'), expiresAt],
  );

export async function findFile(tx, jobId, now) {
  const file = await tx.one(
    `select name, encode(content, 'base64') as content from export_files
     where job_id = $1 and expires_at > $2`,
    [jobId, now],
  );
  return file && {...file, content: Buffer.from(file.content, 'base64')};
}
