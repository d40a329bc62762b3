import * as schemas from '../../../common/schemas/accounts.js';
import {validated} from '../errors.js';
import * as passwords from '../services/accounts/passwordChanges.js';
import {requestLink} from '../services/accounts/passwordLinks.js';
import {endSession} from '../services/accounts/sessions.js';
import * as signIn from '../services/accounts/signIn.js';

const inputOf = (req, schema) => ({
  ...validated(schema, req.body),
  address: req.ip,
});

const answeredBy = (service, schema) => async (req, res) => {
  res.json((await service(req.context, inputOf(req, schema))) ?? {});
};

export const logIn = answeredBy(
  signIn.signInWithPassword,
  schemas.credentialsSchema,
);
export const enterCode = answeredBy(signIn.signInWithCode, schemas.codeSchema);
export const resendCode = answeredBy(
  signIn.resendCode,
  schemas.challengeSchema,
);
export const forgotPassword = answeredBy(requestLink, schemas.emailSchema);
export const checkLink = answeredBy(passwords.describeLink, schemas.linkSchema);
export const setPassword = answeredBy(
  passwords.setPasswordByLink,
  schemas.linkPasswordSchema,
);

export async function changePassword(req, res) {
  const {context, user, token} = req;
  const input = inputOf(req, schemas.passwordChangeSchema(user.role));
  await passwords.changePassword(context, {user, token}, input);
  res.json({});
}

export async function logOut(req, res) {
  await endSession(req.context, req.user, req.token);
  res.json({});
}
