import {api, setApiSession, setTransport} from '../../src/services/api';

function answerWith(answer) {
  const request = jest.fn(answer);
  setTransport({request});
  return request;
}

afterEach(() => setApiSession(null));

test('sends the token, and lists and filters as text', async () => {
  const request = answerWith(async () => ({status: 200, body: {rows: []}}));
  setApiSession({token: 'abc'});
  const body = await api.get('/reports', {
    groupBy: ['rep', 'month'],
    filters: {rep: ['R1']},
    cursor: null,
  });
  expect(body).toEqual({rows: []});
  expect(request).toHaveBeenCalledWith({
    method: 'GET',
    path: '/reports',
    query: {groupBy: 'rep,month', filters: '{"rep":["R1"]}'},
    headers: {Authorization: 'Bearer abc'},
  });
});

test.each([
  [
    {status: 400, body: {message: 'Bad day', field: 'from'}},
    {kind: 'refused', message: 'Bad day', field: 'from'},
  ],
  [
    {status: 403},
    {kind: 'forbidden', message: "You don't have access to this data."},
  ],
  [{status: 500, body: '<html>'}, {kind: 'server'}],
  [{status: 502, body: '<html>'}, {kind: 'unreachable'}],
  [
    {status: 503, body: {error: 'mail', message: 'No mail'}},
    {kind: 'server', message: 'No mail'},
  ],
])('classifies %j', async (answer, failure) => {
  answerWith(async () => answer);
  await expect(api.get('/me')).rejects.toMatchObject(failure);
});

test('no answer counts as unreachable', async () => {
  answerWith(() => Promise.reject(new Error('timeout')));
  await expect(api.get('/me')).rejects.toMatchObject({kind: 'unreachable'});
});

test.each([
  ['session_expired', 1],
  ['wrong_credentials', 0],
])('a 401 for %s ends the session %i times', async (error, times) => {
  answerWith(async () => ({status: 401, body: {error}}));
  const onRejected = jest.fn();
  setApiSession({token: 'abc', onRejected});
  await expect(api.get('/me')).rejects.toMatchObject({code: error});
  expect(onRejected).toHaveBeenCalledTimes(times);
});

test('a late 401 for an earlier sign-in leaves the new one alone', async () => {
  answerWith(async () => ({status: 401, body: {error: 'unauthorized'}}));
  const onRejected = jest.fn();
  setApiSession({token: 'old', onRejected});
  const late = api.get('/me');
  setApiSession({token: 'new', onRejected});
  await expect(late).rejects.toMatchObject({kind: 'unauthorized'});
  expect(onRejected).not.toHaveBeenCalled();
});
