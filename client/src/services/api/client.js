import {ApiError} from './ApiError';
import {httpTransport} from './httpTransport';

let transport = httpTransport;
let session = null;

export function setTransport(replacement) {
  transport = replacement;
}

// `next` is {token, onRejected}, or null when signed out.
export function setApiSession(next) {
  session = next;
}

export const authHeaders = () =>
  session ? {Authorization: `Bearer ${session.token}`} : {};

const asText = value =>
  typeof value === 'object' && !Array.isArray(value)
    ? JSON.stringify(value)
    : String(value);

const queryAsText = (query = {}) =>
  Object.fromEntries(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, asText(value)]),
  );

async function request(method, path, {query, headers, ...options}) {
  const caller = session;
  const answer = await transport
    .request({
      method,
      path,
      query: queryAsText(query),
      headers: {...authHeaders(), ...headers},
      ...options,
    })
    .catch(({timedOut}) => ({timedOut}));
  if (answer.status < 400) {
    return answer.body;
  }
  const error = new ApiError(answer);
  // A late answer to an earlier sign-in must not end the present one.
  const endsSession =
    error.kind === 'unauthorized' &&
    error.code !== 'wrong_credentials' &&
    caller === session;
  if (endsSession) {
    session?.onRejected(error);
  }
  throw error;
}

const sending = method => (path, body, options) =>
  request(method, path, {body, ...options});

// Each call gives the answer's body, or throws an ApiError.
export const api = {
  get: (path, query, options) => request('GET', path, {query, ...options}),
  post: sending('POST'),
  put: sending('PUT'),
  patch: sending('PATCH'),
  delete: (path, query) => request('DELETE', path, {query}),
};
