import {needsCode} from './roles.js';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 5;
export const RESEND_SECONDS = 30;

// bcrypt reads no further than this.
export const MAX_PASSWORD_BYTES = 72;

// A rep's password is the only factor, so it must be the longer one.
export const minPasswordLength = role => (needsCode(role) ? 12 : 15);

export const isLongEnough = (password, role) =>
  [...password].length >= minPasswordLength(role);
