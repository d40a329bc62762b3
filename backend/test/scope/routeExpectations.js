import {NEW_PASSWORD, PASSWORD, secretOf} from '../accounts/support.js';
import {BY_CUSTOMER, MARCH, finishedJob} from '../exports/support.js';

// Written from the rules, and on purpose not from common/roles.js.
export const ALL = ['rep', 'manager', 'analyst', 'admin'];
export const SIGNED_OUT = 'signed out';
const ANYONE = [...ALL, SIGNED_OUT];
const TEAM = ['rep', 'manager', 'admin'];
const MANAGER = ['manager'];
const ADMIN = ['admin'];

const SALES = {metric: 'netSales', ...MARCH};
const QUARTER = {quarter: '2026-Q1', repCode: 'R1'};
const VIEW = {
  metric: 'netSales',
  groupings: ['rep'],
  periodSpec: MARCH,
  filters: {},
};

let count = 0;
const unique = () => (count += 1);

const newGoal = () => ({
  repCode: 'R1',
  quarter: `${2026 + unique()}-Q1`,
  netSalesTarget: 100,
});
const newView = () => ({...VIEW, name: `View ${unique()}`});

const created = async (http, path, body) =>
  (await http.post(path).send(body).expect(201)).body;

const aGoal = ({as}) => created(as.manager, '/goals', newGoal());
const aView = ({owner}) => created(owner, '/saved-views', newView());
const aJob = ({owner}) => finishedJob(owner);
const aUser = ({office}) => office.issue('rep', {password: undefined});

const aChallenge = async ({office}) =>
  office.challenge((await office.issue('analyst')).email);

const aLink = async given => ({
  secret: secretOf((await aUser(given)).invitation.link),
});

async function anInvoice({as}) {
  const {lines} = (await as.rep.get('/lines').query(SALES)).body;
  return {id: lines[0].invoiceId};
}

async function aWaitingChallenge(given) {
  const {challengeId} = await aChallenge(given);
  given.office.clock.advance(30000);
  return {challengeId};
}

// Each route has a request that is right, so that only the caller decides the
// answer: `status` (200) for those in `who`, and a refusal for everyone else.
// A function gets {office, as, owner}, where `owner` is the caller's own agent.
export const EXPECTATIONS = {
  'GET /health': {who: ANYONE},
  'POST /auth/login': {
    who: ANYONE,
    body: async ({office}) => ({
      email: (await office.issue('rep')).email,
      password: PASSWORD,
    }),
  },
  'POST /auth/code': {who: ANYONE, body: aChallenge},
  'POST /auth/resend': {who: ANYONE, body: aWaitingChallenge},
  'POST /auth/forgot': {who: ANYONE, body: {email: 'nobody@example.com'}},
  'POST /auth/link': {who: ANYONE, body: aLink},
  'POST /auth/set-password': {
    who: ANYONE,
    body: async given => ({...(await aLink(given)), password: PASSWORD}),
  },
  'POST /auth/change-password': {
    who: ALL,
    withPassword: true,
    body: {currentPassword: PASSWORD, password: NEW_PASSWORD},
  },
  'POST /auth/logout': {who: ALL},
  'GET /me': {who: ALL},

  'GET /admin/users': {who: ADMIN},
  'POST /admin/users': {
    who: ADMIN,
    status: 201,
    body: () => ({
      email: `walk.${unique()}@example.com`,
      name: 'Sample',
      role: 'admin',
    }),
  },
  'PATCH /admin/users/:id': {who: ADMIN, params: aUser, body: {role: 'admin'}},
  'POST /admin/users/:id/unlock': {who: ADMIN, params: aUser},
  'POST /admin/users/:id/invite': {who: ADMIN, params: aUser},
  'GET /admin/audit': {who: ADMIN},
  'GET /admin/imports': {who: ADMIN},
  'POST /admin/imports': {
    who: ADMIN,
    status: 201,
    file: 'invoice_number,invoice_date,net_amount\nW1,2026-01-20,10\n',
  },

  'GET /reports': {who: ALL, query: {...SALES, groupBy: 'rep'}},
  'GET /compare': {
    who: ALL,
    query: {
      a: '2026-02-01..2026-02-28',
      b: '2026-03-01..2026-03-31',
      subject: 'items',
    },
  },
  'GET /lines': {who: ALL, query: SALES},
  'GET /invoices/:id': {who: ALL, params: anInvoice},
  'GET /options': {who: ALL, query: {dimension: 'customer'}},

  'GET /team': {who: TEAM},
  'GET /team/:repCode': {who: TEAM, params: QUARTER},
  'GET /team/:repCode/placements': {who: TEAM, params: QUARTER},
  'GET /goals': {who: TEAM},
  'GET /goals/plan': {who: MANAGER, query: {quarter: '2026-Q1'}},
  'GET /goals/history': {who: MANAGER, query: QUARTER},
  'POST /goals': {who: MANAGER, status: 201, body: newGoal},
  'PUT /goals': {
    who: MANAGER,
    body: {quarter: '2026-Q1', goals: [{repCode: 'R1', netSalesTarget: 100}]},
  },
  'PUT /goals/:id': {who: MANAGER, params: aGoal, body: {netSalesTarget: 200}},
  'DELETE /goals/:id': {who: MANAGER, status: 204, params: aGoal},

  'GET /saved-views': {who: ALL},
  'POST /saved-views': {who: ALL, status: 201, body: newView},
  'PUT /saved-views/:id': {who: ALL, params: aView, body: newView},
  'DELETE /saved-views/:id': {who: ALL, status: 204, params: aView},
  'POST /exports': {
    who: ALL,
    status: 201,
    body: {format: 'xlsx', spec: BY_CUSTOMER},
  },
  'GET /exports/:id': {who: ALL, params: aJob},
  'GET /exports/:id/file': {who: ALL, params: aJob},
};
