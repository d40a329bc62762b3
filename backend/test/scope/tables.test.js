import {
  definerFunctions,
  grantedColumns,
  relationNames,
  unguardedRelations,
} from './catalogue.js';
import {PEOPLE, openPopulatedOffice} from './populatedOffice.js';
import {TABLES} from './tableExpectations.js';

const DENIED = '42501';
const DUPLICATE = '23505';

let office;
let people;
let db;
let tables;
beforeAll(async () => {
  ({office, people} = await openPopulatedOffice());
  ({db} = office.context);
  tables = await relationNames(db);
});
afterAll(() => office.close());

const selecting = (table, columns, condition = 'true') =>
  `select row(${columns})::text as row from ${table} where ${condition} order by 1`;

// Runs a statement in a transaction and undoes it. Gives its row count, or its error's code.
async function attempt(tx, sql, params) {
  await tx.exec('savepoint attempt');
  const outcome = await tx.query(sql, params).then(
    ({rowCount}) => rowCount,
    ({code}) => code,
  );
  await tx.exec('rollback to attempt');
  return outcome;
}

const writing = (user, work) => db.asUser(user, work, {readOnly: false});

test('every table and view has row-level security and an expectation here', async () => {
  expect(tables).toEqual(Object.keys(TABLES).sort());
  expect(await unguardedRelations(db)).toEqual([]);
});

test('a new table or view without a policy would be found', async () => {
  await db.asOwner(tx =>
    tx.exec('create table added (id int); create view peek as table lines'),
  );
  const found = {
    all: await relationNames(db),
    unguarded: await unguardedRelations(db),
  };
  await db.asOwner(tx => tx.exec('drop table added; drop view peek'));
  expect(found.all).toEqual([...tables, 'added', 'peek'].sort());
  expect(found.unguarded.sort()).toEqual(['added', 'peek']);
});

test('no table is empty, so that seeing nothing proves something', async () => {
  for (const table of tables) {
    expect([
      table,
      await db.ownerRows(`select 1 as found from ${table} limit 1`),
    ]).toEqual([table, [{found: 1}]]);
  }
});

describe.each(Object.keys(PEOPLE))('%s', name => {
  test('reads only their own rows, selecting every permitted column unfiltered', async () => {
    const {user} = people[name];
    for (const table of tables) {
      const {columns, seen} = await db.asUser(user, async tx => {
        const granted = await grantedColumns(tx, table, 'select');
        const rows =
          granted.length > 0 ? await tx.rows(selecting(table, granted)) : [];
        return {columns: granted, seen: rows};
      });
      const own = await db.ownerRows(
        selecting(table, columns, TABLES[table].reads(user)),
      );
      expect({table, rows: seen}).toEqual({table, rows: own});
    }
  });

  test('changes and deletes only their own rows, with statements that have no filter', async () => {
    const {user} = people[name];
    for (const table of tables) {
      const {writes, statements = []} = TABLES[table];
      const [{own}] = await db.ownerRows(
        `select count(*) as own from ${table} where ${writes?.(user) ?? 'false'}`,
      );
      const outcomes = await writing(user, async tx => {
        const [column] = await grantedColumns(tx, table, 'update');
        return {
          update: column
            ? await attempt(tx, `update ${table} set ${column} = ${column}`)
            : DENIED,
          delete: await attempt(tx, `delete from ${table}`),
          truncate: await attempt(tx, `truncate ${table} cascade`),
        };
      });
      for (const [statement, outcome] of Object.entries(outcomes)) {
        expect({
          table,
          statement,
          rows: outcome === DENIED ? 0 : outcome,
        }).toEqual({
          table,
          statement,
          rows: statements.includes(statement) ? own : 0,
        });
      }
    }
  });

  test("cannot insert a row like anyone else's", async () => {
    const {user} = people[name];
    for (const table of tables) {
      const {writes, signedBy} = TABLES[table];
      const stored = await db.ownerRows(
        `select to_jsonb(${table}) as row, (${writes?.(user) ?? 'false'}) is true as "isOwn" from ${table}`,
      );
      await writing(user, async tx => {
        const columns = await grantedColumns(tx, table, 'insert');
        const insert = `insert into ${table} (${columns})
          select ${columns} from jsonb_populate_record(null::${table}, $1::text::jsonb)`;
        for (const {row, isOwn} of stored) {
          const copy = JSON.stringify({
            ...row,
            ...(signedBy && {[signedBy]: user.id}),
          });
          const outcome =
            columns.length > 0 ? await attempt(tx, insert, [copy]) : DENIED;
          // The policy is checked before the unique key, so a duplicate has passed it.
          expect({
            table,
            row,
            outcome: outcome === DUPLICATE ? 1 : outcome,
          }).toEqual({
            table,
            row,
            outcome: isOwn ? 1 : DENIED,
          });
        }
      });
    }
  });
});

test.each([
  'select cost from lines',
  'select 1 from lines where cost > 0',
  'select max(cost) from lines',
  'select costs from line_blocks',
])("a rep's %j is refused", async sql => {
  const run = name => db.asUser(people[name].user, tx => attempt(tx, sql));
  expect(await run('rep R1')).toBe(DENIED);
  expect(await run('the manager of R3')).toBeGreaterThan(0);
});

test("a rep's role is granted no column that speaks of cost or of other reps", async () => {
  await db.asUser(people['rep R1'].user, async tx => {
    for (const table of tables) {
      const columns = await grantedColumns(tx, table, 'select');
      expect(
        columns.filter(column => /cost|profit|margin|rep_ids/.test(column)),
      ).toEqual([]);
    }
  });
});

test("own rows cannot be moved into someone else's scope", async () => {
  const other = people['an analyst'].user.id;
  await writing(people['the manager of R3'].user, async tx => {
    for (const sql of [
      `update goals set rep_key = 'r9'`,
      `update goals set set_by = '${other}'`,
      `update saved_views set owner_id = '${other}'`,
      `update export_jobs set owner_id = '${other}'`,
    ]) {
      expect([sql, await attempt(tx, sql)]).toEqual([sql, DENIED]);
    }
  });
});

test('with no user set, a restricted role reads no row at all', async () => {
  await db.asUser({id: '', role: 'admin'}, async tx => {
    for (const table of tables) {
      const outcome = await attempt(tx, `select 1 from ${table}`);
      expect([table, outcome === DENIED ? 0 : outcome]).toEqual([table, 0]);
    }
  });
});

test('the functions that pass the policies are these, and tell a rep nothing of others', async () => {
  const settings = ['search_path=""'];
  expect(await definerFunctions(db)).toEqual(
    [
      'current_scope',
      'goal_changes',
      'rep_codes_on_accounts',
      'rep_keys_as',
      'visible_reps',
    ].map(name => ({name, settings})),
  );
  const told = await db.asUser(people['rep R1'].user, tx =>
    tx.one(`select current_scope() as scope, cardinality(visible_reps()) as reps,
      rep_keys_as('manager', 'admin') as keys,
      (select count(*) from goal_changes('r3', '2026-Q1')) as changes,
      (select count(*) from rep_codes_on_accounts()) as codes`),
  );
  expect(told).toEqual({
    scope: 'rep{r1}',
    reps: 1,
    keys: null,
    changes: 0,
    codes: 0,
  });
});
