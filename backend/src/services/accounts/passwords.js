import bcrypt from 'bcrypt';
import Joi from 'joi';
import {newPassword} from '../../../../common/schemas/accounts.js';
import {MAX_PASSWORD_BYTES} from '../../../../common/signIn.js';
import {UserError, validated} from '../../errors.js';

const BCRYPT_COST = 11;
// Well formed, so that an unknown address takes as long as a known one.
const NOBODYS_HASH = bcrypt.genSaltSync(BCRYPT_COST) + '.'.repeat(31);

const SHORTEST_REPEATED_PART = 6;
const COUNTING = /123(4|45|456|4567|45678|456789|4567890)?!*$/;
const KEY_RUNS = [
  '0123456789'.repeat(4),
  '9876543210'.repeat(4),
  'abcdefghijklmnopqrstuvwxyz',
  '1234567890qwertyuiopasdfghjklzxcvbnm',
];

const fitsBcrypt = password =>
  Buffer.byteLength(password) <= MAX_PASSWORD_BYTES;

// Few listed passwords are long enough by themselves, so the ways in which
// people stretch one are refused too: repeating it, counting on after it,
// or running along the keys.
async function isCommon(password, email) {
  // Unpacking the list is slow enough to spare every command that has no use for it.
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  const listed = dictionary['passwords-common'];
  const folded = password.toLowerCase();
  const part = folded.match(/^(.+?)\1+$/s)?.[1] ?? folded;
  return (
    folded === email ||
    part.length < SHORTEST_REPEATED_PART ||
    [folded, part, folded.replace(COUNTING, '')].some(word =>
      listed.includes(word),
    ) ||
    KEY_RUNS.some(run => run.includes(folded))
  );
}

const refusal = message => new UserError(message, {field: 'password'});

export async function hashNewPassword(password, {role, email}) {
  validated(Joi.object({password: newPassword(role)}), {password});
  if (!fitsBcrypt(password)) {
    throw refusal(
      `The password is too long: at most ${MAX_PASSWORD_BYTES} bytes, and an accented letter takes two or more.`,
    );
  }
  if (await isCommon(password, email)) {
    throw refusal(
      'That password is too common or too easy to guess. Try a few unrelated words.',
    );
  }
  return bcrypt.hash(password, BCRYPT_COST);
}

export const isPasswordOf = async (passwordHash, password) =>
  (await bcrypt.compare(password, passwordHash ?? NOBODYS_HASH)) &&
  fitsBcrypt(password);
