// Commits one row, then holds a second uncommitted until it is killed.
import {writeSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {openDatabase} from '../../src/database/index.js';

const INSERT = 'insert into areas (key, code) values ($1::text, $1::text)';
const say = text => writeSync(process.stdout.fd, `${text}\n`);

const db = await openDatabase({dataDir: process.argv[2]});
await db.asOwner(async tx => {
  await tx.query(INSERT, ['committed']);
  say('committing');
});
say('committed');
await db.asOwner(async tx => {
  await tx.query(INSERT, ['uncommitted']);
  say('holding');
  await sleep(120000);
});
