import {addDays, addHours, addMinutes, subDays} from 'date-fns';
import {IDLE_HOURS} from '../../../../common/limits.js';
import {MESSAGES} from '../../../../common/messages.js';
import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import * as sessions from '../../models/sessions.js';
import {hashOf, newSecret} from './secrets.js';

const LIFETIME_DAYS = 30;

const refusal = (code, message) => new UserError(message, {status: 401, code});

export const accountDisabled = () =>
  refusal('account_disabled', MESSAGES.accountDisabled);

export async function startSession(tx, user, {passedCode, at}) {
  const token = newSecret();
  await sessions.deleteOldSessions(tx, user.id, subDays(at, LIFETIME_DAYS));
  await sessions.insertSession(tx, {
    tokenHash: hashOf(token),
    userId: user.id,
    passedCode,
    at,
  });
  return token;
}

// Never cached, so that a change of account applies from the next request.
export async function userOfToken({db, now}, token, {isBackground}) {
  const tokenHash = token && hashOf(token);
  const session = token && (await sessions.findSession(db, tokenHash));
  if (!session) {
    throw refusal('unauthorized', 'Sign in first.');
  }
  const {user, passedCode, startedAt, activeAt} = session;
  const at = now();
  if (!user.active) {
    throw accountDisabled();
  }
  if (
    at >= addHours(activeAt, IDLE_HOURS) ||
    at >= addDays(startedAt, LIFETIME_DAYS)
  ) {
    throw refusal('session_expired', 'Your sign-in expired. Sign in again.');
  }
  if (user.mfaRequired && !passedCode) {
    throw refusal('session_expired', 'Your role changed. Sign in again.');
  }
  // A write for every request would cost more than most reports do.
  if (!isBackground && at >= addMinutes(activeAt, 1)) {
    await sessions.noteActivity(db, tokenHash, at);
  }
  return user;
}

export const endSession = ({db, now}, user, token) =>
  db.asOwner(async tx => {
    await sessions.deleteSession(tx, hashOf(token));
    await recordAudit(tx, {
      action: 'signin_ended',
      actor: user,
      subject: user.email,
      at: now(),
    });
  });
