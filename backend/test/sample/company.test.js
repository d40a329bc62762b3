import {prepareSample} from '../../src/services/sample/index.js';
import {sampleInvoices} from '../../src/services/sample/invoices.js';
import {openCompany} from '../support/company.js';
import {signedIn} from '../support/users.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let company;
let logins;

const as = async role => (await signedIn(company, {role})).http;

const get = async (http, path, query) =>
  (await http.get(path).query(query).expect(200)).body;

const loginOf = role => logins.find(({user}) => user.role === role);

const signIn = ({user, password}) =>
  company.http().post('/auth/login').send({email: user.email, password});

// The hardest day to look alive on: New Year's Day, and a Saturday.
beforeAll(async () => {
  company = await openCompany({now: '2028-01-01T09:00:00Z'});
  logins = await prepareSample(company.context);
});

afterAll(() => company.close());

test('the year to date has every rep, returns and promotions', async () => {
  const http = await as('analyst');
  const today = {from: '2028-01-01', to: '2028-01-01'};
  const {rows} = await get(http, '/reports', {...today, groupBy: 'rep'});
  expect(rows.filter(row => row.current > 0 && row.lastYear > 0)).toHaveLength(
    7,
  );
  for (const metric of ['returns', 'promotions', 'margin']) {
    const {total} = await get(http, '/reports', {...today, metric});
    expect(total.current).toBeGreaterThan(0);
  }
});

test.each(['customers', 'items'])(
  'from one year to the next, %s grow, decline, come and go',
  async subject => {
    const body = await get(await as('analyst'), '/compare', {
      a: '2026-01-01..2026-12-31',
      b: '2027-01-01..2027-12-31',
      subject,
    });
    for (const name of ['growing', 'declining', 'new', 'lost']) {
      expect(body[name].count).toBeGreaterThan(0);
    }
  },
);

test.each([
  ['2028-Q1', ['ahead', 'behind', null]],
  ['2027-Q4', ['met', 'missed', null]],
])('in %s, reps stand at %p', async (quarter, standings) => {
  const {reps} = await get(await as('admin'), '/team', {quarter});
  expect(new Set(reps.map(({status}) => status))).toEqual(new Set(standings));
});

test('a later run adds the missing days and goals, and restores the accounts', async () => {
  const rep = loginOf('rep');
  await signIn(rep).expect(200);
  await (
    await as('admin')
  )
    .patch(`/admin/users/${rep.user.id}`)
    .send({active: false})
    .expect(200);

  company.clock.advance(100 * DAY_MS);
  logins = await prepareSample(company.context);

  await signIn(rep).expect(401);
  await signIn(loginOf('rep')).expect(200);
  const http = await as('admin');
  const period = {from: '2027-12-01', to: '2028-04-10'};
  const lines = [...sampleInvoices(period)].flatMap(invoice => invoice.lines);
  expect(
    await get(http, '/lines', {...period, to: '2028-12-31'}),
  ).toMatchObject({
    count: lines.length,
    total: lines.reduce((sum, line) => sum + line.netAmount, 0),
  });
  const {goals} = await get(http, '/goals', {quarter: '2028-Q2'});
  expect(goals).toHaveLength(5);
});
