import {accountSchema} from '../../../common/schemas/accounts.js';
import {validated} from '../../src/errors.js';
import {insertUser} from '../../src/models/users.js';
import {startSession} from '../../src/services/accounts/sessions.js';

// Stands for a password that nobody knows, and spares the test bcrypt's time.
const UNKNOWN_PASSWORD_HASH = 'unknown';

let count = 0;

// A new account, already signed in.
export async function signedIn(company, {role, ...given}) {
  count += 1;
  const fields = validated(accountSchema, {
    role,
    email: `${role}.${count}@example.com`,
    name: `Sample ${role} ${count}`,
    ...given,
  });
  const {db, now} = company.context;
  return db.asOwner(async tx => {
    const user = await insertUser(tx, fields, UNKNOWN_PASSWORD_HASH);
    const token = await startSession(tx, user, {
      passedCode: user.mfaRequired,
      at: now(),
    });
    return {user, token, http: company.http(token)};
  });
}
