import {UserError, forbidden, isRefusedByDatabase} from '../errors.js';

function asUserError(error) {
  if (error instanceof UserError) {
    return error;
  }
  if (isRefusedByDatabase(error)) {
    return forbidden();
  }
  // The parser's own message would quote the body, which may hold a password.
  if (error.type === 'entity.parse.failed') {
    return new UserError('The request body is not valid JSON.');
  }
  if (error.type === 'entity.too.large') {
    return new UserError(`The request body is over ${error.limit} bytes.`, {
      status: 413,
      code: 'too_large',
    });
  }
  if (error.status >= 400 && error.status < 500) {
    return new UserError(error.message, {status: error.status});
  }
  return new UserError('Something went wrong on the server. Try again.', {
    status: 500,
    code: 'server_error',
  });
}

export function answerNotFound() {
  throw new UserError('There is no such address.', {
    status: 404,
    code: 'not_found',
  });
}

export function answerError(error, req, res, next) {
  if (res.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, details} = asUserError(error);
  if (status >= 500) {
    // Only the stack: a database error's other fields can quote stored values.
    const stack = (error.cause ?? error).stack;
    req.context.log.error({route: req.route?.path, stack}, 'request failed');
  }
  res.status(status).json({error: code, message, ...details});
}
