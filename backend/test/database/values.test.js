import {openCompany} from '../support/company.js';

let company;
beforeAll(async () => {
  company = await openCompany();
});
afterAll(() => company.close());

test('the server is healthy once its database is open', async () => {
  await company.http().get('/health').expect(200, {status: 'ok'});
});

test('values come back as plain JSON', async () => {
  const [row] = await company.context.db.ownerRows(
    `select $1::date as day, $2::timestamptz as moment, $3::bigint as cents,
       1.5 as qty, $4::text[] as codes, $5::jsonb as body`,
    ['2024-02-29', new Date(0), 2 ** 53 - 1, ['a"b', ''], '{"a":[1]}'],
  );
  expect(row).toEqual({
    day: '2024-02-29',
    moment: '1970-01-01T00:00:00.000Z',
    cents: 2 ** 53 - 1,
    qty: 1.5,
    codes: ['a"b', ''],
    body: {a: [1]},
  });
});

test('a failed transaction keeps nothing, copied rows included', async () => {
  const {db} = company.context;
  const failing = db.asOwner(async tx => {
    await tx.copyIn('areas (key, code)', ['n\tN\n', 's\tS\n']);
    expect(await tx.one('select count(*) from areas')).toEqual({count: 3});
    await tx.copyIn('areas (key, code)', ['n\tN\n']);
  });
  await expect(failing).rejects.toMatchObject({code: '23505'});
  expect(await db.ownerRows('select id from areas')).toEqual([{id: 0}]);
});
