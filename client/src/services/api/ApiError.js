import {MESSAGES} from '../../../../common/messages.js';
import {STRINGS} from '../../constants/strings/shared';

// A proxy answers these when the server behind it is down.
const GATEWAY_TIMEOUT = 504;
const GATEWAY_STATUSES = [502, 503, GATEWAY_TIMEOUT];

function kindOf(status, code) {
  if (!status || (GATEWAY_STATUSES.includes(status) && !code)) {
    return 'unreachable';
  }
  if (status >= 500) {
    return 'server';
  }
  return {401: 'unauthorized', 403: 'forbidden'}[status] ?? 'refused';
}

const FALLBACK_MESSAGES = {
  unreachable: STRINGS.unreachable,
  forbidden: MESSAGES.forbidden,
};

// `kind` is unreachable (timeouts too), unauthorized, forbidden, refused or
// server. `message` is always fit to show.
export class ApiError extends Error {
  constructor({status, body, timedOut = status === GATEWAY_TIMEOUT} = {}) {
    const kind = kindOf(status, body?.error);
    super(body?.message ?? FALLBACK_MESSAGES[kind] ?? STRINGS.serverFailed);
    this.kind = kind;
    this.timedOut = timedOut;
    this.status = status;
    this.code = body?.error;
    this.field = body?.field;
    this.body = body;
  }
}
