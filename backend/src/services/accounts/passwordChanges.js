import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import {deleteChallengesOf} from '../../models/challenges.js';
import {deleteLinkOf} from '../../models/passwordLinks.js';
import {deleteSessionsOf} from '../../models/sessions.js';
import {storePasswordHash} from '../../models/users.js';
import {withRightPassword} from './passwordCheck.js';
import {accountOfLink} from './passwordLinks.js';
import {hashNewPassword} from './passwords.js';
import {hashOf} from './secrets.js';

// Whatever the old password or an earlier link opened is closed with it.
async function replacePassword(tx, user, {passwordHash, keptToken, ...entry}) {
  await storePasswordHash(tx, user.id, passwordHash);
  await deleteSessionsOf(tx, user.id, {
    exceptHash: keptToken && hashOf(keptToken),
  });
  await deleteChallengesOf(tx, user.id);
  await deleteLinkOf(tx, user.id);
  await recordAudit(tx, {...entry, actor: user, subject: user.email});
}

export async function describeLink({db, now}, {secret}) {
  const {user, passwordHash} = await db.asOwner(tx =>
    accountOfLink(tx, secret, now()),
  );
  const {email, name, role} = user;
  return {email, name, role, isInvitation: !passwordHash};
}

// It signs nobody in, so staff still meet the code.
export async function setPasswordByLink(context, {secret, password, address}) {
  const owner = await describeLink(context, {secret});
  const passwordHash = await hashNewPassword(password, owner);
  await context.db.asOwner(async tx => {
    const at = context.now();
    const {user} = await accountOfLink(tx, secret, at);
    await replacePassword(tx, user, {
      passwordHash,
      action: 'account_password_set',
      details: {address},
      at,
    });
  });
}

// A wrong current password counts towards the lock, but is no 401: the
// sign-in that asked is still good.
export async function changePassword(context, {user, token}, input) {
  const {currentPassword, password, address} = input;
  const passwordHash = await hashNewPassword(password, user);
  const refusal = new UserError('That is not your current password.', {
    field: 'currentPassword',
  });
  await withRightPassword(
    context,
    {email: user.email, password: currentPassword, address, refusal},
    (tx, {at}) =>
      replacePassword(tx, user, {
        passwordHash,
        keptToken: token,
        action: 'account_password_changed',
        details: {address},
        at,
      }),
  );
}
