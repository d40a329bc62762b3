import supertest from 'supertest';
import {createApp} from '../../src/app.js';
import {readSettings} from '../../src/config/settings.js';
import {openContext} from '../../src/context.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {HOUR, openOffice} from './support.js';

let office;
beforeAll(async () => {
  office = await openOffice();
  await importLines(office, [
    {rep_code: 'R1', invoice_date: '2026-02-01'},
    {rep_code: 'R2', invoice_date: '2026-03-01'},
  ]);
});
afterAll(() => office.close());

const newRep = () => signedIn(office, {role: 'rep', repCode: 'R1'});

const refusalOf = async http => (await http.get('/me').expect(401)).body.error;

async function change({id}, changes) {
  const admin = await signedIn(office, {role: 'admin'});
  await admin.http.patch(`/admin/users/${id}`).send(changes).expect(200);
}

test("/me gives the company's newest invoice date, and the user's own", async () => {
  const {body} = await (await newRep()).http.get('/me').expect(200);
  expect(body).toMatchObject({
    latestInvoiceDate: '2026-03-01',
    latestVisibleInvoiceDate: '2026-02-01',
    sync: {lastRefreshAt: '2026-04-15T12:00:00.000Z', source: 'lines.csv'},
  });
});

test('a token counts only in the Authorization header, and only whole', async () => {
  const {token} = await newRep();
  await office.http().get('/me').query({token}).expect(401);
  expect(await refusalOf(office.http(token.slice(1)))).toBe('unauthorized');
});

test('a sign-in ends after 8 idle hours, counted from the last request', async () => {
  const {http} = await newRep();
  for (const idle of [8 * HOUR - 1, 8 * HOUR - 1]) {
    office.clock.advance(idle);
    await http.get('/me').expect(200);
  }
  office.clock.advance(8 * HOUR);
  expect(await refusalOf(http)).toBe('session_expired');
  expect(await refusalOf(http)).toBe('session_expired');
});

test('background polling is no activity', async () => {
  const {http} = await newRep();
  office.clock.advance(7 * HOUR);
  await http.get('/me').set('X-Background', '1').expect(200);
  office.clock.advance(HOUR);
  expect(await refusalOf(http)).toBe('session_expired');
});

test('a busy sign-in ends after 30 days', async () => {
  const {http} = await newRep();
  for (let hours = 6; hours < 30 * 24; hours += 6) {
    office.clock.advance(6 * HOUR);
    await http.get('/me').expect(200);
  }
  office.clock.advance(6 * HOUR);
  expect(await refusalOf(http)).toBe('session_expired');
});

test('a sign-in holds in another server process', async () => {
  const {token} = await newRep();
  const other = await openContext(readSettings(office.env), {
    now: office.context.now,
  });
  await supertest(createApp(other))
    .get('/me')
    .auth(token, {type: 'bearer'})
    .expect(200);
  await other.close();
});

test('signing out ends that sign-in and no other', async () => {
  const rep = await office.issue('rep');
  const [phone, browser] = [await office.signIn(rep), await office.signIn(rep)];
  await phone.post('/auth/logout').expect(200);
  expect(await refusalOf(phone)).toBe('unauthorized');
  await browser.get('/me').expect(200);
});

test('a disabled user is told so, and enabling revives no old token', async () => {
  const {user, http} = await newRep();
  await change(user, {active: false});
  await http
    .get('/me')
    .expect(401, {error: 'account_disabled', message: 'Account disabled.'});
  await change(user, {active: true});
  expect(await refusalOf(http)).toBe('unauthorized');
});

test('disabling voids a code that is on its way', async () => {
  const analyst = await office.issue('analyst');
  const entry = await office.challenge(analyst.email);
  await change(analyst, {active: false});
  await office.post('/auth/code', entry).expect(410);
});

test('a rep promoted to staff must sign in again, with a code', async () => {
  const rep = await office.issue('rep');
  const http = await office.signIn(rep);
  await change(rep, {role: 'analyst'});
  expect(await refusalOf(http)).toBe('session_expired');
  const again = await office.signIn({...rep, mfaRequired: true});
  expect((await again.get('/me')).body.user).toMatchObject({
    role: 'analyst',
    repCode: null,
  });
});

test('a change of role or reps applies from the next request', async () => {
  const {user, http} = await signedIn(office, {role: 'analyst'});
  const march = {
    metric: 'netSales',
    groupBy: 'rep',
    from: '2026-01-01',
    to: '2026-03-31',
  };
  const repsSeen = async () =>
    (await http.get('/reports').query(march).expect(200)).body.rows
      .map(row => row.keys[0])
      .sort();
  expect(await repsSeen()).toEqual(['R1', 'R2']);
  await change(user, {role: 'manager', managedRepCodes: ['r2']});
  expect(await repsSeen()).toEqual(['R2']);
  await change(user, {managedRepCodes: []});
  expect(await repsSeen()).toEqual([]);
  await change(user, {role: 'rep', repCode: 'R1', areas: ['Elsewhere']});
  expect(await repsSeen()).toEqual(['R1']);
  await http
    .get('/reports')
    .query({...march, metric: 'grossProfit'})
    .expect(403);
});
