import {compareLabels} from '../../../../common/sorting.js';
import {usersWithStanding} from '../../models/users.js';
import {lockEnd} from './lockout.js';

function stateOf({active, hasPassword}, lockedUntil) {
  if (!active) {
    return 'disabled';
  }
  if (lockedUntil) {
    return 'locked';
  }
  return hasPassword ? 'active' : 'invited';
}

function asListed(row, at) {
  const {hasPassword, linkExpiresAt, failureCount, failedAt, ...user} = row;
  const lockedUntil = lockEnd({failureCount, failedAt}, at);
  const isInvitationOpen = !hasPassword && new Date(linkExpiresAt) > at;
  return {
    ...user,
    state: stateOf(row, lockedUntil),
    hasPassword,
    lockedUntil,
    invitationExpiresAt: isInvitationOpen ? linkExpiresAt : null,
  };
}

// Accounts as an administrator sees them: the spec's User, and its state.
export const listAccounts = async (tx, at) =>
  (await usersWithStanding(tx))
    .map(row => asListed(row, at))
    .sort((a, b) => compareLabels(a.name, b.name));

export async function listedAccount(tx, id, at) {
  const [row] = await usersWithStanding(tx, id);
  return asListed(row, at);
}
