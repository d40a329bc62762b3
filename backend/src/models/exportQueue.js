// The runner's bookkeeping, past the policies. Every write names its claim, so
// a process that has lost a job to another can no longer change it.

// The oldest pending job that nobody holds, of an owner with a turn to spare.
export async function claimNextJob(db, {now, until, jobsPerOwner}) {
  const [job] = await db.ownerRows(
    `with next as (
       select id from export_jobs job
       where status = 'pending'
         and (claim is null or claimed_until <= $1)
         and $3 > (
           select count(*) from export_jobs
           where status = 'pending' and owner_id = job.owner_id
             and claim is not null and claimed_until > $1)
       order by created_at limit 1
       for update skip locked
     )
     update export_jobs job
     set claim = gen_random_uuid(), claimed_until = $2, attempts = attempts + 1
     from next, users
     where job.id = next.id and users.id = job.owner_id
     returning job.id, job.claim, job.format, job.spec, job.recipients,
       job.note, job.delivered, job.attempts, job.is_mailing as "wasMailing",
       scope_of(users.role, users.rep_keys, users.active) as scope,
       json_build_object('id', users.id, 'name', users.name,
         'email', users.email, 'role', users.role, 'repCode', users.rep_code,
         'managedRepCodes', users.managed_rep_codes) as owner`,
    [now, until, jobsPerOwner],
  );
  return job ?? null;
}

// False when the claim has been lost.
async function updateClaimed(db, {id, claim}, assignments, params = []) {
  const rows = await db.ownerRows(
    `update export_jobs set ${assignments}
     where id = $1 and claim = $2 returning id`,
    [id, claim, ...params],
  );
  return rows.length > 0;
}

export const renewClaim = (db, job, until) =>
  updateClaimed(db, job, 'claimed_until = $3', [until]);

export const releaseClaim = (db, job) =>
  updateClaimed(db, job, 'claim = null, attempts = attempts - 1');

export const markMailing = (db, job) =>
  updateClaimed(db, job, 'is_mailing = true');

export const finishJob = (db, job, {error = null, accepted = []}) =>
  updateClaimed(
    db,
    job,
    `status = $3, error = $4, delivered = delivered || $5::text[],
     claim = null, is_mailing = false`,
    [error ? 'failed' : 'sent', error, accepted],
  );

export const removeFileOf = (db, {id, claim}) =>
  db.ownerRows(
    `delete from export_files where job_id =
       (select id from export_jobs where id = $1 and claim = $2)`,
    [id, claim],
  );

export const removeExpiredFiles = (db, now) =>
  db.ownerRows('delete from export_files where expires_at <= $1', [now]);
