import {createApp} from '../../src/app.js';
import {guard} from '../../src/middleware/guard.js';
import {startExportRunner} from '../../src/services/exports/runner.js';
import {openOffice} from '../accounts/support.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {ALL, EXPECTATIONS, SIGNED_OUT} from './routeExpectations.js';

const ASSIGNED = {rep: {repCode: 'R1'}, manager: {managedRepCodes: ['R1']}};

// The pages and files of the web app, which hold no data.
const WEB_APP = ['GET /', 'GET /app/*screen'];

let office;
let stopExports;
const as = {};

const newSession = role => signedIn(office, {role, ...ASSIGNED[role]});

beforeAll(async () => {
  office = await openOffice();
  stopExports = startExportRunner(office.context);
  await importLines(office, [{rep_code: 'R1'}]);
  for (const role of ALL) {
    as[role] = (await newSession(role)).http;
  }
});
afterAll(async () => {
  await stopExports();
  await office.close();
});

const routesIn = ({stack}) =>
  stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? routesIn(handle) : [];
  });

test('every route that Express knows has an expectation', () => {
  const registered = routesIn(createApp(office.context).router);
  expect(registered.sort()).toEqual(
    [...Object.keys(EXPECTATIONS), ...WEB_APP].sort(),
  );
});

async function agentOf(caller, {withPassword}) {
  if (caller === SIGNED_OUT) {
    return office.http();
  }
  return withPassword
    ? office.signIn(await office.issue(caller))
    : (await newSession(caller)).http;
}

async function answerTo(route, caller) {
  const expectation = EXPECTATIONS[route];
  const http = await agentOf(caller, expectation);
  const given = {office, as, owner: caller === SIGNED_OUT ? as.rep : http};
  const part = name =>
    typeof expectation[name] === 'function'
      ? expectation[name](given)
      : expectation[name];
  const [params, query, body] = [
    await part('params'),
    await part('query'),
    await part('body'),
  ];
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const request = http[method.toLowerCase()](path).query(query);
  const answer = await (expectation.file
    ? request.attach('file', Buffer.from(expectation.file), 'lines.csv')
    : request.send(body));
  return answer.ok ? answer.status : {status: answer.status, ...answer.body};
}

const REFUSED = {
  status: 403,
  error: 'forbidden',
  message: "You don't have access to this data.",
};
const UNKNOWN = {status: 401, error: 'unauthorized', message: 'Sign in first.'};

test.each(Object.keys(EXPECTATIONS))(
  '%s answers each caller as the rules say',
  async route => {
    const {who, status = 200} = EXPECTATIONS[route];
    const answers = {};
    const expected = {};
    for (const caller of [...ALL, SIGNED_OUT]) {
      answers[caller] = await answerTo(route, caller);
      const refusal = caller === SIGNED_OUT ? UNKNOWN : REFUSED;
      expected[caller] = who.includes(caller) ? status : refusal;
    }
    expect(answers).toEqual(expected);
  },
);

test('a route that names no access is refused, even to an administrator', async () => {
  const {token} = await newSession('admin');
  const headers = {Authorization: `Bearer ${token}`};
  const req = {context: office.context, get: name => headers[name]};
  await expect(guard(undefined)(req)).rejects.toMatchObject({status: 403});
});

test.each(['/auth/register', '/auth/signup', '/users'])(
  'there is no sign-up at %s',
  async path => {
    await office.post(path, {email: 'a@example.com'}).expect(404);
  },
);
