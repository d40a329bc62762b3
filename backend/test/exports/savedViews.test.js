import {openCompany} from '../support/company.js';
import {signedIn} from '../support/users.js';

const VIEW = {
  name: 'Top customers',
  metric: 'netSales',
  groupings: ['customer', 'month'],
  periodSpec: {preset: 'yearToDate'},
  filters: {brand: ['Acme', '']},
};

let company, http, user;
beforeAll(async () => {
  company = await openCompany();
});
beforeEach(async () => {
  ({http, user} = await signedIn(company, {role: 'rep', repCode: 'R1'}));
});
afterAll(() => company.close());

const save = fields => http.post('/saved-views').send({...VIEW, ...fields});
const list = async (client = http) =>
  (await client.get('/saved-views').expect(200)).body.views;

test('a view is saved, renamed and deleted', async () => {
  expect(await list()).toEqual([]);
  const {body: saved} = await save().expect(201);
  expect(saved).toMatchObject({...VIEW, ownerId: user.id});
  company.clock.advance(1000);
  await http.put(`/saved-views/${saved.id}`).send({name: ' Best '}).expect(200);
  expect(await list()).toEqual([
    {...saved, name: 'Best', updatedAt: company.context.now().toISOString()},
  ]);
  await http.delete(`/saved-views/${saved.id}`).expect(204);
  expect(await list()).toEqual([]);
});

test('a whole view can be sent back changed', async () => {
  const {body: saved} = await save();
  const changed = {
    ...saved,
    groupings: [],
    filters: {},
    periodSpec: {from: '2026-01-01', to: '2026-01-31'},
  };
  await http.put(`/saved-views/${saved.id}`).send(changed).expect(200, changed);
});

test('names are unique for each user, whatever their letter case', async () => {
  await save().expect(201);
  const {body} = await save({name: ' TOP customers'}).expect(409);
  expect(body).toMatchObject({error: 'name_in_use', field: 'name'});
  const {body: other} = await save({name: 'n'.repeat(60)}).expect(201);
  await http
    .put(`/saved-views/${other.id}`)
    .send({name: VIEW.name})
    .expect(409);
  const colleague = await signedIn(company, {role: 'analyst'});
  await colleague.http.post('/saved-views').send(VIEW).expect(201);
  expect((await list()).map(view => view.name)).toEqual([
    other.name,
    VIEW.name,
  ]);
});

test.each([
  [{name: '  '}, 'name'],
  [{name: 'n'.repeat(61)}, 'name'],
  [{name: 'a\0b'}, 'name'],
  [{metric: 'volume'}, 'metric'],
  [{groupings: ['item', 'rep', 'area']}, 'groupings'],
  [{periodSpec: {from: '2026-02-01', to: '2026-01-01'}}, 'periodSpec'],
])('%j is refused', async (fields, field) => {
  expect((await save(fields).expect(400)).body.field).toBe(field);
});

test('a rep cannot save a view of profit', async () => {
  await save({metric: 'grossProfit'}).expect(403);
});

test('not even an admin reads or changes the views of another', async () => {
  const {body: saved} = await save();
  const admin = await signedIn(company, {role: 'admin'});
  expect(await list(admin.http)).toEqual([]);
  await admin.http
    .put(`/saved-views/${saved.id}`)
    .send({name: 'Mine'})
    .expect(403);
  await admin.http.delete(`/saved-views/${saved.id}`).expect(403);
  await http.delete('/saved-views/unknown').expect(403);
  const handOver = company.context.db.asUser(
    user,
    tx => tx.query('update saved_views set owner_id = $1', [admin.user.id]),
    {readOnly: false},
  );
  await expect(handOver).rejects.toMatchObject({code: '42501'});
  expect(await list()).toEqual([saved]);
});
