import {signedIn} from '../support/users.js';
import {
  MINUTE,
  NEW_PASSWORD,
  PASSWORD,
  openOffice,
  otherCodeThan,
} from './support.js';

let office;
let admin;
beforeAll(async () => {
  office = await openOffice();
  admin = (await signedIn(office, {role: 'admin'})).http;
});
afterAll(() => office.close());

async function guess(email, times) {
  for (let tries = 0; tries < times; tries += 1) {
    await office.logIn(email, 'a wrong guess').expect(401);
  }
}

async function tally(times, call) {
  const counts = {};
  for (const {status} of await Promise.all(Array.from({length: times}, call))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('five failures lock an account for 15 minutes, which tries do not prolong', async () => {
  const rep = await office.issue('rep');
  const earlier = await office.signIn(rep);
  await guess(rep.email, 5);
  await office.logIn(rep.email).expect(423);
  await earlier.get('/me').expect(200);
  office.clock.advance(15 * MINUTE - 1);
  const {body} = await office.logIn(rep.email).expect(423);
  expect(body.message).toContain('Try again in 1 min');
  office.clock.advance(1);
  await guess(rep.email, 4);
  await office.logIn(rep.email).expect(200);
});

test('an unknown address gets the answers of a known one', async () => {
  const answersOf = async email => {
    const answers = [];
    for (let tries = 0; tries < 7; tries += 1) {
      const {status, body} = await office.logIn(email, 'a wrong guess');
      answers.push({status, body});
    }
    return answers;
  };
  const known = await answersOf((await office.issue('analyst')).email);
  expect(known.map(({status}) => status)).toEqual([
    401, 401, 401, 401, 401, 423, 423,
  ]);
  expect(await answersOf('unknown@example.com')).toEqual(known);
});

test('a finished sign-in resets the count', async () => {
  const {email} = await office.issue('rep');
  await guess(email, 4);
  await office.logIn(email).expect(200);
  await guess(email, 4);
  await office.logIn(email).expect(200);
});

test('passwords and codes count together, and a right password alone resets nothing', async () => {
  const {email} = await office.issue('analyst');
  const failCode = entry =>
    office
      .post('/auth/code', {...entry, code: otherCodeThan(entry.code)})
      .expect(401);
  await guess(email, 3);
  await failCode(await office.challenge(email));
  const last = await office.challenge(email);
  await failCode(last);
  await office.post('/auth/code', last).expect(423);
  office.clock.advance(MINUTE);
  await office
    .post('/auth/resend', {challengeId: last.challengeId})
    .expect(423);
});

test('a wrong current password counts too', async () => {
  const rep = await office.issue('rep');
  const http = await office.signIn(rep);
  const change = currentPassword =>
    http
      .post('/auth/change-password')
      .send({currentPassword, password: NEW_PASSWORD});
  await guess(rep.email, 4);
  await change('a wrong guess').expect(400);
  await change(PASSWORD).expect(423);
});

test('fifty parallel wrong passwords get five tries', async () => {
  const {email} = await office.issue('rep');
  const counts = await tally(50, (_, n) => office.logIn(email, `guess ${n}`));
  expect(counts).toEqual({401: 5, 423: 45});
});

test('fifty parallel wrong codes, over two challenges, get five tries', async () => {
  const {email} = await office.issue('analyst');
  const entries = [
    await office.challenge(email),
    await office.challenge(email),
  ];
  const counts = await tally(50, (_, n) => {
    const {challengeId, code} = entries[n % 2];
    return office.post('/auth/code', {challengeId, code: otherCodeThan(code)});
  });
  expect(counts).toEqual({401: 5, 423: 45});
});

test('parallel right passwords lock nobody out', async () => {
  const {email} = await office.issue('rep');
  expect(await tally(12, () => office.logIn(email))).toEqual({200: 12});
});

test('an administrator sees a lock and lifts it', async () => {
  const {id, email} = await office.issue('rep');
  await guess(email, 5);
  const {users} = (await admin.get('/admin/users')).body;
  expect(users.find(user => user.id === id)).toMatchObject({
    state: 'locked',
    lockedUntil: new Date(office.clock.time + 15 * MINUTE).toISOString(),
  });
  const {body} = await admin.post(`/admin/users/${id}/unlock`).expect(200);
  expect(body).toMatchObject({state: 'active', lockedUntil: null});
  await office.logIn(email).expect(200);
});

test('tries made before an account was issued do not lock it', async () => {
  await guess('early@example.com', 5);
  await office.issue('rep', {email: 'early@example.com'});
  await office.logIn('early@example.com').expect(200);
});
