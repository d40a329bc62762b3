import {shiftQuarters} from '../../../common/quarters.js';
import {read, setGoal, withTeam} from './support.js';

const team = withTeam(['R1', 'R2']);

// Each test has a quarter of its own.
let quarter = '2020-Q1';
beforeEach(() => {
  quarter = shiftQuarters(quarter, 2);
});

const draft = fields => ({
  repCode: 'R1',
  quarter,
  netSalesTarget: 1000000,
  ...fields,
});
const stored = async () =>
  (await read(team.manager, '/goals', {quarter})).goals;
const put = (goal, body) =>
  team.manager.http.put(`/goals/${goal.id}`).send(body);
const history = async (repCode = 'R1') =>
  (await read(team.manager, '/goals/history', {repCode, quarter})).changes;

test('a goal is created, edited and deleted, for a code that is not imported', async () => {
  const {user, http} = team.manager;
  const goal = await setGoal(
    team.manager,
    draft({repCode: ' r1 ', placementsTarget: 5}),
  );
  expect(goal).toEqual({
    ...draft({placementsTarget: 5}),
    id: expect.any(String),
    setBy: user.id,
    setByName: user.name,
    updatedAt: '2026-04-15T12:00:00.000Z',
  });
  await put(goal, draft({netSalesTarget: 1e12})).expect(200);
  expect(await stored()).toMatchObject([
    {id: goal.id, netSalesTarget: 1e12, placementsTarget: null},
  ]);
  await http.delete(`/goals/${goal.id}`).expect(204);
  expect(await stored()).toEqual([]);
});

test.each([
  ['netSalesTarget', 0],
  ['netSalesTarget', -1],
  ['netSalesTarget', 1e12 + 1],
  ['netSalesTarget', 10.5],
  ['netSalesTarget', '10,000'],
  ['netSalesTarget', null],
  ['placementsTarget', -1],
  ['placementsTarget', 1.5],
  ['placementsTarget', 2 ** 31],
  ['quarter', '2026-Q0'],
  ['repCode', ''],
])('%s %j is refused, naming the field', async (field, value) => {
  const {body} = await team.manager.http
    .post('/goals')
    .send(draft({[field]: value}))
    .expect(400);
  expect(body.field).toBe(field);
});

test('of several goals sent at once for a rep and quarter, one is stored', async () => {
  const answers = await Promise.all(
    ['R1', 'r1', 'R1'].map(repCode =>
      team.manager.http.post('/goals').send(draft({repCode})),
    ),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([201, 409, 409]);
  const [goal] = await stored();
  expect(answers.find(({status}) => status === 409).body.current).toEqual(goal);
});

test('an edit or deletion based on a stale goal is refused with the current one', async () => {
  const seen = await setGoal(team.manager, draft());
  const {body: current} = await put(seen, {
    ...seen,
    netSalesTarget: 2000000,
  }).expect(200);
  const refusal = {error: 'stale_goal', current};
  const edit = await put(seen, {...seen, netSalesTarget: 3000000}).expect(409);
  const removal = await team.manager.http
    .delete(`/goals/${seen.id}`)
    .query({updatedAt: seen.updatedAt})
    .expect(409);
  expect([edit.body, removal.body]).toMatchObject([refusal, refusal]);
  expect(await stored()).toEqual([current]);
  await put(seen, {...current, netSalesTarget: 3000000}).expect(200);
});

test('the history tells who set what and when, also after a deletion', async () => {
  const colleague = await team.as({role: 'manager', managedRepCodes: ['R1']});
  const goal = await setGoal(team.manager, draft());
  team.company.clock.advance(60000);
  const edited = {netSalesTarget: 1200000, placementsTarget: 4};
  await colleague.http.put(`/goals/${goal.id}`).send(edited).expect(200);
  await put(goal, edited).expect(200);
  await team.manager.http.delete(`/goals/${goal.id}`).expect(204);
  const first = {netSalesTarget: 1000000, placementsTarget: null};
  const at = team.company.context.now().toISOString();
  expect(await history()).toEqual([
    {at, byName: team.manager.user.name, before: edited, after: null},
    {at, byName: colleague.user.name, before: first, after: edited},
    {
      at: goal.updatedAt,
      byName: team.manager.user.name,
      before: null,
      after: first,
    },
  ]);
  expect(await history('R2')).toEqual([]);
});

test('a goal moves to a managed rep who has none, and nowhere else', async () => {
  const goal = await setGoal(team.manager, draft());
  const next = shiftQuarters(quarter, 1);
  await setGoal(team.manager, draft({quarter: next}));
  await put(goal, draft({repCode: 'R9'})).expect(403);
  await put(goal, draft({quarter: next})).expect(409);
  expect(await stored()).toEqual([goal]);
  await put(goal, draft({repCode: 'R2'})).expect(200);
  expect(await stored()).toMatchObject([{id: goal.id, repCode: 'R2'}]);
});

test('a goal that does not exist is refused like another manager’s', async () => {
  const goal = await setGoal(team.manager, draft());
  const {http} = await team.as({role: 'manager', managedRepCodes: ['R9']});
  await http
    .post('/goals')
    .send(draft({repCode: 'R2'}))
    .expect(403);
  await http.get('/goals/history').query({repCode: 'R1', quarter}).expect(403);
  for (const id of [goal.id, crypto.randomUUID(), '7']) {
    await http
      .put(`/goals/${id}`)
      .send(draft({repCode: 'R9'}))
      .expect(403);
    await http.delete(`/goals/${id}`).expect(403);
  }
  expect(await stored()).toEqual([goal]);
});

test.each([
  {role: 'manager', managedRepCodes: ['R9']},
  {role: 'rep', repCode: 'R1'},
  {role: 'analyst'},
])(
  'the database itself keeps goal history and accounts’ reps from %j',
  async account => {
    await setGoal(team.manager, draft());
    const {user} = await team.as(account);
    const seen = await team.company.context.db.asUser(user, async tx => [
      ...(await tx.rows('select * from goal_changes($1, $2)', ['r1', quarter])),
      ...(await tx.rows('select * from rep_codes_on_accounts()')),
    ]);
    expect(seen).toEqual([]);
  },
);
