import {MARCH} from '../exports/support.js';
import {openPopulatedOffice} from './populatedOffice.js';

const ROUNDS = 15;

let office;
let people;
beforeAll(async () => {
  ({office, people} = await openPopulatedOffice());
});
afterAll(() => office.close());

// Some are refused for some people, so failed transactions are in the mix too.
const CALLS = [
  ['/reports', {metric: 'netSales', groupBy: 'rep', ...MARCH}],
  ['/reports', {metric: 'grossProfit', groupBy: 'customer', ...MARCH}],
  ['/lines', {metric: 'netSales', filters: '{"rep":["R3"]}', ...MARCH}],
  ['/options', {dimension: 'customer'}],
  ['/saved-views', {}],
  ['/goals', {}],
];

async function answerOf({http, path, query}) {
  const {status, body} = await http.get(path).query(query);
  return {status, body};
}

test('interleaved requests of different users get what each gets alone', async () => {
  const calls = CALLS.flatMap(([path, query]) =>
    Object.values(people).map(({http}) => ({http, path, query})),
  );
  const alone = [];
  for (const call of calls) {
    alone.push(await answerOf(call));
  }
  expect(
    alone.slice(0, 7).map(({body}) => body.rows.map(row => row.keys[0]).sort()),
  ).toEqual([
    ['R1'],
    ['R3'],
    [],
    ['R1', 'R2'],
    ['R3'],
    [],
    ['', 'R1', 'R2', 'R3'],
  ]);
  for (let round = 0; round < ROUNDS; round += 1) {
    expect(await Promise.all(calls.map(answerOf))).toEqual(alone);
  }
});

test('a connection goes back to the pool with no user and no restricted role', async () => {
  const {db} = office.context;
  const many = work => Promise.allSettled(Array.from({length: 30}, work));
  await many((_, n) =>
    db.asUser(people['rep R1'].user, tx => tx.one(`select 1 / ${n % 2}`)),
  );
  const states = await many(() =>
    db.ownerRows(
      'select current_user_id() as id, current_user = session_user as "isOwner"',
    ),
  );
  expect(states.map(({value}) => value)).toEqual(
    Array(30).fill([{id: null, isOwner: true}]),
  );
});
