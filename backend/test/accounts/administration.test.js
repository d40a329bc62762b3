import {randomUUID} from 'node:crypto';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {HOUR, PASSWORD, openOffice} from './support.js';

const REP = {
  email: 'rep@example.com',
  name: 'Sample Rep',
  role: 'rep',
  repCode: 'R1',
};

let office;
let admin;
beforeAll(async () => {
  office = await openOffice();
  admin = await signedIn(office, {role: 'admin'});
});
afterAll(() => office.close());

const create = fields => admin.http.post('/admin/users').send(fields);
const patch = ({id}, changes, by = admin) =>
  by.http.patch(`/admin/users/${id}`).send(changes);
const listing = async () =>
  (await admin.http.get('/admin/users').expect(200)).body;
const listed = async ({id}) =>
  (await listing()).users.find(user => user.id === id);

test.each([
  ['repCode', {repCode: undefined}],
  ['repCode', {repCode: '  '}],
  ['repCode', {role: 'analyst'}],
  ['managedRepCodes', {managedRepCodes: ['R2']}],
  ['role', {role: 'owner'}],
  ['email', {email: 'a@example.com, b@example.com'}],
  ['name', {name: ' '}],
  ['name', {name: 'Two\r\nLines'}],
  ['areas.0', {areas: ['a\0']}],
  ['password', {password: PASSWORD}],
])('a new account is refused for its %s: %j', async (field, fields) => {
  const {body} = await create({...REP, ...fields}).expect(400);
  expect(body.field).toBe(field);
});

test('an address has one account, even when issued twice at once', async () => {
  const answers = await Promise.all(
    ['twice@example.com', ' Twice@Example.com'].map(email =>
      create({...REP, email}),
    ),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([201, 409]);
  const {body} = await patch(await office.issue('rep'), {
    email: 'TWICE@example.com',
  }).expect(409);
  expect(body.field).toBe('email');
});

test('a change touches only what it names, and a new role drops what it has no use for', async () => {
  const manager = await office.issue('manager', {
    managedRepCodes: ['R1', ' R2', 'R1'],
    areas: ['North'],
  });
  expect(
    (await patch(manager, {name: 'Renamed'}).expect(200)).body,
  ).toMatchObject({
    name: 'Renamed',
    managedRepCodes: ['R1', 'R2'],
    areas: ['North'],
  });
  await patch(manager, {role: 'rep'}).expect(400);
  await patch(manager, {repCode: 'R1'}).expect(400);
  expect(
    (await patch(manager, {role: 'rep', repCode: '007'}).expect(200)).body,
  ).toMatchObject({
    repCode: '007',
    managedRepCodes: [],
    areas: ['North'],
    mfaRequired: false,
  });
});

test('parallel changes to one account are all kept', async () => {
  const rep = await office.issue('rep');
  const changes = [{name: 'Renamed'}, {areas: ['South']}, {repCode: 'R7'}];
  await Promise.all(changes.map(change => patch(rep, change).expect(200)));
  expect(await listed(rep)).toMatchObject(Object.assign({}, ...changes));
});

test('an unknown account gets 404, and a malformed id 400', async () => {
  await patch({id: randomUUID()}, {active: false}).expect(404);
  await patch({id: '1'}, {active: false}).expect(400);
});

test("the list gives each account's state and last sign-in, and nothing secret", async () => {
  const rep = await office.issue('rep');
  const invited = await office.issue('rep', {password: undefined});
  await office.signIn(rep);
  expect(await listed(rep)).toEqual({
    ...REP,
    id: rep.id,
    email: rep.email,
    name: rep.name,
    areas: [],
    managedRepCodes: [],
    active: true,
    mfaRequired: false,
    state: 'active',
    hasPassword: true,
    lastSignInAt: '2026-04-15T12:00:00.000Z',
    lockedUntil: null,
    invitationExpiresAt: null,
  });
  expect(await listed(invited)).toMatchObject({
    state: 'invited',
    lastSignInAt: null,
    invitationExpiresAt: '2026-04-18T12:00:00.000Z',
  });
  await patch(rep, {active: false}).expect(200);
  expect((await listed(rep)).state).toBe('disabled');
});

test('reps with sales are listed until they have an active account and manager', async () => {
  await importLines(office, [
    {rep_code: 'U1', rep_name: 'Sample Rep 1'},
    {rep_code: ''},
  ]);
  const uncovered = async () => (await listing()).uncoveredReps;
  expect(await uncovered()).toEqual([
    {
      repCode: 'U1',
      name: 'Sample Rep 1',
      hasAccount: false,
      hasManager: false,
      lastInvoiceDate: '2026-03-16',
    },
  ]);
  const rep = await signedIn(office, {role: 'rep', repCode: 'u1'});
  expect(await uncovered()).toMatchObject([
    {hasAccount: true, hasManager: false},
  ]);
  await signedIn(office, {role: 'manager', managedRepCodes: ['U1']});
  expect(await uncovered()).toEqual([]);
  await patch(rep.user, {active: false}).expect(200);
  expect(await uncovered()).toMatchObject([
    {hasAccount: false, hasManager: true},
  ]);
});

describe('the last active administrator', () => {
  test.each([{active: false}, {role: 'analyst'}])(
    'cannot be changed by %j while another is only invited',
    async changes => {
      await office.issue('admin', {password: undefined});
      const {body} = await patch(admin.user, changes).expect(409);
      expect(body.error).toBe('last_admin');
      expect(await listed(admin.user)).toMatchObject({
        role: 'admin',
        active: true,
      });
    },
  );

  test('remains when two remove each other at once', async () => {
    for (let round = 0; round < 10; round += 1) {
      office.clock.advance(HOUR);
      const other = await signedIn(office, {role: 'admin'});
      const answers = await Promise.all([
        patch(other.user, {active: false}, admin),
        patch(admin.user, {role: 'analyst'}, other),
      ]);
      expect(answers.filter(({status}) => status === 200)).toHaveLength(1);
      admin = answers[0].status === 200 ? admin : other;
      expect((await listed(admin.user)).role).toBe('admin');
    }
  });
});
