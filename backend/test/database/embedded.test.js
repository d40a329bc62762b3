import {chmod, cp, mkdir, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {startEngine} from '../../src/database/embedded/engine.js';
import {keepUp} from '../../src/database/embedded/upkeep.js';
import {openDatabase} from '../../src/database/index.js';
import {
  refusal,
  runCommand,
  startCommand,
  startNode,
  startServing,
} from '../support/commands.js';
import {emptyDatabase, scratchFolder, serverUrl} from '../support/databases.js';

const REPORT = ['report', '--from', '2026-01-01', '--to', '2026-01-31'];
const fixture = name => fileURLToPath(new URL(name, import.meta.url));

(serverUrl ? describe.skip : describe)('the embedded database', () => {
  let database, dataDir, running;
  beforeEach(async () => {
    database = await emptyDatabase();
    dataDir = database.env.DATA_DIR;
    running = [];
  });
  afterEach(async () => {
    await Promise.all(running.map(({stop}) => stop('SIGKILL')));
    await database.remove();
  });

  function tracked(command) {
    running.push(command);
    return command;
  }

  async function startWriter(nodeFlags = []) {
    const args = [...nodeFlags, fixture('writer.js'), dataDir];
    const writer = tracked(startNode({}, args));
    await writer.printed(/holding/);
    return writer;
  }

  async function storedAreas() {
    const db = await openDatabase({dataDir});
    const rows = await db.ownerRows('select code from areas where id > 0');
    await db.close();
    return rows.map(({code}) => code);
  }

  test('a commit returns only once its log is synced to disk', async () => {
    const writer = await startWriter(['--require', fixture('printSyncs.cjs')]);
    const {stdout} = await writer.stop();
    expect(stdout).toMatch(/committing\n(synced .*pg_wal\/\w+\n)+committed/);
  });

  test('another process waits its turn, and kill -9 frees the lock and loses no commit', async () => {
    const writer = await startWriter();
    const report = tracked(startCommand(database.env, REPORT));
    await report.printed(/Waiting for another command/);
    await writer.stop('SIGKILL');
    expect(await report.ended).toMatchObject({status: 0});
    expect(await storedAreas()).toEqual(['committed']);
  });

  test('a command killed in mid-transaction is rolled back, and the server goes on', async () => {
    const server = tracked(await startServing(database.env));
    await (await startWriter()).stop('SIGKILL');
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(await storedAreas()).toEqual(['committed']);
  });

  test('a stuck command does not keep the server from stopping', async () => {
    const server = tracked(await startServing(database.env));
    await startWriter();
    expect((await server.stop()).stderr).toContain('rolled back');
    expect(await storedAreas()).toEqual(['committed']);
  });

  test('a second server is refused, until the first is killed', async () => {
    const first = tracked(await startServing(database.env));
    expect(await runCommand({...database.env, PORT: '0'}, ['serve'])).toEqual(
      refusal('A server is already running'),
    );
    await first.stop('SIGKILL');
    const {url} = tracked(await startServing(database.env));
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test('in a long DATA_DIR, the folder and its socket work for the owner alone', async () => {
    const DATA_DIR = path.join(
      await scratchFolder(),
      'long [é] '.repeat(20),
      'data',
    );
    await cp(dataDir, DATA_DIR, {recursive: true});
    await chmod(DATA_DIR, 0o755);
    tracked(await startServing({DATA_DIR}));
    expect(await runCommand({DATA_DIR}, REPORT)).toMatchObject({status: 0});
    const modeOf = async name =>
      (await stat(path.join(DATA_DIR, name))).mode & 0o777;
    expect(await modeOf('.')).toBe(0o700);
    expect(await modeOf('database.sock')).toBe(0o600);
  });

  test('a folder that all users share is left as it is', async () => {
    const DATA_DIR = path.join(dataDir, 'shared');
    await mkdir(DATA_DIR);
    await chmod(DATA_DIR, 0o1777);
    expect(await runCommand({DATA_DIR}, REPORT)).toEqual(
      refusal('must be a folder of its own'),
    );
    expect((await stat(DATA_DIR)).mode & 0o7777).toBe(0o1777);
  });

  test('a folder of a newer PostgreSQL is refused', async () => {
    await writeFile(path.join(dataDir, 'database/PG_VERSION'), '99\n');
    expect(await runCommand(database.env, REPORT)).toEqual(
      refusal('written by a newer release'),
    );
  });

  test('upkeep frees removed rows and shortens the log', async () => {
    const {call, stop} = await startEngine(path.join(dataDir, 'database'));
    const measure = async () => {
      const {rows} = await call(
        'query',
        `select pg_relation_size('notes') as "tableBytes",
           pg_current_wal_lsn() - redo_lsn as "logBytes"
         from pg_control_checkpoint()`,
      );
      return rows[0];
    };
    await call(
      'exec',
      `create table notes as select repeat('x', 1000) from generate_series(1, 40000);
       delete from notes`,
    );
    const before = await measure();
    await keepUp(call);
    const after = await measure().finally(stop);
    expect(Math.min(before.tableBytes, before.logBytes)).toBeGreaterThan(4e7);
    expect(after.tableBytes).toBe(0);
    expect(after.logBytes).toBeLessThan(1e5);
  });
});
