import {createHash, randomBytes, randomInt} from 'node:crypto';
import {CODE_DIGITS} from '../../../../common/signIn.js';

export const newSecret = () => randomBytes(32).toString('base64url');

export const newCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

// A fast hash is enough for 256 random bits. Passwords go through bcrypt.
export const hashOf = text => createHash('sha256').update(text).digest('hex');
