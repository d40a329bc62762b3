import {UserError} from '../errors.js';

export async function userOfToken() {
  throw new UserError('Sign in first.', {status: 401, code: 'unauthorized'});
}
