import {foldCode} from '../../../common/codes.js';
import {assignedRepCodes} from '../../../common/roles.js';

// The spec's User, which is all that an answer may hold of an account.
export const USER_COLUMNS = `
  users.id, users.email, users.name, users.role, users.rep_code as "repCode",
  users.areas, users.managed_rep_codes as "managedRepCodes", users.active,
  users.role <> 'rep' as "mfaRequired"`;

// An account is {user, passwordHash}. Its row stays locked until the
// transaction ends, so that nothing is decided on a state that has changed.
const accountBy = column => async (tx, value) => {
  const row = await tx.one(
    `select ${USER_COLUMNS}, password_hash as "passwordHash"
     from users where ${column} = $1 for no key update`,
    [value],
  );
  if (!row) {
    return null;
  }
  const {passwordHash, ...user} = row;
  return {user, passwordHash};
};

export const accountByEmail = accountBy('email');
export const accountById = accountBy('id');

const STORED_COLUMNS =
  'email, name, role, rep_code, managed_rep_codes, rep_keys, areas, active';

const storedValues = user => [
  user.email,
  user.name,
  user.role,
  user.repCode,
  user.managedRepCodes,
  assignedRepCodes(user).map(foldCode),
  user.areas,
  user.active,
];

export const insertUser = (tx, user, passwordHash) =>
  tx.one(
    `insert into users (${STORED_COLUMNS}, password_hash)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning ${USER_COLUMNS}`,
    [...storedValues(user), passwordHash],
  );

export const updateUser = (tx, id, user) =>
  tx.one(
    `update users set (${STORED_COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8)
     where id = $9 returning ${USER_COLUMNS}`,
    [...storedValues(user), id],
  );

export const storePasswordHash = (tx, id, passwordHash) =>
  tx.query('update users set password_hash = $2 where id = $1', [
    id,
    passwordHash,
  ]);

export const noteSignIn = (tx, id, at) =>
  tx.query('update users set last_sign_in_at = $2 where id = $1', [id, at]);

// An invited admin does not count: the invitation may never be accepted.
export const hasWorkingAdmin = async tx =>
  Boolean(
    await tx.one(`
      select 1 as found from users
      where role = 'admin' and active and password_hash is not null limit 1`),
  );

// Every user, or the one with the id, with what decides the account's state.
export const usersWithStanding = (tx, id = null) =>
  tx.rows(
    `select ${USER_COLUMNS}, last_sign_in_at as "lastSignInAt",
       password_hash is not null as "hasPassword",
       links.expires_at as "linkExpiresAt",
       failures.count as "failureCount", failures.failed_at as "failedAt"
     from users
       left join password_links links on links.user_id = users.id
       left join sign_in_failures failures on failures.email_hash =
         encode(sha256(convert_to(users.email, 'UTF8')), 'hex')
     where $1::uuid is null or users.id = $1`,
    [id],
  );

// Reps who have sales, yet no active account or no active manager.
export const uncoveredReps = tx =>
  tx.rows(`
    with assigned as (select role, unnest(rep_keys) as key from users where active)
    select * from (
      select code as "repCode", coalesce(name, code) as name,
        key in (select key from assigned where role = 'rep') as "hasAccount",
        key in (select key from assigned where role = 'manager') as "hasManager",
        (select max(day) from invoices where rep_id = reps.id) as "lastInvoiceDate"
      from reps where id <> 0
    ) covered
    where "lastInvoiceDate" is not null and not ("hasAccount" and "hasManager")
    order by "lastInvoiceDate" desc, name`);
