import {issueAccount} from '../../src/services/accounts/administration.js';
import {openCompany} from '../support/company.js';
import {signedIn} from '../support/users.js';
import {
  MINUTE,
  PASSWORD,
  SECOND,
  openOffice,
  otherCodeThan,
} from './support.js';

const WRONG = {error: 'wrong_credentials', message: 'Wrong e-mail or password'};

let office;
beforeAll(async () => {
  office = await openOffice();
});
afterAll(() => office.close());

describe('the password', () => {
  test('signs a rep in, whatever the case and spaces of the address', async () => {
    const {id} = await office.issue('rep', {
      email: 'Rep@Example.com',
      name: 'Sample Rep',
    });
    const {body} = await office.logIn('  REP@example.COM ').expect(200);
    const user = {
      id,
      email: 'rep@example.com',
      name: 'Sample Rep',
      role: 'rep',
      repCode: 'R1',
      areas: [],
      managedRepCodes: [],
      active: true,
      mfaRequired: false,
    };
    expect(body).toEqual({token: expect.stringMatching(/^[\w-]{43}$/), user});
    await office
      .http(body.token)
      .get('/me')
      .expect(200, {
        user,
        company: {name: 'Sales Reporting', currency: 'USD', timeZone: 'UTC'},
        today: '2026-04-15',
        latestInvoiceDate: null,
        latestVisibleInvoiceDate: null,
        sync: null,
      });
  });

  test('is refused alike when wrong, unknown, not yet set or of a disabled account', async () => {
    const rep = await office.issue('rep');
    const invited = await office.issue('rep', {password: undefined});
    const disabled = await office.issue('rep', {active: false});
    await office.logIn(rep.email, `${PASSWORD} `).expect(401, WRONG);
    await office.logIn('nobody@example.com').expect(401, WRONG);
    await office.logIn(invited.email).expect(401, WRONG);
    await office.logIn(disabled.email, 'not the password').expect(401, WRONG);
    await office
      .logIn(disabled.email)
      .expect(401, {error: 'account_disabled', message: 'Account disabled.'});
  });

  test('counts to its last byte, and past a NUL', async () => {
    const password = `${PASSWORD}\0`.padEnd(72, 'x');
    const {email} = await office.issue('rep', {password});
    await office.logIn(email, `${password}y`).expect(401);
    await office.logIn(email, PASSWORD).expect(401);
    await office.logIn(email, password).expect(200);
  });

  test.each([
    [{password: PASSWORD}, 'email'],
    [{email: {$ne: ''}, password: PASSWORD}, 'email'],
    [{email: 'a\0@example.com', password: PASSWORD}, 'email'],
    [{email: 'a@example.com', password: ['x']}, 'password'],
  ])('with the body %j gets a 400 naming %s', async (input, field) => {
    const {body} = await office.post('/auth/login', input).expect(400);
    expect(body.field).toBe(field);
  });
});

describe('the code', () => {
  test.each(['manager', 'analyst', 'admin'])(
    'is needed by a %s',
    async role => {
      const {email} = await office.issue(role, {name: 'Sample 123456'});
      const {body} = await office.logIn(email).expect(200);
      expect(body).toEqual({
        mfaRequired: true,
        challengeId: expect.any(String),
      });
      await office.http(body.challengeId).get('/me').expect(401);

      const mail = await office.mail.nextMailTo(email);
      const codes = `${mail.subject} ${mail.text}`.match(/\d{6}/g);
      expect(codes).toHaveLength(1);
      expect(mail.html).toBe(false);
      const done = await office
        .post('/auth/code', {challengeId: body.challengeId, code: codes[0]})
        .expect(200);
      await office.http(done.body.token).get('/me').expect(200);
    },
  );

  test('works once, even when sent many times at once', async () => {
    const entry = await office.challenge((await office.issue('analyst')).email);
    const answers = await Promise.all(
      Array.from({length: 8}, () => office.post('/auth/code', entry)),
    );
    expect(answers.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(7).fill(410),
    ]);
  });

  test('works only for its own challenge', async () => {
    const {email} = await office.issue('analyst');
    const first = await office.challenge(email);
    const second = await office.challenge(email);
    const code =
      first.code === second.code ? otherCodeThan(first.code) : first.code;
    await office.post('/auth/code', {...second, code}).expect(401);
    await office.post('/auth/code', first).expect(200);
  });

  test('expires after five minutes', async () => {
    const {email} = await office.issue('analyst');
    const [early, late] = [
      await office.challenge(email),
      await office.challenge(email),
    ];
    office.clock.advance(5 * MINUTE - 1);
    await office.post('/auth/code', early).expect(200);
    office.clock.advance(1);
    await office
      .post('/auth/code', late)
      .expect(410, {error: 'code_expired', message: 'Code expired'});
  });

  test('can be sent again after 30 seconds, which voids the one before', async () => {
    const {email} = await office.issue('analyst');
    const {challengeId, code} = await office.challenge(email);
    office.clock.advance(30 * SECOND - 1);
    await office.post('/auth/resend', {challengeId}).expect(429);
    office.clock.advance(1);
    await office.post('/auth/resend', {challengeId}).expect(200);
    await office.post('/auth/resend', {challengeId}).expect(429);
    const fresh = await office.mail.nextCodeTo(email);
    office.clock.advance(5 * MINUTE - 1);
    const stale = code === fresh ? otherCodeThan(code) : code;
    await office.post('/auth/code', {challengeId, code: stale}).expect(401);
    await office.post('/auth/code', {challengeId, code: fresh}).expect(200);
  });

  test('can be renewed for half an hour, and then needs the password again', async () => {
    const {email} = await office.issue('analyst');
    const {challengeId} = await office.challenge(email);
    office.clock.advance(29 * MINUTE);
    await office.post('/auth/resend', {challengeId}).expect(200);
    office.clock.advance(MINUTE);
    const {body} = await office.post('/auth/resend', {challengeId}).expect(410);
    expect(body.error).toBe('challenge_expired');
  });

  test('is still asked of a former analyst whose password is too short for a rep', async () => {
    const password = 'amber kettle';
    const {id, email} = await office.issue('analyst', {password});
    const admin = await signedIn(office, {role: 'admin'});
    await admin.http
      .patch(`/admin/users/${id}`)
      .send({role: 'rep', repCode: 'R1'})
      .expect(200);
    await office
      .post('/auth/code', await office.challenge(email, password))
      .expect(200);
  });

  test('that cannot be mailed is said to be so', async () => {
    const {email} = await office.issue('analyst');
    office.mail.rejected.add(email);
    const refused = await office.logIn(email).expect(503);
    expect(refused.body.message).toMatch(/could not be e-mailed.*refused/);
    await office.mail.stop();
    const offline = await office.logIn(email).expect(503);
    await office.mail.start();
    expect(offline.body.message).toMatch(
      /could not be e-mailed.*cannot be reached/,
    );
  });
});

test('without a mail service, codes go to a watching person or nowhere', async () => {
  const company = await openCompany();
  const credentials = {email: 'analyst@example.com', password: PASSWORD};
  await issueAccount(company.context, {
    ...credentials,
    name: 'Sample',
    role: 'analyst',
  });
  const post = (path, body) => company.http().post(path).send(body);

  const refused = await post('/auth/login', credentials).expect(503);
  expect(refused.body.message).toContain('no mail service is set up');
  const forgot = await post('/auth/forgot', {email: credentials.email}).expect(
    503,
  );
  expect(forgot.body.message).toContain('Ask your administrator');

  const shown = [];
  company.context.onCode = ({code}) => shown.push(code);
  const {challengeId} = (await post('/auth/login', credentials)).body;
  await post('/auth/code', {challengeId, code: shown[0]}).expect(200);
  expect(company.logged.join()).not.toMatch(new RegExp(`\\b${shown[0]}\\b`));
  await company.close();
});
