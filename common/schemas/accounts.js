import Joi from 'joi';
import {AUDIT_TOPICS} from '../audit.js';
import {foldCode} from '../codes.js';
import {ROLES} from '../roles.js';
import {CODE_DIGITS, isLongEnough, minPasswordLength} from '../signIn.js';
import {code, email, ignoring, oneOf, recordId, text} from './fields.js';

const MAX_NAME_LENGTH = 100;
const MAX_ASSIGNED_CODES = 1000;
const MAX_SECRET_LENGTH = 1000;

const whenMissing = message => ({
  'any.required': message,
  'string.base': message,
  'string.empty': message,
});

const address = email.label('E-mail').messages({
  ...whenMissing('Enter the e-mail address.'),
  'string.email': 'Enter an e-mail address such as name@example.com.',
});

// Never trimmed, and no message may quote it.
const secret = Joi.string().max(MAX_SECRET_LENGTH).required();

const password = secret
  .label('Password')
  .messages(whenMissing('Enter the password.'));

export const newPassword = role =>
  password.custom((value, helpers) =>
    isLongEnough(value, role)
      ? value
      : helpers.message(
          `The password needs at least ${minPasswordLength(role)} characters.`,
        ),
  );

export const credentialsSchema = Joi.object({
  email: address.required(),
  password,
});

export const emailSchema = Joi.object({email: address.required()});

export const challengeSchema = Joi.object({challengeId: secret});

export const codeSchema = challengeSchema.keys({
  code: Joi.string()
    .trim()
    .pattern(new RegExp(`^\\d{${CODE_DIGITS}}$`))
    .required()
    .messages({'string.pattern.base': `The code has ${CODE_DIGITS} digits.`}),
});

export const linkSchema = Joi.object({secret});

export const linkPasswordSchema = linkSchema.keys({password});

export const passwordChangeSchema = role =>
  Joi.object({currentPassword: password, password: newPassword(role)});

const withoutRepeats = codes => [
  ...new Map(codes.map(each => [foldCode(each), each])).values(),
];

const codes = Joi.array()
  .items(code)
  .max(MAX_ASSIGNED_CODES)
  .custom(withoutRepeats);

const accountFields = {
  email: address,
  name: text
    .max(MAX_NAME_LENGTH)
    .pattern(/[\r\n]/, {invert: true})
    .label('Name')
    .messages({
      ...whenMissing('Enter the name.'),
      'string.pattern.invert.base': 'The name must be on one line.',
    }),
  role: oneOf(ROLES),
  repCode: code.allow(null, ''),
  managedRepCodes: codes,
  areas: codes,
  active: Joi.boolean().strict(),
  ...ignoring(
    'id',
    'mfaRequired',
    'state',
    'hasPassword',
    'lastSignInAt',
    'lockedUntil',
    'invitation',
    'invitationExpiresAt',
  ),
};

export const accountChangesSchema = Joi.object(accountFields);

export const accountSchema = accountChangesSchema.keys({
  email: accountFields.email.required(),
  name: accountFields.name.required(),
  role: accountFields.role.required(),
  repCode: Joi.when('role', {
    is: 'rep',
    then: code
      .required()
      .messages(whenMissing('A sales rep needs a rep code.')),
    otherwise: Joi.valid(null)
      .empty('')
      .default(null)
      .messages({'any.only': 'Only a sales rep has a rep code.'}),
  }),
  managedRepCodes: codes.default([]).when('role', {
    not: 'manager',
    then: Joi.array()
      .max(0)
      .messages({'array.max': 'Only a sales manager has managed reps.'}),
  }),
  areas: codes.default([]),
  active: accountFields.active.default(true),
});

// Drops the assignments that the account's role has no use for.
export const fittedToRole = account => ({
  ...account,
  repCode: account.role === 'rep' ? account.repCode : null,
  managedRepCodes: account.role === 'manager' ? account.managedRepCodes : [],
});

export const accountIdSchema = Joi.object({
  id: recordId.messages({
    'string.pattern.base': 'id must be the id of an account',
  }),
});

export const auditQuerySchema = Joi.object({
  topic: oneOf(AUDIT_TOPICS).empty(''),
  q: code.allow(''),
  cursor: Joi.number().integer().min(1).empty(''),
});
