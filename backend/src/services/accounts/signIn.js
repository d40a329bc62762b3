import {
  addMinutes,
  addSeconds,
  differenceInSeconds,
  subMinutes,
} from 'date-fns';
import {MESSAGES} from '../../../../common/messages.js';
import {
  CODE_MINUTES,
  RESEND_SECONDS,
  isLongEnough,
} from '../../../../common/signIn.js';
import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import * as challenges from '../../models/challenges.js';
import {noteSignIn} from '../../models/users.js';
import {forgetFailures, unlessLocked} from './lockout.js';
import {deliverCode} from './mails.js';
import {withRightPassword} from './passwordCheck.js';
import {hashOf, newCode, newSecret} from './secrets.js';
import {accountDisabled, startSession} from './sessions.js';

// How long after the password new codes can still be asked for.
const CHALLENGE_MINUTES = 30;

const wrong = (code, message) => new UserError(message, {status: 401, code});
const expired = code =>
  new UserError(MESSAGES.codeExpired, {status: 410, code});

// Six digits alone could be found from their hash. The id is never stored.
const hashOfCode = (challengeId, code) => hashOf(`${challengeId} ${code}`);

async function finishSignIn(tx, user, {passedCode, address, at}) {
  await forgetFailures(tx, user.email);
  await noteSignIn(tx, user.id, at);
  await recordAudit(tx, {
    action: 'signin_finished',
    actor: user,
    subject: user.email,
    details: {address},
    at,
  });
  return {token: await startSession(tx, user, {passedCode, at}), user};
}

async function startChallenge(tx, user, {code, at}) {
  const challengeId = newSecret();
  const lapsed = subMinutes(at, CHALLENGE_MINUTES).toISOString();
  await challenges.deleteChallengesOf(tx, user.id, lapsed);
  await challenges.insertChallenge(tx, {
    idHash: hashOf(challengeId),
    userId: user.id,
    codeHash: hashOfCode(challengeId, code),
    at,
  });
  return {mfaRequired: true, challengeId};
}

export async function signInWithPassword(context, {email, password, address}) {
  const code = newCode();
  const refusal = wrong('wrong_credentials', MESSAGES.wrongCredentials);
  const answer = await withRightPassword(
    context,
    {email, password, address, refusal},
    (tx, {user, at}) => {
      if (!user.active) {
        throw accountDisabled();
      }
      // A rep who was staff may have a password too short to stand alone.
      return user.mfaRequired || !isLongEnough(password, user.role)
        ? startChallenge(tx, user, {code, at})
        : finishSignIn(tx, user, {passedCode: false, address, at});
    },
  );
  if (answer.mfaRequired) {
    await deliverCode(context, {email, code});
  }
  return answer;
}

async function withChallenge(context, challengeId, judge) {
  const idHash = hashOf(challengeId);
  async function find(tx) {
    const oldest = subMinutes(context.now(), CHALLENGE_MINUTES);
    const challenge = await challenges.findChallenge(tx, idHash, oldest);
    if (!challenge) {
      throw expired('challenge_expired');
    }
    return {...challenge, idHash};
  }
  const {email} = await context.db.asOwner(find);
  // Found again, as another request may have used it before this one's turn.
  return unlessLocked(context, email, async (tx, turn) =>
    judge(tx, {...turn, challenge: await find(tx)}),
  );
}

export const signInWithCode = (context, {challengeId, code, address}) =>
  withChallenge(context, challengeId, async (tx, turn) => {
    const {challenge, account, at, fail} = turn;
    if (at >= addMinutes(challenge.sentAt, CODE_MINUTES)) {
      throw expired('code_expired');
    }
    if (hashOfCode(challengeId, code) !== challenge.codeHash) {
      const reason = 'Wrong code';
      return fail(wrong('wrong_code', reason), {reason, address});
    }
    await challenges.deleteChallenge(tx, challenge.idHash);
    return finishSignIn(tx, account.user, {passedCode: true, address, at});
  });

function refuseEarlyResend(sentAt, at) {
  const wait = differenceInSeconds(addSeconds(sentAt, RESEND_SECONDS), at, {
    roundingMethod: 'ceil',
  });
  if (wait > 0) {
    throw new UserError(`A new code can be sent in ${wait} s.`, {
      status: 429,
      code: 'too_soon',
    });
  }
}

export async function resendCode(context, {challengeId}) {
  const code = newCode();
  const email = await withChallenge(context, challengeId, async (tx, turn) => {
    const {challenge, at} = turn;
    refuseEarlyResend(challenge.sentAt, at);
    await challenges.replaceCode(tx, {
      idHash: challenge.idHash,
      codeHash: hashOfCode(challengeId, code),
      at,
    });
    return challenge.email;
  });
  await deliverCode(context, {email, code});
  return {mfaRequired: true, challengeId};
}
