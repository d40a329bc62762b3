import Joi from 'joi';
import {EXPORT_FORMATS} from '../exportFormats.js';
import {email, ignoring, oneOf, text} from './fields.js';
import {compareQuery, linesQuery, reportQuery} from './reports.js';
import {teamQuery} from './team.js';

export const MAX_RECIPIENTS = 10;
const MAX_NOTE_LENGTH = 2000;

// An export is always whole, so a screen's paging does not apply to it.
const SPECS = {
  report: reportQuery.keys(ignoring('limit')),
  compare: compareQuery,
  lines: linesQuery.keys(ignoring('cursor')),
  team: teamQuery,
};

const kind = oneOf(SPECS).required();

const spec = Joi.alternatives().conditional('.kind', {
  switch: Object.entries(SPECS).map(([name, query]) => ({
    is: name,
    then: query.keys({kind}),
  })),
  otherwise: Joi.object({kind}).unknown(),
});

// Checked as a whole, so that a form shows any error beside its one field.
function distinctAddresses(given, helpers) {
  const distinct = new Set();
  for (const address of given) {
    const {value, error} = email.validate(address);
    if (error) {
      return helpers.message('{{#address}} is not a valid e-mail address.', {
        address,
      });
    }
    if (distinct.add(value).size > MAX_RECIPIENTS) {
      return helpers.message(
        `An e-mail can have up to ${MAX_RECIPIENTS} recipients.`,
      );
    }
  }
  return [...distinct];
}

const recipients = Joi.array().items(Joi.string()).custom(distinctAddresses);

const note = text
  .allow('')
  .max(MAX_NOTE_LENGTH)
  .messages({'string.max': 'A note can have up to {{#limit}} characters.'})
  .empty(null)
  .default('');

export const exportRequest = Joi.object({
  format: oneOf(EXPORT_FORMATS).required(),
  spec: spec.required(),
  recipients: recipients.empty(null).default([]),
  note,
  ...ignoring(
    'id',
    'ownerId',
    'status',
    'error',
    'delivered',
    'createdAt',
    'fileName',
  ),
});

export const idempotencyKey = Joi.object({
  key: text.max(200).empty('').default(null).label('Idempotency-Key'),
});

// The form's addresses are typed on one line.
const AddressLine = Joi.extend({
  type: 'recipients',
  base: recipients,
  coerce: {
    from: 'string',
    method: line => ({value: line.split(/[\s,;]+/).filter(Boolean)}),
  },
});

export const mailForm = Joi.object({
  recipients: AddressLine.recipients()
    .min(1)
    .messages({'array.min': 'Enter at least one e-mail address.'}),
  note,
});
