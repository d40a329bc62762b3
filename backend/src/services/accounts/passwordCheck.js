import {unlessLocked} from './lockout.js';
import {isPasswordOf} from './passwords.js';

// Runs `onRight(tx, {user, at})` if the password is the address's. Otherwise it
// counts a failure and throws `refusal`. No transaction is open while hashing.
export async function withRightPassword(
  context,
  {email, password, address, refusal},
  onRight,
) {
  const passwordHash = await unlessLocked(
    context,
    email,
    (tx, {account}) => account?.passwordHash,
  );
  const isRight = await isPasswordOf(passwordHash, password);
  return unlessLocked(context, email, (tx, {account, at, fail}) =>
    isRight && account?.passwordHash === passwordHash
      ? onRight(tx, {user: account.user, at})
      : fail(refusal, {reason: 'Wrong password', address}),
  );
}
