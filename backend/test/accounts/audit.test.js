import {AUDIT_ACTIONS} from '../../../common/audit.js';
import {recordAudit} from '../../src/models/audit.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {
  NEW_PASSWORD,
  PASSWORD,
  openOffice,
  otherCodeThan,
  secretOf,
} from './support.js';

const EMAIL = 'life@example.com';
const MISTYPED = 'a.password@in.the.address.field';

let office;
let admin;
const secrets = [PASSWORD, NEW_PASSWORD, MISTYPED];

const entries = async query =>
  (await admin.http.get('/admin/audit').query(query).expect(200)).body;

// One account's whole life, which leaves a sign-in, a code and a link open.
beforeAll(async () => {
  office = await openOffice();
  admin = await signedIn(office, {role: 'admin'});
  const {id} = (
    await admin.http
      .post('/admin/users')
      .send({email: EMAIL, name: 'Sample Life', role: 'analyst'})
  ).body;
  const path = `/admin/users/${id}`;
  const secret = secretOf(await office.mail.nextLinkTo(EMAIL));
  await office.post('/auth/set-password', {secret, password: PASSWORD});
  const failed = await office.challenge(EMAIL);
  for (let tries = 0; tries < 5; tries += 1) {
    await office.post('/auth/code', {
      ...failed,
      code: otherCodeThan(failed.code),
    });
  }
  await admin.http.post(`${path}/unlock`);
  await admin.http.patch(path).send({active: false});
  await admin.http
    .patch(path)
    .send({active: true, role: 'manager', name: 'Sample Life'});
  const {token} = (
    await office.post('/auth/code', await office.challenge(EMAIL))
  ).body;
  await office
    .http(token)
    .post('/auth/change-password')
    .send({currentPassword: PASSWORD, password: NEW_PASSWORD});
  const open = await office.challenge(EMAIL, NEW_PASSWORD);
  office.mail.rejected.add(EMAIL);
  const {invitation} = (await admin.http.post(`${path}/invite`)).body;
  await office.logIn(MISTYPED);
  await office
    .http()
    .post('/auth/login')
    .type('json')
    .send(`{"password": "${PASSWORD}",`);
  secrets.push(
    secret,
    token,
    open.challengeId,
    `"${open.code}"`,
    secretOf(invitation.link),
  );
});
afterAll(() => office.close());

test("the log tells an account's life, with who did what", async () => {
  const life = (await entries({q: 'LIFE@'})).entries.reverse();
  const byAdmin = admin.user.email;
  expect(life.map(({action, actor}) => [action, actor?.email])).toEqual([
    ['account_issued', byAdmin],
    ['account_password_set', EMAIL],
    ...Array(5).fill(['signin_failed', undefined]),
    ['signin_locked', undefined],
    ['account_unlocked', byAdmin],
    ['account_disabled', byAdmin],
    ['account_changed', byAdmin],
    ['account_enabled', byAdmin],
    ['signin_finished', EMAIL],
    ['account_password_changed', EMAIL],
    ['account_link_issued', byAdmin],
  ]);
  expect(life[2].details).toEqual({reason: 'Wrong code', address: '127.0.0.1'});
  expect(life[10].details).toEqual({role: {from: 'analyst', to: 'manager'}});
});

test('a search finds what a person did to others', async () => {
  const found = (await entries({q: admin.user.name})).entries;
  expect(found.map(({subject}) => subject)).toEqual(Array(6).fill(EMAIL));
});

test("no secret is in any table or in the server's log", async () => {
  const {db} = office.context;
  const tables = await db.ownerRows(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const texts = [...office.logged];
  for (const {tablename} of tables) {
    texts.push(
      JSON.stringify(await db.ownerRows(`select * from ${tablename}`)),
    );
  }
  const everything = texts.join('\n');
  expect(everything).toContain(EMAIL);
  expect(office.logged).not.toEqual([]);
  expect(secrets.filter(secret => everything.includes(secret))).toEqual([]);
});

test('imports, goals and exports are logged under their topics', async () => {
  await importLines(office, [{}]);
  const {http} = await signedIn(office, {
    role: 'manager',
    managedRepCodes: ['R1'],
  });
  await http
    .post('/goals')
    .send({repCode: 'R1', quarter: '2026-Q2', netSalesTarget: 100})
    .expect(201);
  await http
    .post('/exports')
    .send({format: 'xlsx', spec: {kind: 'team', quarter: '2026-Q2'}});
  for (const topic of ['import', 'goal', 'export']) {
    const found = (await entries({topic})).entries;
    expect(found).toHaveLength(1);
    expect(Object.keys(AUDIT_ACTIONS)).toContain(found[0].action);
  }
});

test.each([
  `update audit_log set subject = ''`,
  'delete from audit_log',
  'truncate audit_log',
])('even the owner cannot %s', async sql => {
  await expect(office.context.db.ownerRows(sql)).rejects.toThrow('append-only');
});

test('pages of 100 follow each other, and search text is no pattern', async () => {
  await office.context.db.asOwner(async tx => {
    for (let n = 1; n <= 150; n += 1) {
      await recordAudit(tx, {
        action: 'import_finished',
        subject: `100% ${n}`,
        at: new Date(),
      });
    }
  });
  const first = await entries({q: '%'});
  const second = await entries({q: '%', cursor: first.nextCursor});
  expect(
    [...first.entries, ...second.entries].map(entry => entry.subject),
  ).toEqual(Array.from({length: 150}, (_, n) => `100% ${150 - n}`));
  expect(second.nextCursor).toBeNull();
  await admin.http.get('/admin/audit?cursor=x').expect(400);
});
