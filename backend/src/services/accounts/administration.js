import {isDeepStrictEqual} from 'node:util';
import {
  accountSchema,
  fittedToRole,
} from '../../../../common/schemas/accounts.js';
import {takeLock} from '../../database/locks.js';
import {UserError, validated} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import {deleteChallengesOf} from '../../models/challenges.js';
import {deleteLinkOf} from '../../models/passwordLinks.js';
import {deleteSessionsOf} from '../../models/sessions.js';
import * as users from '../../models/users.js';
import {listedAccount} from './directory.js';
import {forgetFailures} from './lockout.js';
import {issueLink, mailLink} from './passwordLinks.js';
import {hashNewPassword} from './passwords.js';

const AUDITED_FIELDS = [
  'email',
  'name',
  'role',
  'repCode',
  'managedRepCodes',
  'areas',
];

const conflict = (code, message, details) =>
  new UserError(message, {status: 409, code, ...details});

// Changes take turns, so two admins cannot each remove the other. The actor is
// absent on the command line.
const administering = ({db, now}, actor, work) =>
  db.asOwner(async tx => {
    await takeLock(tx, 'accounts');
    const at = now();
    const audit = (action, user, details) =>
      recordAudit(tx, {action, actor, subject: user.email, details, at});
    return work(tx, {at, audit});
  });

async function existingAccount(tx, {id, email}) {
  const account = id
    ? await users.accountById(tx, id)
    : await users.accountByEmail(tx, email);
  if (!account) {
    throw new UserError(`There is no account ${id ?? email}.`, {
      status: 404,
      code: 'not_found',
    });
  }
  return account;
}

// Tries made before the address had an account are not held against it.
async function claimAddress(tx, email) {
  if (await users.accountByEmail(tx, email)) {
    throw conflict('email_in_use', `${email} already has an account.`, {
      field: 'email',
    });
  }
  await forgetFailures(tx, email);
}

const withInvitation = async (context, {user, link}) =>
  link ? {...user, invitation: await mailLink(context, user, link)} : user;

// Without a password, the account is invited: the answer has `invitation`.
export async function issueAccount(context, {password, ...input}, actor) {
  const fields = validated(accountSchema, input);
  const passwordHash =
    password === undefined ? null : await hashNewPassword(password, fields);
  const issued = await administering(
    context,
    actor,
    async (tx, {at, audit}) => {
      await claimAddress(tx, fields.email);
      const user = await users.insertUser(tx, fields, passwordHash);
      const {email, active, ...details} = fields;
      await audit('account_issued', {email}, details);
      const link =
        active && !passwordHash && (await issueLink(tx, context, {user}));
      return {user: await listedAccount(tx, user.id, at), link};
    },
  );
  return withInvitation(context, issued);
}

const differences = (before, after) =>
  AUDITED_FIELDS.filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  ).map(field => [field, {from: before[field], to: after[field]}]);

async function closeWaysIn(tx, before, after) {
  if (!after.active || after.email !== before.email) {
    await deleteChallengesOf(tx, after.id);
    await deleteLinkOf(tx, after.id);
  }
  // A disabled account's tokens are kept to be told so, and must not revive.
  if (after.active && !before.active) {
    await deleteSessionsOf(tx, after.id);
  }
}

export const changeAccount = (context, id, changes, actor) =>
  administering(context, actor, async (tx, {at, audit}) => {
    const {user: before} = await existingAccount(tx, {id});
    const merged = {...before, ...changes};
    const fields = validated(
      accountSchema,
      merged.role === before.role ? merged : fittedToRole(merged),
    );
    if (fields.email !== before.email) {
      await claimAddress(tx, fields.email);
    }
    const after = await users.updateUser(tx, id, fields);
    if (before.role === 'admin' && !(await users.hasWorkingAdmin(tx))) {
      throw conflict(
        'last_admin',
        'The last active administrator cannot be disabled or given another role.',
      );
    }
    await closeWaysIn(tx, before, after);
    const changed = differences(before, after);
    if (changed.length > 0) {
      await audit('account_changed', after, Object.fromEntries(changed));
    }
    if (after.active !== before.active) {
      await audit(after.active ? 'account_enabled' : 'account_disabled', after);
    }
    return listedAccount(tx, id, at);
  });

// `which` is {id} or {email}.
export const unlockAccount = (context, which, actor) =>
  administering(context, actor, async (tx, {at, audit}) => {
    const {user} = await existingAccount(tx, which);
    await forgetFailures(tx, user.email);
    await audit('account_unlocked', user);
    return listedAccount(tx, user.id, at);
  });

// A present password keeps working until the link is used.
export async function inviteAgain(context, which, actor) {
  const issued = await administering(
    context,
    actor,
    async (tx, {at, audit}) => {
      const account = await existingAccount(tx, which);
      const {id, email, active} = account.user;
      if (!active) {
        throw conflict('not_active', `${email} is disabled. Enable it first.`);
      }
      const link = await issueLink(tx, context, account);
      await audit('account_link_issued', account.user);
      return {user: await listedAccount(tx, id, at), link};
    },
  );
  return withInvitation(context, issued);
}
