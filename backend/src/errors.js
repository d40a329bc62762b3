import {MESSAGES} from '../../common/messages.js';
import {VALIDATION_OPTIONS} from '../../common/schemas/fields.js';

// A failure whose message is meant for the user, over HTTP or on a terminal.
export class UserError extends Error {
  constructor(
    message,
    {status = 400, code = 'invalid_input', ...details} = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const forbidden = () =>
  new UserError(MESSAGES.forbidden, {status: 403, code: 'forbidden'});

// The database refused for a missing privilege, or by a policy.
export const isRefusedByDatabase = error => error.code === '42501';

export const unavailable = message =>
  new UserError(message, {status: 503, code: 'unavailable'});

// Gives the input as the schema converts it, or throws a 400 naming the field.
export function validated(schema, input) {
  const {value, error} = schema.validate(input ?? {}, VALIDATION_OPTIONS);
  if (error) {
    const [{message, path}] = error.details;
    throw new UserError(message, {field: path.join('.') || undefined});
  }
  return value;
}
