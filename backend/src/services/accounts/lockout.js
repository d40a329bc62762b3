import {addMinutes, differenceInMinutes, subDays} from 'date-fns';
import {takeLock} from '../../database/locks.js';
import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import * as failures from '../../models/signInFailures.js';
import {accountByEmail} from '../../models/users.js';
import {hashOf} from './secrets.js';

const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;
const REMEMBERED_DAYS = 90;

// Null when the failures make no lock at that moment.
export function lockEnd({failureCount, failedAt}, at) {
  const end =
    failureCount >= MAX_FAILURES && addMinutes(failedAt, LOCK_MINUTES);
  return end && end > at ? end : null;
}

function accountLocked(end, at) {
  const minutes = differenceInMinutes(end, at, {roundingMethod: 'ceil'});
  return new UserError(
    `Account locked after ${MAX_FAILURES} failed tries. Try again in ${minutes} min, or ask an administrator to unlock it.`,
    {status: 423, code: 'account_locked'},
  );
}

export const forgetFailures = (tx, email) =>
  failures.deleteFailures(tx, hashOf(email));

async function countFailure(tx, {email, account, count, details, at}) {
  await failures.storeFailures(tx, {emailHash: hashOf(email), count, at});
  await failures.deleteOldFailures(tx, subDays(at, REMEMBERED_DAYS));
  // An unknown address stays out of the log: it may be a mistyped password.
  if (account) {
    const entry = {subject: email, details, at};
    await recordAudit(tx, {action: 'signin_failed', ...entry});
    if (count === MAX_FAILURES) {
      await recordAudit(tx, {action: 'signin_locked', ...entry});
    }
  }
}

// Runs `judge(tx, {account, at, fail})` unless the address is locked. One
// address's tries take turns here, so however many guesses run at once, only
// five get a verdict. `return fail(error, details)` counts one, and throws.
export async function unlessLocked({db, now}, email, judge) {
  let failure;
  const result = await db.asOwner(async tx => {
    await takeLock(tx, `sign-in ${email}`);
    const at = now();
    const account = await accountByEmail(tx, email);
    const before = (await failures.findFailures(tx, hashOf(email))) ?? {
      failureCount: 0,
    };
    const end = lockEnd(before, at);
    if (end) {
      throw accountLocked(end, at);
    }
    // Thrown only after the commit, which would otherwise lose the count.
    const fail = (error, details) => {
      failure = error;
      const count = (before.failureCount % MAX_FAILURES) + 1;
      return countFailure(tx, {email, account, count, details, at});
    };
    return judge(tx, {account, at, fail});
  });
  if (failure) {
    throw failure;
  }
  return result;
}
