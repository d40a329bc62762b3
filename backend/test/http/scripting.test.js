import supertest from 'supertest';
import {MAX_FILTER_KEYS} from '../../../common/limits.js';
import {startServer} from '../../src/server.js';
import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

let company, admin, manager;

beforeAll(async () => {
  company = await openCompany({env: {PORT: '0'}});
  await importLines(company, [{customer_id: 'C1'}]);
  admin = await signedIn(company, {role: 'admin'});
  manager = await signedIn(company, {role: 'manager', managedRepCodes: ['R1']});
});
afterAll(() => company.close());

const created = async ({http}, path, record) =>
  (await http.post(path).send(record).expect(201)).body;

describe('a record can be sent back as it was received', () => {
  test('an account, whose state stays the server’s to set', async () => {
    const user = await created(admin, '/admin/users', {
      email: 'new@example.com',
      name: 'Sample Analyst',
      role: 'analyst',
    });
    const {body} = await admin.http
      .patch(`/admin/users/${user.id}`)
      .send({...user, name: 'Renamed', state: 'active'})
      .expect(200);
    expect(body).toMatchObject({name: 'Renamed', state: 'invited'});
  });

  test('a goal, to another quarter or with the whole team’s', async () => {
    const goal = await created(manager, '/goals', {
      repCode: 'R1',
      quarter: '2026-Q1',
      netSalesTarget: 100,
    });
    const copy = await created(manager, '/goals', {
      ...goal,
      quarter: '2026-Q2',
    });
    expect(copy.id).not.toBe(goal.id);
    const {body} = await manager.http
      .put('/goals')
      .send({quarter: '2026-Q1', goals: [{...goal, netSalesTarget: 200}]})
      .expect(200);
    expect(body.goals).toMatchObject([{id: goal.id, netSalesTarget: 200}]);
  });

  test('a view, whose copy belongs to its sender', async () => {
    const view = await created(manager, '/saved-views', {
      name: 'March',
      metric: 'netSales',
      periodSpec: MARCH,
    });
    expect(await created(admin, '/saved-views', view)).toMatchObject({
      name: 'March',
      ownerId: admin.user.id,
    });
  });

  test('an export job', async () => {
    const job = await created(manager, '/exports', {
      format: 'xlsx',
      spec: {kind: 'report', ...MARCH},
    });
    expect(
      await created(manager, '/exports', {...job, status: 'sent'}),
    ).toMatchObject({spec: job.spec, status: 'pending'});
  });
});

test.each([
  '/reports?from=2026-03-01&to=2026-03-31&groupBy=&filters=&sort=&limit=',
  '/team?quarter=',
  '/goals?quarter=&repCode=',
  '/admin/audit?topic=&q=&cursor=',
])('a blank parameter counts as left out in %s', async address => {
  const {body} = await admin.http.get(address.replace(/\w+=(&|$)/g, ''));
  await admin.http.get(address).expect(200, body);
});

test('a name cut in the middle of an emoji is refused by its field', async () => {
  const {body} = await admin.http
    .patch(`/admin/users/${manager.user.id}`)
    .send({name: 'Sample 😀'.slice(0, -1)})
    .expect(400);
  expect(body.field).toBe('name');
});

test('the most filter keys fit in an address, also when they are long names', async () => {
  const customer = Array.from({length: MAX_FILTER_KEYS}, (_, index) =>
    index === 0 ? 'C1' : `Общество с ограниченной ответственностью ${index}`,
  );
  const server = await startServer(company.context);
  try {
    const {body} = await supertest(server.url)
      .get('/reports')
      .auth(admin.token, {type: 'bearer'})
      .query({...MARCH, filters: JSON.stringify({customer})})
      .expect(200);
    expect(body.total.current).toBe(10000);
  } finally {
    await server.stop();
  }
});
