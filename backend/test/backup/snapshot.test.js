import path from 'node:path';
import {readRecords} from '../../src/services/backup/file.js';
import {backUp} from '../../src/services/backup/index.js';
import {openCompany} from '../support/company.js';
import {scratchFolder} from '../support/databases.js';
import {signedIn} from '../support/users.js';

const ROWS = 12000;

let company;
beforeAll(async () => {
  company = await openCompany();
  await signedIn(company, {role: 'admin'});
});
afterAll(() => company.close());

test('a backup finds new tables, and holds each row once, as of one moment, while writes go on', async () => {
  const {db} = company.context;
  await db.asOwner(tx =>
    tx.exec(`
      create table aaa as select id, 0 as round, repeat('x', 900) as filler
        from generate_series(1, ${ROWS}) id;
      create table zzz as select 0 as id, 0 as round`),
  );
  const file = path.join(await scratchFolder(), 'busy.backup');
  let isDone = false;
  const backup = backUp(company.context, file).finally(() => {
    isDone = true;
  });
  while (!isDone) {
    await db.asOwner(tx =>
      tx.exec(`update aaa set round = round + 1 where id % 100 = 0;
        update zzz set round = round + 1`),
    );
  }
  await backup;

  const pieces = [];
  for await (const {table, rows} of readRecords(file)) {
    if (['aaa', 'zzz'].includes(table)) {
      pieces.push(rows.trimEnd().split('\n'));
    }
  }
  const rows = pieces.flat().map(line => line.split('\t', 2).map(Number));
  const ids = rows.map(([id]) => id).sort((a, b) => a - b);
  const rounds = rows
    .filter(([id]) => id % 100 === 0)
    .map(([, round]) => round);
  expect(pieces.length).toBeGreaterThan(2);
  expect(ids).toEqual([...Array(ROWS + 1).keys()]);
  expect(new Set(rounds).size).toBe(1);
});
